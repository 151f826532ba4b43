import { create } from "zustand";
import { database } from "@/common/services/database";
import type { FileKindName } from "@/core/sections/types";
import type { StoredList } from "@/core/storage/types";
import type { SectionName } from "@/utils/functions/problem";

export type Settings = {
  backupReminderOn: boolean;
  backupDay: number;
  backupNotificationId: string | null;
  lastBackupAt: string | null;
  calendarPermission: "unknown" | "granted" | "denied";
  /** The kind of file last chosen in each section's Export sheet. */
  exportKinds: Partial<Record<SectionName, FileKindName>>;
};

const DEFAULTS: Settings = {
  backupReminderOn: false,
  backupDay: 1,
  backupNotificationId: null,
  lastBackupAt: null,
  calendarPermission: "unknown",
  exportKinds: {},
};

const storedList: StoredList<Settings> = {
  key: "settings",
  isRecord: (value): value is Settings =>
    typeof (value as Settings | null)?.backupDay === "number",
};

export const useSettings = create<Settings>(() => DEFAULTS);

database.watch(storedList, ({ records }) =>
  useSettings.setState({ ...DEFAULTS, ...records[0] }),
);

export const readSettings = () =>
  database.transact(({ read }) => read(storedList));

/** Rejects, and changes nothing, if the write fails. */
export const changeSettings = (changes: Partial<Settings>): Promise<void> =>
  database.transact(async ({ read, write }) => {
    const { records } = await read(storedList);
    await write([
      { storedList, records: [{ ...DEFAULTS, ...records[0], ...changes }] },
    ]);
  });
