import type { Translation } from "@/utils/translates/types";

const en = {
  import: {
    title: "Import: {{section}}",
    chooseFile: "Choose file",
    paste: "Paste text",
    pasted: "Pasted text",
    preview: "Preview",
    promise: "You will see what changes before anything is saved.",
    undo: "Undo last import",
    reading: "Reading…",
    saving: "Saving…",
    summary:
      "{{added}} new, {{overwritten}} will overwrite, {{invalid}} invalid lines.",
    details: "{{unchanged}} unchanged, {{repeated}} repeated.",
    newCategories: "New categories: {{names}}",
    forAll: "For all",
    all: {
      file: "Use the file’s for all",
      mine: "Keep mine for all",
      both: "Keep both for all",
    },
    verdict: {
      file: "Use the file’s",
      mine: "Keep mine",
      both: "Keep both",
    },
    mine: "Mine",
    theirs: "In the file",
    removeMissing_one: "Also remove the {{count}} entry no longer in this file",
    removeMissing_other:
      "Also remove the {{count}} entries no longer in this file",
    editPasted: "Edit text",
    goTo: "Go to a group",
    options: "Options",
    categoryHint:
      "Leave empty to keep the file’s own categories. New lines with none go to “{{name}}”.",
    addOnly: "Add only what is new",
    addOnlyHint: "Nothing that you already have is changed.",
    keepMeanings: "Keep every meaning",
    lastMeaning: "Some words come twice. Only their last meaning is taken.",
    everyMeaning: "Words that come twice get each meaning on a line.",
    removalWithheld_one:
      "{{count}} entry seems to be gone from the file, but may be on an invalid line. Mend the invalid lines to be offered its removal.",
    removalWithheld_other:
      "{{count}} entries seem to be gone from the file, but may be on invalid lines. Mend the invalid lines to be offered their removal.",
    reason: {
      changedOnBothSides:
        "Changed in the app and in the file. Which one do you want?",
      changedInApp: "Changed in the app after this file was made.",
      deletedInApp: "Deleted in the app, but changed in the file.",
      keyTaken:
        "Another entry already has this key: “{{other}}”. Using the file’s replaces it.",
      addedOnBothSides:
        "New in the file, but you already have it with other text.",
      resembles: "This looks like one of yours. Is it the same one?",
    },
    displaces: "Using the file’s replaces another entry with this key.",
    eitherWay: "Also changed in the file:",
    deletedVerdict: {
      file: "Bring back",
      mine: "Keep deleted",
    },
    move: "{{total}} move from {{from}} to {{to}}",
    stay: "{{total}} are in {{from}}; the file has them in {{to}}",
    same: "{{total}} have “{{from}}”; the file has “{{to}}”",
    empty: "(empty)",
    notDone: "Not done",
    leaveOutRow: "Leave out {{name}}",
    putBack: "Include {{name}}",
    showAll: "Show all {{total}}",
    showFewer: "Show fewer",
    count: {
      conflicts: "{{total}} to choose",
      renamed: "{{total}} renamed",
      changed: "{{total}} changed",
      added: "{{total}} new",
      kept: "{{total}} kept",
      missing: "{{total}} gone",
      invalid: "{{total}} invalid",
      repeated: "{{total}} repeated",
    },
    group: {
      conflicts: "Your choice ({{total}})",
      renamed: "Renamed ({{total}})",
      changed: "Changed ({{total}})",
      added: "New ({{total}})",
      kept: "Kept as it is in the app ({{total}})",
      missing: "No longer in this file ({{total}})",
      invalid: "Invalid, skipped ({{total}})",
      repeated: "Repeated; a later line wins ({{total}})",
    },
    line: "Line {{line}}",
    done: "Imported: {{added}} new, {{updated}} overwritten",
    doneWithRemoved:
      "Imported: {{added}} new, {{updated}} overwritten, {{removed}} removed",
    nothingChanged: "Nothing changed",
  },
  problem: {
    notUtf8:
      "This file is not UTF-8, so some letters would be lost. Save it again as UTF-8 (in Excel, as “CSV UTF-8” or “Unicode Text”).",
    isPdf: "This is a PDF. Save it as text first.",
    isPicture: "This is a picture. Save it as text first.",
    exportTooLarge:
      "The file would be over {{limit}} MB, more than Import reads. Export one category or search at a time.",
    fileNotRead: "The file could not be read.",
  },
} as const;

