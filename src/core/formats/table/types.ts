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

/** How a text file writes its cells. */
export type TextSyntax = {
  separator: string;
  anki: AnkiSettings | undefined;
  /** Whether the whole text is as it would be stored, so no cell needs cleaning. */
  isClean: boolean;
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
};

/** For each of a section's columns, the file's column that holds it. */
export type ColumnChoice = readonly (number | undefined)[];

export type TableOptions = {
  columns?: ColumnChoice;
  /** A sheet's number, or every sheet, each as a category. */
  sheet?: number | "all";
  /** Reads a row that names the columns as a record like any other. */
  isHeaderIgnored?: boolean;
};

export type Layout = {
  /** Missing where only the user can say which column is which. */
  columns: ColumnChoice | undefined;
  /** The row that names the columns, whether or not it is being ignored. */
  headerRow: number | undefined;
  firstRecordRow: number;
  /** The number of columns in the file; a row with more cells is invalid. */
  width: number;
};
