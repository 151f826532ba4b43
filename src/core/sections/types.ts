import type { ZodMiniType } from "zod/mini";
import type { Fields, RecordRules, StoredRecord } from "@/core/records/types";
import type { FieldName, Problem } from "@/utils/functions/problem";

/** A record's text in its section's columns; "" where a cell is missing. */
export type Cells = readonly string[];

export type FileKindName = "text" | "workbook" | "documents";

export type Column = {
  /** Its name in the export's second header line. */
  name: string;
  field: FieldName;
  /** Other lowercase names that other people's header rows use. */
  aliases: readonly string[];
  /** Dates, offsets and states are not text, so they get no spreadsheet guard. */
  isText: boolean;
  /** Whether a header row or a column choice has to name it. */
  isRequired: boolean;
  isUntrimmed?: boolean;
  /** What an empty cell gives a new record. */
  preset?: string;
  /** Whether text that agrees in it is a sign of the same record. */
  isTelling?: boolean;
  /** Whether edits to different lines of it are both kept. */
  isMergedByLine?: boolean;
};

/** Sets of columns in which a line and a record agree if they are the same. */
export type SameRecordRule = {
  /** The widest first. Those that agree pair off one to one. */
  certain: readonly (readonly number[])[];
  /** Tried next, where the last column holds text and just one of each agree. */
  likely?: readonly (readonly number[])[];
};

/** The record that a line is about to become. */
export type Target<Item> = { id: string; stamp: string; current?: Item };

/** All that the engine needs to know of a section. */
export type SectionDefinition<Item extends StoredRecord> = RecordRules<Item> & {
  /** Checks and cleans a record from a backup. */
  schema: ZodMiniType<Item>;
  columns: readonly Column[];
  categoryColumn?: number;
  checkCategory?: (name: string) => Problem | undefined;
  sameRecord: SameRecordRule;
  /** The kinds of file that it is exported as, the default first. */
  fileKinds: readonly FileKindName[];
  /** The column by which a preview names a record. */
  nameColumn: number;
  /** Where `uniqueKeyOf` is given: the column of the key, and of its meanings. */
  entryColumns?: { key: number; value: number };
  /** Whether equal lines of any file are two records, not one written twice. */
  hasTwins?: boolean;
  /** A line that holds no record, and is skipped. */
  isEmpty?: (cells: Cells) => boolean;
  /** A cell that is on the device's clock, and the instant for which it stands. */
  zoned?: { column: number; instantOf: (record: Item) => string };
  toCells: (record: Item) => string[];
  /**
   * Returns a check for one line, which may rewrite cells into the form that
   * `toCells` gives. It sees all lines first, as they settle the order of dates.
   */
  createCheck: (
    lines: readonly { cells: Cells }[],
  ) => (cells: string[]) => Problem | undefined;
  /** The fields that a checked line gives a new or an existing record. */
  toFields: (cells: Cells, target: Target<Item>) => Fields<Item>;
};

/** What reading a file needs to know of a section. */
export type SectionColumns = Pick<
  SectionDefinition<StoredRecord>,
  | "name"
  | "columns"
  | "categoryColumn"
  | "fileKinds"
  | "createCheck"
  | "isEmpty"
>;
