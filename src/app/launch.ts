import { keepDeviceInStep } from "@/app/keepInStep";
import { database } from "@/common/services/database";
import { readSettings } from "@/common/services/settings";
import type { StoredRecord } from "@/core/records/types";
import { offerLostRecords } from "@/features/Backup/services/lostRecords";
import {
  claimSafetyCopy,
  keepSafetyCopy,
} from "@/features/Backup/services/safetyCopy";
import { SECTIONS } from "@/features/Backup/services/sections";
import { lookForSetAside } from "@/features/Backup/services/setAside";
import { tell } from "@/utils/services/feedback";
import { files } from "@/utils/services/files/files";
import { logAs } from "@/utils/services/logger";
import { keyValueStore } from "@/utils/services/storage/keyValueStore";
import { t } from "@/utils/translates/i18n";

const readAgain = () =>
  database
    .transact(async ({ read }) => {
      for (const { storedList } of Object.values(SECTIONS))
        await read<StoredRecord>(storedList);
    })
    .then(readSettings);

/** After Try again, iOS would report what it failed to read as gone. */
const canReadAnew = () =>
  !keyValueStore.forgetsUnreadKeys ||
  Object.values(SECTIONS).every(
    ({ useStore }) => useStore.getState().status !== "unreadable",
  );

/** Loads what is stored and keeps reminders, the calendar and the safety copy in step with it. */
export const launch = async (): Promise<() => void> => {
  await keyValueStore.checkAccess?.().catch((error: unknown) => {
    void tell(t("storage.blockedTitle"), t("storage.blocked"));
    throw error;
  });
  if (canReadAnew()) await database.reset();
  await claimSafetyCopy();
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
  const stops = [await keepDeviceInStep(), keepSafetyCopy()];
  void lookForSetAside();
  void offerLostRecords().catch(logAs("read the safety copy"));
  return () => stops.forEach((stop) => stop());
};
