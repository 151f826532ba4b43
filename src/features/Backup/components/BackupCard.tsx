import range from "lodash/range";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/common/components/ActionButton";
import { Pills } from "@/common/components/Pills";
import { ReminderWarning } from "@/common/components/ReminderWarning";
import { SwitchRow } from "@/common/components/SwitchRow";
import { changeSettings, useSettings } from "@/common/services/settings";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { RestoreActions } from "@/features/Backup/components/RestoreActions";
import {
  BACKUP_REMINDER_ID,
  makeBackup,
} from "@/features/Backup/services/backup";
import { localDayAndTime } from "@/utils/functions/dates";
import { reportFailure } from "@/utils/services/feedback";
import { files } from "@/utils/services/files/files";

const DAYS = range(1, 29).map((value) => ({ value, label: String(value) }));

/** Full backup, Restore and the monthly reminder. */
export const BackupCard = () => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const { lastBackupAt, backupReminderOn, backupDay } = useSettings();
  const [isBusy, setIsBusy] = useState(false);
  const whileBusy = (job: Promise<void>) => {
    setIsBusy(true);
    void job.finally(() => setIsBusy(false));
  };
  const handleReminder = (isOn: boolean) =>
    reportFailure(
      changeSettings({
        backupReminderOn: isOn,
        backupNotificationId: isOn ? BACKUP_REMINDER_ID : null,
      }),
    );
  return (
    <View style={[base.card, base.stack]}>
      <Text role="heading" style={base.heading}>
        {t("backup.title")}
      </Text>
      <Text style={base.muted}>
        {lastBackupAt
          ? t("backup.last", { when: localDayAndTime(lastBackupAt) })
          : t("backup.never")}
      </Text>
      <ActionButton
        mode="contained"
        label={t("backup.make")}
        isDisabled={isBusy}
        onPress={() =>
          whileBusy(makeBackup(files.saveToFolder ? "folder" : "share"))
        }
      />
      {files.saveToFolder && (
        <ActionButton
          mode="outlined"
          label={t("backup.share")}
          isDisabled={isBusy}
          onPress={() => whileBusy(makeBackup("share"))}
        />
      )}
      <RestoreActions />
      <SwitchRow
        label={t("backup.reminder")}
        hint={t("backup.reminderHint", { day: backupDay })}
        isOn={backupReminderOn}
        onChange={handleReminder}
      />
      {backupReminderOn && (
        <>
          <Pills
            label={t("backup.day")}
            options={DAYS}
            chosen={backupDay}
            onChoose={(day) =>
              reportFailure(changeSettings({ backupDay: day }))
            }
          />
          <ReminderWarning />
        </>
      )}
    </View>
  );
};
