import range from "lodash/range";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/common/components/ActionButton";
import { Pills } from "@/common/components/Pills";
import { ReminderWarning } from "@/common/components/ReminderWarning";
import { ScreenFrame } from "@/common/components/ScreenFrame";
import { SwitchRow } from "@/common/components/SwitchRow";
import { useOpen } from "@/common/hooks/useOpen";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { RestoreDialog } from "@/features/Settings/components/RestoreDialog";
import {
  BACKUP_REMINDER_ID,
  makeBackup,
} from "@/features/Settings/services/backup";
import {
  pickBackup,
  type RestoreOffer,
} from "@/features/Settings/services/restore";
import { localDayAndTime } from "@/utils/functions/dates";
import { calendar } from "@/utils/services/calendar";
import { reportFailure, showToast } from "@/utils/services/feedback";
import { files } from "@/utils/services/files";
import { changeSettings, useSettings } from "@/utils/services/settings";

const DAYS = range(1, 29).map((value) => ({ value, label: String(value) }));

/** Backup and restore, categories and the device calendar. */
export const SettingsScreen = () => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const open = useOpen();
  const { lastBackupAt, backupReminderOn, backupDay } = useSettings();
  const [offer, setOffer] = useState<RestoreOffer>();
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
  const card = [base.card, base.stack];
  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={[base.form, base.titledForm]}>
        <Text role="heading" maxFontSizeMultiplier={1.3} style={base.title}>
          {t("settings.title")}
        </Text>
        <View style={card}>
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
          <ActionButton
            mode="outlined"
            label={t("restore.title")}
            isDisabled={isBusy}
            onPress={() => whileBusy(pickBackup().then(setOffer))}
          />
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
        <View style={card}>
          <Text role="heading" style={base.heading}>
            {t("categories.title")}
          </Text>
          {(["rename", "merge"] as const).map((mode) => (
            <ActionButton
              key={mode}
              mode="outlined"
              label={t(`categories.${mode}`)}
              onPress={() => open("CategoryEditor", { mode })}
            />
          ))}
        </View>
        <View style={card}>
          <Text role="heading" style={base.heading}>
            {t("calendar.title")}
          </Text>
          {calendar ? (
            <ActionButton
              mode="outlined"
              label={t("calendar.open")}
              onPress={() =>
                calendar
                  ?.open()
                  .catch(() => showToast({ message: t("calendar.notOpened") }))
              }
            />
          ) : (
            <Text style={base.muted}>{t("calendar.unavailable")}</Text>
          )}
        </View>
        <Text style={base.muted}>{t("settings.privacy")}</Text>
      </ScrollView>
      {offer && (
        <RestoreDialog offer={offer} onClose={() => setOffer(undefined)} />
      )}
    </ScreenFrame>
  );
};
