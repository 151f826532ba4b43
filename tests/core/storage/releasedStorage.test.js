import { undo } from "@/common/services/section/undo";
import { readSettings, useSettings } from "@/common/services/settings";
import { SECTIONS } from "@/features/Backup/services/sections";
import { undoOfLastImport } from "@/features/Transfer/services/importRecords";
import backup from "../../fixtures/version-1/backup.json";
import dump from "../../fixtures/version-1/storage.json";
import { disk } from "../../standIns/asyncStorage";

// The dump is the backup, restored, and then an import of eight long entries.
test("version 1 storage opens whole, with its history and settings", async () => {
  Object.entries(dump).forEach(([key, text]) => disk.set(key, text));
  for (const section of Object.values(SECTIONS)) {
    expect(await section.open()).toBe(false);
  }
  await readSettings();
  const { dictionary } = SECTIONS;

  expect(useSettings.getState()).toMatchObject({
    backupReminderOn: true,
    backupDay: 14,
  });
  expect(dictionary.useStore.getState().records).toHaveLength(
    backup.dictionary.length + 8,
  );
  expect(await dictionary.readBases()).toEqual([]);

  await undo(undoOfLastImport(dictionary), "import");
  for (const [name, section] of Object.entries(SECTIONS)) {
    const { records } = section.useStore.getState();
    expect(new Set(records)).toEqual(new Set(backup[name]));
  }
});
