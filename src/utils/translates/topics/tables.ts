import type { Translation } from "@/utils/translates/types";

const en = {
  dictionary: {
    importHint:
      "One word a line, such as “gato - cat”, or with a tab between the two. Excel workbooks, CSV, Markdown tables and Anki text files work too.",
  },
  field: { tags: "Tags" },
  columns: {
    choose: "Choose columns",
    question: "Which column is which?",
    splitQuestion: "What do the lines hold?",
    hasHeader: "First row names the columns",
    column: "Column {{number}}",
    unnamed: "column {{number}} (“{{sample}}”)",
    inSheet: "{{column}} in {{sheet}}",
    setting: "{{name}}: {{value}}",
    leaveOut: "Leave out",
    putFirst: "Put on the first line",
    missing: "Tap the heading of a column and choose {{field}}.",
    example: "How it will look",
    separator: "Separator",
    noSeparator: "None",
    ownSeparator: "Another separator",
    useSeparator: "Use it",
    quoted: "“{{text}}”",
    split: {
      tab: "Tab",
      comma: "Comma",
      semicolon: "Semicolon",
      bar: "Bar |",
      dash: "Dash -",
      equals: "Equals =",
      colon: "Colon :",
      arrow: "Arrow →",
      space: "Space",
      words: "Words only",
      pairs: "Meaning on the next line",
    },
    sheet: "Sheet",
    allSheets: "All sheets",
    allSheetsHint: "With all sheets, each becomes a category.",
    leftOut: "Left out: {{names}}.",
    title: "the title “{{text}}”",
    otherSheets_one: "the sheet “{{name}}”",
    otherSheets_other: "{{count}} other sheets",
    overridden: "Your category replaces {{names}}.",
    spans_one: "A quoted cell spans lines {{from}}–{{to}}.",
    spans_other:
      "{{count}} quoted cells span lines, the longest {{from}}–{{to}}.",
  },
  problem: {
    noSeparator: "Only one column. Put a tab between the fields.",
    notSplit: "Only one column. Put “{{text}}” between the fields.",
    isHeading: "This is a heading.",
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
      "Una palabra por línea, como «cat - gato», o con un tabulador en medio. También sirven libros de Excel, CSV, tablas de Markdown y archivos de texto de Anki.",
  },
  field: { tags: "Etiquetas" },
  columns: {
    choose: "Elegir columnas",
    question: "¿Qué hay en cada columna?",
    splitQuestion: "¿Qué contienen las líneas?",
    hasHeader: "La primera fila nombra las columnas",
    column: "Columna {{number}}",
    unnamed: "columna {{number}} («{{sample}}»)",
    inSheet: "{{column}} en {{sheet}}",
    setting: "{{name}}: {{value}}",
    leaveOut: "Omitir",
    putFirst: "Poner en la primera línea",
    missing: "Toca el encabezado de una columna y elige {{field}}.",
    example: "Así quedará",
    separator: "Separador",
    noSeparator: "Ninguno",
    ownSeparator: "Otro separador",
    useSeparator: "Usarlo",
    quoted: "«{{text}}»",
    split: {
      tab: "Tabulador",
      comma: "Coma",
      semicolon: "Punto y coma",
      bar: "Barra |",
      dash: "Guion -",
      equals: "Igual =",
      colon: "Dos puntos :",
      arrow: "Flecha →",
      space: "Espacio",
      words: "Solo palabras",
      pairs: "Significado en la línea siguiente",
    },
    sheet: "Hoja",
    allSheets: "Todas las hojas",
    allSheetsHint: "Con todas las hojas, cada una será una categoría.",
    leftOut: "Se omite: {{names}}.",
    title: "el título «{{text}}»",
    otherSheets_one: "la hoja «{{name}}»",
    otherSheets_other: "otras {{count}} hojas",
    overridden: "Tu categoría sustituye a: {{names}}.",
    spans_one: "Una celda entre comillas ocupa las líneas {{from}}–{{to}}.",
    spans_other:
      "{{count}} celdas entre comillas ocupan varias líneas; la más larga, {{from}}–{{to}}.",
  },
  problem: {
    noSeparator: "Solo hay una columna. Pon un tabulador entre los campos.",
    notSplit: "Solo hay una columna. Pon «{{text}}» entre los campos.",
    isHeading: "Es un encabezado.",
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
