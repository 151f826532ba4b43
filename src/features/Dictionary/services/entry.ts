import { DEFAULT_CATEGORY, MAX_LENGTH } from "@/utils/constants/limits";
import { compareAlphabetically } from "@/utils/functions/collation";
import { isStoredRecord } from "@/utils/functions/records/record";
import type { StoredRecord } from "@/utils/functions/records/types";
import { FIELD_END } from "@/utils/functions/search/fold";
import { parseTags } from "@/utils/functions/tags";
import { checkLength } from "@/utils/functions/text";
import type { Cells, FileFormat } from "@/utils/functions/textFile/types";

export type DictEntry = StoredRecord & {
  key: string;
  value: string;
  category: string;
  tags: string[];
};

/** Each field's limits, for the editor, imports and backups alike. */
export const entryChecks = {
  key: (text: string) => checkLength("key", text, MAX_LENGTH.key, true),
  value: (text: string) => checkLength("value", text, MAX_LENGTH.value),
  category: (text: string) =>
    checkLength("category", text, MAX_LENGTH.entryCategory),
};

// Cells are read by index: destructuring an array is slow in Hermes.
const keyCell = (cells: Cells) => cells[0] ?? "";

export const dictionaryFormat: FileFormat<DictEntry> = {
  rules: {
    name: "dictionary",
    isRecord: (value): value is DictEntry =>
      isStoredRecord(value) &&
      typeof value.key === "string" &&
      typeof value.value === "string" &&
      typeof value.category === "string" &&
      Array.isArray(value.tags),
    compare: (a, b) => compareAlphabetically(a.key, b.key),
    keyOf: (entry) => entry.key,
    searchText: (entry) => entry.key + FIELD_END + entry.value,
    tagsOf: (entry) => entry.tags,
  },
  columns: [
    {
      name: "key",
      field: "key",
      aliases: ["word", "term", "expression", "clave", "palabra", "termino"],
      isText: true,
      isRequired: true,
    },
    {
      name: "value",
      field: "value",
      aliases: [
        "meaning",
        "definition",
        "translation",
        "valor",
        "significado",
        "definicion",
        "traduccion",
      ],
      isText: true,
      isRequired: true,
    },
    {
      name: "category",
      field: "category",
      aliases: ["deck", "categoria"],
      isText: true,
      isRequired: false,
    },
  ],
  categoryColumn: 2,
  checkCategory: entryChecks.category,
  sameRecord: { exact: [keyCell], repeated: keyCell },
  toCells: (entry) => [entry.key, entry.value, entry.category],
  createCheck: () => (cells) =>
    entryChecks.key(keyCell(cells)) ??
    entryChecks.value(cells[1] ?? "") ??
    entryChecks.category(cells[2] ?? ""),
  complete: (cells, existing) => [
    keyCell(cells),
    cells[1] || (existing?.[1] ?? ""),
    cells[2] || (existing?.[2] ?? DEFAULT_CATEGORY),
  ],
  toFields: (cells) => ({
    key: keyCell(cells),
    value: cells[1] ?? "",
    category: cells[2] ?? DEFAULT_CATEGORY,
    tags: parseTags(cells[1] ?? ""),
  }),
};
