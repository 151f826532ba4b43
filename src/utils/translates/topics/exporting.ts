import type { Translation } from "@/utils/translates/types";

const en = {
  export: {
    title: "Export: {{section}}",
    scope: "What to export",
    all: "All ({{total}})",
    search: "Search results ({{total}})",
    selected: "Selected ({{total}})",
    category: "One category ({{total}})",
    kind: "Kind of file",
    kinds: {
      text: "Text file",
      workbook: "Excel workbook",
      documents: "Markdown files",
    },
    howToEdit: {
      text: "Edit the file in any text editor or spreadsheet, and save it as UTF-8 text.",
      workbook:
        "Edit the cells in Excel or another spreadsheet, and save it as .xlsx.",
      documents:
        "A zip with a file for each note. Unpack it, and edit them in any text editor.",
    },
    howToReturn:
      "Bring it back with Import: you see each change first, and nothing is doubled.",
    nothing: "There is nothing to export yet.",
    share: "Export file",
    toFolder: "Save to folder",
    writing: "Writing…",
    saved: "Saved as {{name}}",
    failed: "Could not export",
  },
  problem: {
    isWorkbook:
      "This is a spreadsheet workbook, document or archive. Save it as text first.",
    notXlsx:
      "This is another kind of workbook, a document or an archive. Save it as .xlsx or as text, or unpack it first.",
    emptyWorkbook: "This workbook has no text in any visible sheet.",
    noSuchSheet:
      "That sheet is empty, hidden or missing. Sheets with data: {{text}}.",
    zipDamaged:
      "This file is damaged or incomplete. Save or download it again.",
    zipUnderstated:
      "This file is damaged: it unpacks to more than it says. Save or download it again.",
    zipEncrypted:
      "This file is protected by a password. Save it without one first.",
    zipUnknownMethod:
      "This file is compressed in a way that the app cannot read. Save it again with the usual compression (Deflate).",
    zipTooLarge:
      "This file is too large once unpacked: the limit is {{limit}} MB.",
  },
} as const;

const es: Translation<typeof en> = {
  export: {
    title: "Exportar: {{section}}",
    scope: "Qué exportar",
    all: "Todo ({{total}})",
    search: "Resultados de la búsqueda ({{total}})",
    selected: "Selección ({{total}})",
    category: "Una categoría ({{total}})",
    kind: "Tipo de archivo",
    kinds: {
      text: "Archivo de texto",
      workbook: "Libro de Excel",
      documents: "Archivos Markdown",
    },
    howToEdit: {
      text: "Edita el archivo en un editor de texto o una hoja de cálculo y guárdalo como texto UTF-8.",
      workbook:
        "Edita las celdas en Excel u otra hoja de cálculo y guárdalo como .xlsx.",
      documents:
        "Un zip con un archivo por nota. Descomprímelo y edítalos en un editor de texto.",
    },
    howToReturn:
      "Recupéralo con Importar: verás cada cambio antes y nada se duplica.",
    nothing: "Aún no hay nada que exportar.",
    share: "Exportar archivo",
    toFolder: "Guardar en carpeta",
    writing: "Escribiendo…",
    saved: "Guardado como {{name}}",
    failed: "No se pudo exportar",
  },
  problem: {
    isWorkbook:
      "Es un libro de hoja de cálculo, un documento o un archivo comprimido. Guárdalo antes como texto.",
    notXlsx:
      "Es otro tipo de libro, un documento o un archivo comprimido. Guárdalo como .xlsx o como texto, o descomprímelo antes.",
    emptyWorkbook: "Este libro no tiene texto en ninguna hoja visible.",
    noSuchSheet:
      "Esa hoja está vacía, oculta o no existe. Hojas con datos: {{text}}.",
    zipDamaged:
      "Este archivo está dañado o incompleto. Guárdalo o descárgalo de nuevo.",
    zipUnderstated:
      "Este archivo está dañado: descomprimido ocupa más de lo que indica. Guárdalo o descárgalo de nuevo.",
    zipEncrypted:
      "Este archivo está protegido con contraseña. Guárdalo antes sin ella.",
    zipUnknownMethod:
      "Este archivo usa una compresión que la app no puede leer. Guárdalo de nuevo con la habitual (Deflate).",
    zipTooLarge:
      "Este archivo es demasiado grande al descomprimirlo: el límite es {{limit}} MB.",
  },
};

/** The Export sheet and workbooks. */
export const exporting = { en, es };
