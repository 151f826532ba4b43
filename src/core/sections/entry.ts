import * as z from "zod/mini";
import { isStoredRecord } from "@/core/records/record";
import { parseTags } from "@/core/records/tags";
import {
  anyLength,
  checkedCategory,
  checkedText,
  recordId,
  recordTimes,
} from "@/core/sections/schemaParts";
import { checkLength } from "@/utils/functions/text";

/** Each field's limits, for the editor, imports and backups alike. */
export const entryChecks = {
  key: (text: string) => checkLength("key", text, 200, true),
  value: (text: string) => checkLength("value", text, 10_000),
  category: anyLength,
};

export const entrySchema = z.pipe(
  z.object({
    id: recordId,
    key: checkedText(entryChecks.key),
    value: checkedText(entryChecks.value),
    category: checkedCategory(entryChecks.category),
    ...recordTimes,
  }),
  z.transform((entry) =>
    Object.assign(entry, { tags: parseTags(entry.value) }),
  ),
);

export type DictEntry = z.output<typeof entrySchema>;

export const isEntry = (value: unknown): value is DictEntry =>
  isStoredRecord(value) &&
  typeof value.key === "string" &&
  typeof value.value === "string" &&
  typeof value.category === "string" &&
  Array.isArray(value.tags);
