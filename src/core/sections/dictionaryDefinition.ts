import { parseTags } from "@/core/records/tags";
import { FIELD_END } from "@/core/search/fold";
import {
  type DictEntry,
  entryChecks,
  entrySchema,
  isEntry,
} from "@/core/sections/entry";
import type { Cells, SectionDefinition } from "@/core/sections/types";
import { COLUMN_NAMES } from "@/core/sections/wordListNames";
import { DEFAULT_CATEGORY } from "@/utils/constants/limits";
import { compareAlphabetically } from "@/utils/functions/collation";

// Cells are read by index: destructuring an array is slow in Hermes.
const keyCell = (cells: Cells) => cells[0] ?? "";

export const dictionaryDefinition: SectionDefinition<DictEntry> = {
  name: "dictionary",
  schema: entrySchema,
  isRecord: isEntry,
  compare: (a, b) => compareAlphabetically(a.key, b.key),
  alphabeticalKeyOf: (entry) => entry.key,
  uniqueKeyOf: (entry) => entry.key,
  isRanked: true,
  searchText: (entry) => entry.key + FIELD_END + entry.value,
  tagsOf: (entry) => entry.tags,
  fileKinds: ["text", "workbook"],
  columns: (["key", "value", "category"] as const).map((name) => ({
    name,
    field: name,
    aliases: COLUMN_NAMES[name],
    isText: true,
    isRequired: name !== "category",
    isTelling: name !== "category",
    preset: name === "category" ? DEFAULT_CATEGORY : "",
  })),
  categoryColumn: 2,
  checkCategory: entryChecks.category,
  nameColumn: 0,
  entryColumns: { key: 0, value: 1 },
  sameRecord: { certain: [[0]] },
  toCells: (entry) => [entry.key, entry.value, entry.category],
  createCheck: () => (cells) =>
    entryChecks.key(keyCell(cells)) ??
    entryChecks.value(cells[1] ?? "") ??
    entryChecks.category(cells[2] ?? ""),
  toFields: (cells) => ({
    key: keyCell(cells),
    value: cells[1] ?? "",
    category: cells[2] ?? DEFAULT_CATEGORY,
    tags: parseTags(cells[1] ?? ""),
  }),
};
