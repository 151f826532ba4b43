import * as z from "zod/mini";
import { readInstant, toInstant } from "@/core/formats/documents/instants";
import type { FoundNote } from "@/core/formats/documents/types";
import { checkRecordCount } from "@/core/formats/sourceSizes";
import { noteChecks } from "@/core/sections/note";
import { Refusal } from "@/utils/functions/problem";
import { cleanAndTrim, firstLine, withLineFeeds } from "@/utils/functions/text";
import { mapEach, type Work } from "@/utils/functions/work";

const EMPTY_LINES_AT_START = /^\s*\n/;

const text = z.nullish(z.string());
const flag = z.nullish(z.boolean());
const microseconds = z.nullish(z.union([z.number(), z.string()]));
const listOf = <Item extends z.ZodMiniType>(item: Item) =>
  z.nullish(z.array(item));

const keepSchema = z.object({
  title: text,
  textContent: text,
  listContent: listOf(z.object({ text, isChecked: flag })),
  labels: listOf(z.object({ name: z.string() })),
  attachments: listOf(z.unknown()),
  annotations: listOf(z.object({ url: text })),
  isTrashed: flag,
  createdTimestampUsec: microseconds,
  userEditedTimestampUsec: microseconds,
});

const simplenoteSchema = z.object({
  activeNotes: z.array(z.unknown()),
  trashedNotes: listOf(z.unknown()),
});

const activeNoteSchema = z.object({
  content: text,
  tags: listOf(z.string()),
  creationDate: text,
  lastModified: text,
});

/** The app whose export this JSON text is, by the names that only it uses. */
export const findJsonOrigin = (json: string) => {
  if (/"activeNotes"\s*:/.test(json)) return "simplenote";
  const isKeep =
    /"(userEdited|created)TimestampUsec"\s*:/.test(json) ||
    (/"isTrashed"\s*:/.test(json) && /"(text|list)Content"\s*:/.test(json));
  return isKeep ? "keep" : undefined;
};

const parseAs = <Value>(schema: z.ZodMiniType<Value>, value: unknown) => {
  const { success, data, error: cause } = schema.safeParse(value);
  if (!success) throw new Refusal({ code: "otherJson" }, { cause });
  return data;
};

/** The first label that can be a category is the category. */
const fileByLabels = (labels: readonly string[]) => {
  const tags = labels.map(cleanAndTrim).filter(Boolean);
  const at = tags.findIndex((tag) => !noteChecks.category(tag));
  const [category = ""] = at < 0 ? [] : tags.splice(at, 1);
  return { category, tags };
};

/** One file of a Takeout archive. It may throw a `Refusal`. */
export const readKeepNote = (json: unknown): FoundNote => {
  const note = parseAs(keepSchema, json);
  const items = note.listContent ?? [];
  const checklist = items.some((item) => item.text?.trim())
    ? items.map(
        (item) =>
          `- [${item.isChecked ? "x" : " "}] ${item.text?.trimEnd() ?? ""}`,
      )
    : [];
  const body = [note.textContent, ...checklist].filter(Boolean).join("\n");
  const linksBesideText = (note.annotations ?? []).filter(
    ({ url }) => url && !body.includes(url.replace(/^\w+:\/\/|\/$/g, "")),
  );
  return {
    origin: "keep",
    title: note.title ?? "",
    body,
    ...fileByLabels(note.labels?.map(({ name }) => name) ?? []),
    createdAt: toInstant(Number(note.createdTimestampUsec) / 1000),
    updatedAt: toInstant(Number(note.userEditedTimestampUsec) / 1000),
    isTrashed: !!note.isTrashed,
    attachmentCount: (note.attachments?.length ?? 0) + linksBesideText.length,
  };
};

const readActiveNote = (json: unknown): FoundNote => {
  const note = parseAs(activeNoteSchema, json);
  const content = withLineFeeds(note.content ?? "");
  const line = firstLine(content);
  const title = noteChecks.title(cleanAndTrim(line)) ? "" : line;
  return {
    origin: "simplenote",
    title,
    body: content.slice(title.length).replace(EMPTY_LINES_AT_START, ""),
    ...fileByLabels(note.tags ?? []),
    createdAt: readInstant(note.creationDate ?? ""),
    updatedAt: readInstant(note.lastModified ?? ""),
  };
};

/** All of a Simplenote export. It may throw a `Refusal`. */
export function* readSimplenote(json: unknown): Work<FoundNote[]> {
  const { activeNotes, trashedNotes } = parseAs(simplenoteSchema, json);
  checkRecordCount(activeNotes.length + (trashedNotes?.length ?? 0));
  const trashed = { ...readActiveNote({}), isTrashed: true };
  const active = yield* mapEach(activeNotes, readActiveNote);
  return active.concat(trashedNotes?.map(() => trashed) ?? []);
}
