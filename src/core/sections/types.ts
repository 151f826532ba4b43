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
};

/** Tells which record a line stands for; "" stands for none. */
export type Identity = (cells: Cells) => string;

export type SameRecordRule = {
  /** Lines and records that share one of these pair off one to one. */
  exact: readonly Identity[];
  /** Tried next, and only where just one line and one record share it. */
  likely?: readonly Identity[];
  /** Where given, lines that share it are one record and the last wins. */
  repeated?: Identity;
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
  /** Whether a stranger's match may be a different record, so both can stay. */
  canKeepBoth?: boolean;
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
  /** Fills a line's empty cells from the record it names, or with defaults. */
  complete: (cells: Cells, existing?: Cells) => Cells;
};

/** What reading a file needs to know of a section. */
export type SectionColumns = Pick<
  SectionDefinition<StoredRecord>,
  "name" | "columns" | "categoryColumn" | "fileKinds" | "createCheck"
>;
