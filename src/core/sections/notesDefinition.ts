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
      preset: DEFAULT_CATEGORY,
      isText: true,
      isRequired: false,
    },
    {
      name: "title",
      field: "title",
      aliases: ["subject", "name", "titulo"],
      isTelling: true,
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
      isTelling: true,
      isMergedByLine: true,
    },
  ],
  categoryColumn: 0,
  checkCategory: noteChecks.category,
  nameColumn: 1,
  sameRecord: { certain: [[0, 1, 2]], likely: [[0, 1], [2]] },
  hasTwins: true,
  isEmpty: (cells) => !cells[1] && !cells[2]?.trim(),
  toCells: ({ category, title, body }) => [category, title, body],
  createCheck:
    () =>
    ([category = "", title = "", body = ""]) =>
      noteChecks.category(category) ??
      noteChecks.title(title) ??
      noteChecks.body(body),
  toFields: ([category = DEFAULT_CATEGORY, title = "", body = ""]) => ({
    category,
    title,
    body,
  }),
};
