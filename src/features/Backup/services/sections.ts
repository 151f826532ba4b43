import { database } from "@/common/services/database";
import type { Section } from "@/common/services/section/createSection";
import type { AllRecords, Backup } from "@/core/formats/backup/backupFile";
import type { StoredRecord } from "@/core/records/types";
import { newestOfEach } from "@/core/storage/openSection";
import { dictionary } from "@/features/Dictionary/services/store";
import { memories } from "@/features/Memories/services/store";
import { notes } from "@/features/Notes/services/store";
import { todos } from "@/features/Todos/services/store";
import type { SectionName } from "@/utils/functions/problem";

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

/** Every record that can be read, and the sections that were not read in full. */
export const gatherBackup = () =>
  database.transact(async ({ read }) => {
    const unread: SectionName[] = [];
    const recordsOf = async <Item extends StoredRecord>({
      storedList,
      definition,
    }: Section<Item>) => {
      const { records, health } = await read(storedList);
      if (health === "unreadable") unread.push(definition.name);
      return health === "sound" ? records : newestOfEach(records, definition);
    };
    const backup: Backup = {
      exportedAt: new Date().toISOString(),
      dictionary: await recordsOf(dictionary),
      memories: await recordsOf(memories),
      todos: await recordsOf(todos),
      notes: await recordsOf(notes),
    };
    return { backup, unread };
  });
