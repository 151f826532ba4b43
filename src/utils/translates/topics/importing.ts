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
    undone: "Import undone",
    reading: "Reading…",
    saving: "Saving…",
    summary:
      "{{added}} new, {{overwritten}} will overwrite, {{invalid}} invalid lines.",
    details: "{{unchanged}} unchanged, {{repeated}} repeated.",
    newCategories: "New categories: {{names}}",
    categoryHint: "Leave empty to keep the file’s own categories.",
    documentCategoryHint: "Leave empty for “General”.",
    changedSinceExport_one:
      "{{count}} was changed in the app after this file was exported. Choose which version to keep.",
    changedSinceExport_other:
      "{{count}} were changed in the app after this file was exported. Choose which version to keep.",
    notOurExport_one:
      "{{count}} note is like one of yours, and this device did not export the file. Overwrite yours, or keep both?",
    notOurExport_other:
      "{{count}} notes are like yours, and this device did not export the file. Overwrite yours, or keep both?",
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
    sameAsMine: "Named more than once; the last line matches yours.",
    removeMissing_one: "Also remove the {{count}} entry no longer in this file",
    removeMissing_other:
      "Also remove the {{count}} entries no longer in this file",
    group: {
      conflicts: "Your choice ({{total}})",
      invalid: "Invalid, skipped ({{total}})",
      overwrites: "Will overwrite ({{total}})",
      missing: "No longer in this file ({{total}})",
      repeated: "Repeated; a later line wins ({{total}})",
      added: "New ({{total}})",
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
    undone: "Importación deshecha",
    reading: "Leyendo…",
    saving: "Guardando…",
    summary:
      "Nuevas: {{added}}. Se sobrescribirán: {{overwritten}}. Líneas no válidas: {{invalid}}.",
    details: "Sin cambios: {{unchanged}}. Repetidas: {{repeated}}.",
    newCategories: "Categorías nuevas: {{names}}",
    categoryHint: "Déjalo vacío para usar las categorías del archivo.",
    documentCategoryHint: "Déjalo vacío para usar «General».",
    changedSinceExport_one:
      "{{count}} cambió en la app después de exportar este archivo. Elige qué versión conservar.",
    changedSinceExport_other:
      "{{count}} cambiaron en la app después de exportar este archivo. Elige qué versión conservar.",
    notOurExport_one:
      "{{count}} nota se parece a una tuya, y el archivo no salió de este dispositivo. ¿Sobrescribir la tuya o conservar ambas?",
    notOurExport_other:
      "{{count}} notas se parecen a las tuyas, y el archivo no salió de este dispositivo. ¿Sobrescribir las tuyas o conservar ambas?",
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
    sameAsMine: "Aparece más de una vez; la última línea coincide con la tuya.",
    removeMissing_one:
      "Eliminar también {{count}} entrada que ya no está en este archivo",
    removeMissing_other:
      "Eliminar también las {{count}} entradas que ya no están en este archivo",
    group: {
      conflicts: "Tú eliges ({{total}})",
      invalid: "No válidas, se omiten ({{total}})",
      overwrites: "Se sobrescribirán ({{total}})",
      missing: "Ya no están en este archivo ({{total}})",
      repeated: "Repetidas; gana una línea posterior ({{total}})",
      added: "Nuevas ({{total}})",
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
    fileNotRead: "No se pudo leer el archivo.",
  },
};

/** The Import sheet and merging. */
export const importing = { en, es };
