import { dictionary } from "@/features/Dictionary/services/store";
import { memories } from "@/features/Memories/services/store";
import { notes } from "@/features/Notes/services/store";
import type { AllRecords } from "@/features/Settings/services/backupFile";
import { todos } from "@/features/Todos/services/store";
import { Refusal } from "@/utils/functions/problem";
import type { StoredRecord } from "@/utils/functions/records/types";
import type { Section } from "@/utils/services/section/createSection";
import type { Transaction } from "@/utils/services/storage/createDatabase";

/** Runs a job for each section in turn, with that section's share of `records`. */
export const forEachSection = async <Result>(
  records: AllRecords,
  job: <Item extends StoredRecord>(
    section: Section<Item>,
    records: readonly Item[],
  ) => Promise<Result>,
): Promise<Result[]> => [
  await job(dictionary, records.dictionary),
  await job(memories, records.memories),
  await job(todos, records.todos),
  await job(notes, records.notes),
];

export const SECTIONS = { dictionary, memories, todos, notes };

/** A section's records. Refuses a section that was not read in full. */
export const readWhole = async <Item extends StoredRecord>(
  { read }: Transaction,
  { shelf, format }: Section<Item>,
): Promise<readonly Item[]> => {
  const { records, health } = await read(shelf);
  if (health === "unreadable") {
    throw new Refusal({ code: "sectionUnread", section: format.rules.name });
  }
  return records;
};
