import * as z from "zod/mini";
import { isStoredRecord } from "@/core/records/record";
import { parseTags } from "@/core/records/tags";
import {
  checkedText,
  outsideId,
  recordId,
  recordTimes,
  requiredText,
} from "@/core/sections/schemaParts";
import { checkDay } from "@/utils/functions/dates";
import { checkLength } from "@/utils/functions/text";

/** Each field's limits, for the editor, imports and backups alike. */
export const memoryChecks = {
  date: checkDay,
  text: (text: string) => checkLength("text", text, 10_000, true),
};

export const memorySchema = z.pipe(
  z.object({
    id: recordId,
    date: checkedText(memoryChecks.date),
    text: requiredText(memoryChecks.text),
    calendarEventId: outsideId,
    ...recordTimes,
  }),
  z.transform((memory) =>
    Object.assign(memory, { tags: parseTags(memory.text) }),
  ),
);

export type Memory = z.output<typeof memorySchema>;

export const isMemory = (value: unknown): value is Memory =>
  isStoredRecord(value) &&
  typeof value.date === "string" &&
  typeof value.text === "string" &&
  Array.isArray(value.tags);
