import { create } from "zustand";
import { database } from "@/common/services/database";
import type { StoredList } from "@/core/storage/types";

export type Settings = {
  backupReminderOn: boolean;
  backupDay: number;
  backupNotificationId: string | null;
  lastBackupAt: string | null;
  calendarPermission: "unknown" | "granted" | "denied";
};

const DEFAULTS: Settings = {
  backupReminderOn: false,
  backupDay: 1,
  backupNotificationId: null,
  lastBackupAt: null,
  calendarPermission: "unknown",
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
