import type { Section } from "@/common/services/section/createSection";
import type { AllRecords } from "@/core/formats/backup/backupFile";
import type { StoredRecord } from "@/core/records/types";
import type { Transaction } from "@/core/storage/createDatabase";
import { dictionary } from "@/features/Dictionary/services/store";
import { memories } from "@/features/Memories/services/store";
import { notes } from "@/features/Notes/services/store";
import { todos } from "@/features/Todos/services/store";
import { Refusal } from "@/utils/functions/problem";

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
  { storedList, definition }: Section<Item>,
): Promise<readonly Item[]> => {
  const { records, health } = await read(storedList);
  if (health === "unreadable") {
    throw new Refusal({ code: "sectionUnread", section: definition.name });
  }
  return records;
};
