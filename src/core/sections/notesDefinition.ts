import { FIELD_END } from "@/core/search/fold";
import {
  isNote,
  type Note,
  noteChecks,
  noteSchema,
} from "@/core/sections/note";
import type { SectionDefinition } from "@/core/sections/types";
import { DEFAULT_CATEGORY } from "@/utils/constants/limits";
import { compareCodeUnits } from "@/utils/functions/text";

const join = (category: string, ...rest: string[]) =>
  [category || DEFAULT_CATEGORY, ...rest].join(FIELD_END);

export const notesDefinition: SectionDefinition<Note> = {
  name: "notes",
  schema: noteSchema,
  isRecord: isNote,
  compare: (a, b) =>
    compareCodeUnits(b.updatedAt, a.updatedAt) || compareCodeUnits(a.id, b.id),
  searchText: ({ title, body, category }) =>
    [title, body, category].join(FIELD_END),
  fileKinds: ["text", "workbook", "documents"],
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