const es: Translation<typeof en> = {
  import: {
    title: "Importar: {{section}}",
    chooseFile: "Elegir archivo",
    paste: "Pegar texto",
    pasted: "Texto pegado",
    preview: "Vista previa",
    promise: "Verás qué cambia antes de guardar nada.",
    undo: "Deshacer importación",
    reading: "Leyendo…",
    saving: "Guardando…",
    summary:
      "Nuevas: {{added}}. Se sobrescribirán: {{overwritten}}. Líneas no válidas: {{invalid}}.",
    details: "Sin cambios: {{unchanged}}. Repetidas: {{repeated}}.",
    newCategories: "Categorías nuevas: {{names}}",
    forAll: "Para todas",
    all: {
      file: "Siempre la del archivo",
      mine: "Siempre la mía",
      both: "Siempre ambas",
    },
    verdict: {
      file: "La del archivo",
      mine: "La mía",
      both: "Ambas",
    },
    mine: "La mía",
    theirs: "En el archivo",
    removeMissing_one:
      "Eliminar también {{count}} entrada que ya no está en este archivo",
    removeMissing_other:
      "Eliminar también las {{count}} entradas que ya no están en este archivo",
    editPasted: "Editar texto",
    goTo: "Ir a un grupo",
    options: "Opciones",
    categoryHint:
      "Déjalo vacío para usar las categorías del archivo. Las líneas nuevas sin categoría van a «{{name}}».",
    addOnly: "Añadir solo lo nuevo",
    addOnlyHint: "No cambia nada de lo que ya tienes.",
    keepMeanings: "Conservar todos los significados",
    lastMeaning:
      "Algunas palabras se repiten. Solo se toma su último significado.",
    everyMeaning:
      "Las palabras repetidas llevan cada significado en una línea.",
    removalWithheld_one:
      "Parece que falta {{count}} entrada en el archivo, pero puede estar en una línea no válida. Corrige esas líneas para poder eliminarla.",
    removalWithheld_other:
      "Parece que faltan {{count}} entradas en el archivo, pero pueden estar en líneas no válidas. Corrige esas líneas para poder eliminarlas.",
    reason: {
      changedOnBothSides: "Cambió en la app y en el archivo. ¿Cuál quieres?",
      changedInApp: "Cambió en la app después de crear este archivo.",
      deletedInApp: "Se eliminó en la app, pero cambió en el archivo.",
      keyTaken:
        "Otra entrada ya tiene esta clave: «{{other}}». La del archivo la reemplaza.",
      addedOnBothSides:
        "Es nueva en el archivo, pero ya la tienes con otro texto.",
      resembles: "Se parece a una tuya. ¿Es la misma?",
    },
    displaces: "La del archivo reemplaza otra entrada con esta clave.",
    eitherWay: "También cambió en el archivo:",
    deletedVerdict: {
      file: "Recuperar",
      mine: "Dejar eliminada",
    },
    move: "{{total}} pasan de {{from}} a {{to}}",
    stay: "{{total}} están en {{from}}; el archivo las tiene en {{to}}",
    same: "{{total}} tienen «{{from}}»; el archivo tiene «{{to}}»",
    empty: "(vacío)",
    notDone: "Pendiente",
    leaveOutRow: "Omitir {{name}}",
    putBack: "Incluir {{name}}",
    showAll: "Ver las {{total}}",
    showFewer: "Ver menos",
    count: {
      conflicts: "Por elegir: {{total}}",
      renamed: "Renombradas: {{total}}",
      changed: "Cambiadas: {{total}}",
      added: "Nuevas: {{total}}",
      kept: "Conservadas: {{total}}",
      missing: "Ausentes: {{total}}",
      invalid: "No válidas: {{total}}",
      repeated: "Repetidas: {{total}}",
    },
    group: {
      conflicts: "Tú eliges ({{total}})",
      renamed: "Renombradas ({{total}})",
      changed: "Cambiadas ({{total}})",
      added: "Nuevas ({{total}})",
      kept: "Se quedan como en la app ({{total}})",
      missing: "Ya no están en este archivo ({{total}})",
      invalid: "No válidas, se omiten ({{total}})",
      repeated: "Repetidas; gana una línea posterior ({{total}})",
    },
    line: "Línea {{line}}",
    done: "Importado. Nuevas: {{added}}. Sobrescritas: {{updated}}.",
    doneWithRemoved:
      "Importado. Nuevas: {{added}}. Sobrescritas: {{updated}}. Eliminadas: {{removed}}.",
    nothingChanged: "No cambió nada",
  },
  problem: {
    notUtf8:
      "Este archivo no es UTF-8 y se perderían letras. Guárdalo de nuevo como UTF-8 (en Excel, como «CSV UTF-8» o «Texto Unicode»).",
    isPdf: "Es un PDF. Guárdalo antes como texto.",
    isPicture: "Es una imagen. Guárdala antes como texto.",
    exportTooLarge:
      "El archivo pasaría de {{limit}} MB, más de lo que lee Importar. Exporta una categoría o búsqueda cada vez.",
    fileNotRead: "No se pudo leer el archivo.",
  },
};

/** The Import sheet and merging. */
export const importing = { en, es };
