import * as z from "zod/mini";
import { isStoredRecord } from "@/core/records/record";
import {
  checkedCategory,
  checkedText,
  recordId,
  recordTimes,
} from "@/core/sections/schemaParts";
import { checkLength, cleanText } from "@/utils/functions/text";

/** Each field's limits, for the editor, imports and backups alike. */
export const noteChecks = {
  category: (text: string) => checkLength("category", text, 50),
  title: (text: string) => checkLength("title", text, 200),
  body: (text: string) => checkLength("body", text, 20_000),
};

export const noteSchema = z.object({
  id: recordId,
  category: checkedCategory(noteChecks.category),
  title: checkedText(noteChecks.title),
  body: checkedText(noteChecks.body, cleanText),
  ...recordTimes,
});

export type Note = z.output<typeof noteSchema>;

export const isNote = (value: unknown): value is Note =>
  isStoredRecord(value) &&
  typeof value.category === "string" &&
  typeof value.title === "string" &&
  typeof value.body === "string";
