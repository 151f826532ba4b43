import type { FieldName, Problem } from "@/utils/functions/problem";
import type {
  Fields,
  RecordRules,
  StoredRecord,
} from "@/utils/functions/records/types";

/** A record's text in its section's columns; "" where a cell is missing. */
export type Cells = readonly string[];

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

/** All that reading, planning and writing need to know of a section. */
export type FileFormat<Item extends StoredRecord> = {
  rules: RecordRules<Item>;
  columns: readonly Column[];
  categoryColumn?: number;
  checkCategory?: (name: string) => Problem | undefined;
  sameRecord: SameRecordRule;
  /** Whether a whole text file can come in as one record. */
  fromDocument?: (name: string, text: string) => string[];
  /** Whether a stranger's match may be a different record, so both can stay. */
  canKeepBoth?: boolean;
  toCells: (record: Item) => string[];
  /**
   * Returns a check for one line, which may rewrite cells into the form that
   * `toCells` gives. It sees all lines first, as they settle the order of dates.
   */
  createCheck: (
    lines: readonly Line[],
  ) => (cells: string[]) => Problem | undefined;
  /** The fields that a checked line gives a new or an existing record. */
  toFields: (cells: Cells, target: Target<Item>) => Fields<Item>;
  /** Fills a line's empty cells from the record it names, or with defaults. */
  complete: (cells: Cells, existing?: Cells) => Cells;
};

/** A row of a file, by the number of the line on which it starts. */
export type Line = { line: number; cells: string[] };

export type InvalidLine = { line: number; text: string; problem: Problem };

export type ExportScope = "all" | "category" | "search" | "entry";

/** What the app remembers of an export, to know the file when it comes back. */
export type PastExport = {
  exportedAt: string;
  scope: ExportScope;
  category?: string;
};
