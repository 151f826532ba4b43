import type { Problem } from "@/utils/functions/problem";
import type { Work } from "@/utils/functions/work";

/** What wrote a note's file: this app, another that is known, or any editor. */
export type NoteOrigin =
  "own" | "files" | "keep" | "simplenote" | "notion" | "bear";

/** How many of each kind are not imported, though nothing is wrong with them. */
export type LeftOut = Record<
  "trashed" | "empty" | "attachments" | "otherFiles" | "fields",
  number
>;

/** Where documents came from, and what came with them. */
export type DocumentsOrigin = {
  origins: NoteOrigin[];
  leftOut: LeftOut;
  /** The names of the front matter fields that are left out. */
  unknownFields: string[];
  /** Whether they are a whole archive, so that a missing note was deleted. */
  isArchive?: boolean;
  /** Whether the user may have the file read as a table instead. */
  canBeTable?: boolean;
};

/** A picked file, or a file in a picked archive. */
export type NoteFile = {
  /** With `/` between folders, and "" for none. Never a path on the device. */
  folder: string;
  name: string;
  size: number;
  modifiedAt?: number;
  isPacked?: boolean;
  /** The file in which a text bundle describes its text. */
  sidecar?: NoteFile;
  /** Gives a problem of this file alone. One that stops everything is thrown. */
  read: () => Work<string | Problem>;
};

/** A note as its file gives it, before it is cleaned and filed. */
export type FoundNote = {
  origin: NoteOrigin;
  title: string;
  body: string;
  /** As the note itself names it, or "". */
  category: string;
  /** Where given, this folder says more of the category than the note does. */
  folder?: string;
  /** Whether its folder was named after `category`, if not exactly. */
  namesItsFolder?: boolean;
  tags: readonly string[];
  id?: string;
  createdAt?: string;
  updatedAt?: string;
  isTrashed?: boolean;
  attachmentCount?: number;
  unknownFields?: readonly string[];
};

/** One of a file's notes, or why it gave none. */
export type Finding = { file: NoteFile; note?: FoundNote; problem?: Problem };
