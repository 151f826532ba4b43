import range from "lodash/range";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { Pills } from "@/common/components/Pills";
import { ReminderWarning } from "@/common/components/ReminderWarning";
import { SwitchRow } from "@/common/components/SwitchRow";
import { changeSettings, useSettings } from "@/common/services/settings";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { MakeBackup } from "@/features/Backup/components/MakeBackup";
import { Recovery } from "@/features/Backup/components/Recovery";
import { RestoreActions } from "@/features/Backup/components/RestoreActions";
import { BACKUP_REMINDER_ID } from "@/features/Backup/services/backup";
import { localDayAndTime } from "@/utils/functions/dates";
import { reportFailure } from "@/utils/services/feedback";

const DAYS = range(1, 29).map((value) => ({ value, label: String(value) }));

/** Full backup, Restore and the monthly reminder. */
export const BackupCard = () => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const { lastBackupAt, backupReminderOn, backupDay } = useSettings();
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
      <MakeBackup />
      <RestoreActions />
      <Recovery />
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
