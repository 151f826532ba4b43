import type { Translation } from "@/utils/translates/types";

const en = {
  export: {
    title: "Export: {{section}}",
    scope: "What to export",
    all: "All ({{total}})",
    search: "Search results ({{total}})",
    selected: "Selected ({{total}})",
    category: "One category ({{total}})",
    howToEdit:
      "Edit the file in any text editor or spreadsheet, and save it as UTF-8 text.",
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
    howToEdit:
      "Edita el archivo en un editor de texto o una hoja de cálculo y guárdalo como texto UTF-8.",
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
