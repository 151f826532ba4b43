import type { DocumentsOrigin } from "@/core/formats/documents/types";
import type { Layout, Table, TableOptions } from "@/core/formats/table/types";
import type { StoredRecord } from "@/core/records/types";
import type { SectionColumns, SectionDefinition } from "@/core/sections/types";
import type { Problem } from "@/utils/functions/problem";
import type { Work } from "@/utils/functions/work";

/** A picked file, or pasted text, which has no name. */
export type Source = { name: string; bytes: Uint8Array; modifiedAt?: number };

/** What the user changed of the reading that the app proposed. */
export type ReadOptions = TableOptions & {
  /** Whether the file is one record. */
  isDocument?: boolean;
};

/** What a file that is one record says of itself, beside its cells. */
export type DocumentFacts = {
  fileName: string;
  id?: string;
  createdAt?: string;
  updatedAt?: string;
};

/** A row by the line on which it starts, or a document by its place. */
export type Line = { line: number; cells: string[]; document?: DocumentFacts };

export type InvalidLine = { line: number; text: string; problem: Problem };

/** Files that are one record each, with their cells in the section's columns. */
export type Documents = DocumentsOrigin & {
  lines: (Line & { problem?: Problem })[];
};

/** What a reader finds in its sources. */
export type Content = { tables: Table[] } | { documents: Documents };

export type CheckedLines = { lines: Line[]; invalid: InvalidLine[] };

/** All that planning needs to know of a file. */
export type CheckedFile = CheckedLines & {
  exports: Table["exports"];
  /** The section's columns that the file lacks, which is not the same as empty. */
  absentColumns?: readonly number[];
  /** Whether a cell may carry the apostrophe that guards it in a spreadsheet. */
  hasGuards?: boolean;
  /** Loose files say nothing about the records that are not among them. */
  isExcerpt?: boolean;
};

export type Reading = {
  /** Missing while the user has to say how the file is to be read. */
  checked: CheckedFile | undefined;
  /** The first table, where the file holds rows. */
  tabular?: { table: Table; layout: Layout };
  documents?: Documents;
};

export type ExportScope = "all" | "category" | "search" | "entry";

/** What an export says of itself, by which it is known when it comes back. */
export type ExportMark = { exportedAt: string; scope: ExportScope };

export type WrittenFile = {
  content: string | Uint8Array;
  extension: string;
  /** For each record, a bit for each cell that got a spreadsheet guard. */
  guards?: readonly number[];
  /** The whole name, where it says something of the content. */
  name?: string;
  mimeType: string;
};

/** One kind of file: its reader and its writer. */
export type FileKind = {
  /** Gives nothing for sources of another kind. It may throw a `Refusal`. */
  read: (
    sources: readonly Source[],
    definition: SectionColumns,
    options: ReadOptions,
  ) => Work<Content | undefined>;
  write: <Item extends StoredRecord>(
    definition: SectionDefinition<Item>,
    records: readonly Item[],
    mark: ExportMark,
  ) => Work<WrittenFile>;
};
