import { DEFAULT_CATEGORY, MAX_LENGTH } from "@/utils/constants/limits";
import { withoutExtension } from "@/utils/functions/fileNames";
import { isStoredRecord } from "@/utils/functions/records/record";
import type { StoredRecord } from "@/utils/functions/records/types";
import { FIELD_END } from "@/utils/functions/search/fold";
import {
  checkLength,
  cleanAndTrim,
  cleanText,
  compareCodeUnits,
} from "@/utils/functions/text";
import type { FileFormat } from "@/utils/functions/textFile/types";

export type Note = StoredRecord & {
  category: string;
  title: string;
  body: string;
};

/** Each field's limits, for the editor, imports and backups alike. */
export const noteChecks = {
  category: (text: string) =>
    checkLength("category", text, MAX_LENGTH.noteCategory),
  title: (text: string) => checkLength("title", text, MAX_LENGTH.noteTitle),
  body: (text: string) => checkLength("body", text, MAX_LENGTH.noteBody),
};

const join = (category: string, ...rest: string[]) =>
  [category || DEFAULT_CATEGORY, ...rest].join(FIELD_END);

export const notesFormat: FileFormat<Note> = {
  rules: {
    name: "notes",
    isRecord: (value): value is Note =>
      isStoredRecord(value) &&
      typeof value.category === "string" &&
      typeof value.title === "string" &&
      typeof value.body === "string",
    compare: (a, b) =>
      compareCodeUnits(b.updatedAt, a.updatedAt) ||
      compareCodeUnits(a.id, b.id),
    searchText: ({ title, body, category }) =>
      [title, body, category].join(FIELD_END),
  },
  columns: [
    {
      name: "category",
      field: "category",
      aliases: ["folder", "notebook", "deck", "categoria", "carpeta"],
      isText: true,
      isRequired: false,
    },
    {
      name: "title",
      field: "title",
      aliases: ["subject", "name", "titulo"],
      isText: true,
      isRequired: false,
    },
    {
      name: "body",
      field: "body",
      aliases: ["text", "content", "note", "notes", "texto", "cuerpo", "nota"],
      isText: true,
      isRequired: true,
      isUntrimmed: true,
    },
  ],
  categoryColumn: 0,
  checkCategory: noteChecks.category,
  sameRecord: {
    exact: [
      ([category = "", title = "", body = ""]) => join(category, title, body),
    ],
    likely: [
      ([category = "", title = ""]) => title && join(category, title),
      ([, , body = ""]) => body,
    ],
  },
  canKeepBoth: true,
  fromDocument: (name, text) => [
    "",
    cleanAndTrim(withoutExtension(name)),
    cleanText(text),
  ],
  toCells: ({ category, title, body }) => [category, title, body],
  createCheck:
    () =>
    ([category = "", title = "", body = ""]) =>
      noteChecks.category(category) ??
      noteChecks.title(title) ??
      noteChecks.body(body),
  complete: ([category, title = "", body = ""], existing) => [
    category || (existing?.[0] ?? DEFAULT_CATEGORY),
    title,
    body,
  ],
  toFields: ([category = DEFAULT_CATEGORY, title = "", body = ""]) => ({
    category,
    title,
    body,
  }),
};
