import type { AnkiSettings } from "@/core/formats/text/preamble";
import type { Cells } from "@/core/sections/types";

/** A row of a file, by the number of the line on which it starts. */
export type Row = { line: number; cells: string[] };

export type AppHeaders = {
  /** One for each `#!pk-` line, since exports can be pasted together. */
  exports: { exportedAt: string | undefined }[];
  /** The cells of the line that names the columns. */
  columnNames: Cells | undefined;
};

/** The lines on which a cell starts and ends. */
export type Span = { from: number; to: number };

/** A separator, "words" for none, or "pairs" for the meaning on the next line. */
export type Split = string;

/** How a text file writes its cells. */
export type TextSyntax = {
  separator: string;
  anki: AnkiSettings | undefined;
  /** Whether the whole text is as it would be stored, so no cell needs cleaning. */
  isClean: boolean;
  /** The quoted cells that hold a line break, which two stray quotes also make. */
  spans?: readonly Span[];
};

/** `number` counts a workbook's sheets from 1. */
export type Sheet = { number: number; name: string };

/** A file or a sheet split into rows and cells, before any column has a meaning. */
export type Table = AppHeaders & {
  /** Without blank rows and the app's own header lines. */
  rows: Row[];
  /** For rows that name none. */
  category?: string;
  /** Missing where cells are text as it is shown, with no escapes or guards. */
  syntax?: TextSyntax;
  /** Its place in a workbook, and the workbook's sheets that hold data. */
  sheet?: Sheet & { choices: readonly Sheet[] };
  /** How its lines became cells. A sheet of several columns needs none. */
  split?: Split;
  /** Whether its lines hold no separator, so that the user has to choose. */
  needsSplit?: boolean;
  /** The line that the file itself marks as a header, as Markdown does. */
  headerLine?: number;
};

/**
 * For each of a section's columns, and then a word list's tags, the file's
 * columns that it is made of.
 */
export type ColumnChoice = readonly (readonly number[])[];

/** What the user changed of the proposed reading. */
export type TableOptions = {
  columns?: ColumnChoice;
  split?: Split;
  /** A sheet's number, or every sheet, each as a category. */
  sheet?: number | "all";
  /** Whether the first row is a record (true) or names the columns (false). */
  isHeaderIgnored?: boolean;
};

/** A column of the file that has a name or holds something. */
export type FileColumn = {
  index: number;
  /** "" where the file gives it none. */
  name: string;
  /** The number of rows that fill it. */
  count: number;
  /** Whether any of its cells is more than a number. */
  hasText: boolean;
  /** Its first cells that are filled. */
  samples: string[];
};

export type Layout = {
  /** Missing where only the user can say which column is which. */
  columns: ColumnChoice | undefined;
  /** The row that names the columns, whether or not it is being ignored. */
  headerRow: number | undefined;
  hasHeader: boolean;
  /** The rows above the table, which are skipped. */
  title: readonly Row[];
  records: readonly Row[];
  fileColumns: readonly FileColumn[];
  /** The number of columns in the file; a row with more cells is invalid. */
  width: number;
  /** The workbook's other sheets that are read with this one. */
  otherSheets?: readonly { table: Table; layout: Layout }[];
};
