import { keepDeviceInStep } from "@/app/keepInStep";
import { database } from "@/common/services/database";
import { readSettings } from "@/common/services/settings";
import type { StoredRecord } from "@/core/records/types";
import { SECTIONS } from "@/features/Backup/services/sections";
import { tell } from "@/utils/services/feedback";
import { files } from "@/utils/services/files/files";
import { keyValueStore } from "@/utils/services/storage/keyValueStore";
import { t } from "@/utils/translates/i18n";

const readAgain = () =>
  database
    .transact(async ({ read }) => {
      for (const { storedList } of Object.values(SECTIONS))
        await read<StoredRecord>(storedList);
    })
    .then(readSettings);

/** Loads what is stored and keeps reminders and the calendar in step with it. */
export const launch = async (): Promise<() => void> => {
  await database.reset();
  for (const section of Object.values(SECTIONS)) {
    const name = t(`${section.definition.name}.title`);
    if (await section.open())
      void tell(
        t("storage.damagedTitle"),
        t("storage.damaged", { section: name }),
      );
  }
  await readSettings();
  files.clearShared();
  keyValueStore.sharing?.onChange(readAgain);
  return keepDeviceInStep();
};
