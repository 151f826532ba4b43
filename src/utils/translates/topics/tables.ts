import type { Translation } from "@/utils/translates/types";

const en = {
  dictionary: {
    importHint:
      "One word a line: the key, a tab, then its value. Spreadsheet, CSV and Anki text files work too.",
  },
  import: {
    hasHeader: "First row names the columns",
    unusedColumns: "Not imported: column {{numbers}}.",
    changeColumns: "Choose columns",
    columnsQuestion: "Which column is which?",
    column: "Column {{number}}",
    noColumn: "None",
  },
  problem: {
    noSeparator: "Only one column. Put a tab between the fields.",
    tooManyCells: "Too many columns: {{length}} instead of {{limit}}.",
    isBackup: "This is a full backup. Open it with Restore, in Settings.",
    otherSection: "This file was exported from {{section}}. Import it there.",
    unknownSection:
      "This file holds “{{text}}”, which this version of the app does not know.",
    laterVersion:
      "This file is in format version {{text}}, from a later version of the app. Update the app first.",
    tooManyRecords: "Too many records: the limit is {{limit}} in one file.",
  },
} as const;

const es: Translation<typeof en> = {
  dictionary: {
    importHint:
      "Una palabra por línea: la clave, un tabulador y su valor. También sirven archivos de texto de hojas de cálculo, CSV y Anki.",
  },
  import: {
    hasHeader: "La primera fila nombra las columnas",
    unusedColumns: "No se importa: columna {{numbers}}.",
    changeColumns: "Elegir columnas",
    columnsQuestion: "¿Qué hay en cada columna?",
    column: "Columna {{number}}",
    noColumn: "Ninguna",
  },
  problem: {
    noSeparator: "Solo hay una columna. Pon un tabulador entre los campos.",
    tooManyCells: "Sobran columnas: hay {{length}} en vez de {{limit}}.",
    isBackup: "Es una copia completa. Ábrela con Restaurar, en Ajustes.",
    otherSection: "Este archivo se exportó desde {{section}}. Impórtalo allí.",
    unknownSection:
      "Este archivo contiene «{{text}}», que esta versión de la app no conoce.",
    laterVersion:
      "Este archivo usa la versión {{text}} del formato, de una app más nueva. Actualiza antes la app.",
    tooManyRecords: "Demasiados registros: el límite es {{limit}} por archivo.",
  },
};

/** Reading rows and columns. */
export const tables = { en, es };
