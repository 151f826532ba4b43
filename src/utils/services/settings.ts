import { create } from "zustand";
import { database } from "@/utils/services/storage/database";
import type { Shelf } from "@/utils/services/storage/types";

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

const shelf: Shelf<Settings> = {
  key: "settings",
  isRecord: (value): value is Settings =>
    typeof (value as Settings | null)?.backupDay === "number",
};

export const useSettings = create<Settings>(() => DEFAULTS);

database.watch(shelf, ({ records }) =>
  useSettings.setState({ ...DEFAULTS, ...records[0] }),
);

export const readSettings = () => database.transact(({ read }) => read(shelf));

/** Rejects, and changes nothing, if the write fails. */
export const changeSettings = (changes: Partial<Settings>): Promise<void> =>
  database.transact(async ({ read, write }) => {
    const { records } = await read(shelf);
    await write([
      { shelf, records: [{ ...DEFAULTS, ...records[0], ...changes }] },
    ]);
  });
