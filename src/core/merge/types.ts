import type {
  CheckedFile,
  DocumentFacts,
  InvalidLine,
} from "@/core/formats/types";
import type { Base, BaseLine } from "@/core/merge/base";
import type { StoredRecord } from "@/core/records/types";
import type { Cells, SectionDefinition } from "@/core/sections/types";

/** What the user chose for the whole file, before it is planned. */
export type PlanOptions = {
  /** Takes every line of the file, in place of the file's own categories. */
  targetCategory?: string;
  /** For new lines that name none. */
  defaultCategory?: string;
  /** Joins the values of a repeated key, where its last line would win. */
  isKeepingMeanings?: boolean;
};

export type PlanContext<Item> = PlanOptions & {
  records: readonly Item[];
  /** The newest first. */
  bases?: readonly Base[];
  now?: string;
};

/** A file's line, with what it has been found to stand for. */
export type FileLine<Item> = {
  line: number;
  /** Its place among all lines, since those of several sheets share numbers. */
  index: number;
  cells: Cells;
  /** Empty where planning has no use for them. */
  prints: string;
  document: DocumentFacts | undefined;
  base: BaseLine | undefined;
  record: Item | undefined;
  /** Whether only a resemblance pairs it with its record. */
  isLikely: boolean;
};

/** What each step of planning works on. */
export type Comparison<Item extends StoredRecord> = PlanContext<Item> & {
  definition: SectionDefinition<Item>;
  file: CheckedFile;
  /** Empty unless the lines are documents, which have ids. */
  byId: ReadonlyMap<string, Item>;
  /** Empty where the section has no unique keys. */
  byKey: ReadonlyMap<string, Item>;
  /** The section's columns that the file has. */
  givenColumns: readonly number[];
  /** What each empty cell gives a new record. */
  presets: Cells;
  spellCategory: (name: string) => string;
};

export type ConflictReason =
  | "changedOnBothSides"
  | "changedInApp"
  | "deletedInApp"
  | "keyTaken"
  | "addedOnBothSides"
  | "resembles";

export type RowKind =
  "conflicts" | "renamed" | "changed" | "added" | "kept" | "missing";

/** One thing that an import would do, or could. */
export type PlanRow<Item> = {
  kind: RowKind;
  /** Missing for a record whose line is gone. */
  source?: FileLine<Item>;
  record?: Item;
  /** The record's cells now. */
  before?: Cells;
  /** Its cells if the file's version is taken. */
  cells: Cells;
  reason?: ConflictReason;
  /** If the app's side of a conflict is kept: with the file's other edits. */
  ifMine?: Cells;
  /** If both are kept: the cells of one entry with both meanings, or of a new record. */
  ifBoth?: { cells: Cells; isNew: boolean };
  /** Another record that has the key, and gives way. */
  displaced?: Item;
};

/** What an import would do, for the preview. */
export type ImportPlan<Item> = Record<RowKind, PlanRow<Item>[]> & {
  /** The records that it was made against. */
  basis: readonly Item[];
  file: CheckedFile;
  /** Those that each stand for a record. */
  lines: FileLine<Item>[];
  invalid: InvalidLine[];
  /** Lines that lost to a later line of their key. */
  repeated: FileLine<Item>[];
  /** Whether repeated lines hold meanings that their last line lacks. */
  hasOtherMeanings: boolean;
  /** Stored keys that the file names more than once and leaves as they are. */
  restated: number;
  /** Further copies of a line, which add nothing. */
  copies: number;
  /** Records not offered for removal, since an invalid line may be one of them. */
  withheldRemovals: number;
  newCategories: string[];
  /** The stamps of the bases that this file's new one takes the place of. */
  outdatedBases: string[];
};
