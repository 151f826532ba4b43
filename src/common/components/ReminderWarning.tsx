import { openSettings } from "expo-linking";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/common/components/ActionButton";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { logAs } from "@/utils/services/logger";
import { notifier } from "@/utils/services/notifier/notifier";
import {
  refreshReminderPermission,
  requestReminderPermission,
  useReminderPermission,
} from "@/utils/services/notifier/reminders";

/** Asks for permission once a reminder is chosen, and says what would stop it. */
export const ReminderWarning = () => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const { isGranted, isAudible, isExact } = useReminderPermission();
  useEffect(() => void requestReminderPermission(), []);
  if (notifier.needsOpenPage)
    return <Text style={base.muted}>{t("reminders.pageOnly")}</Text>;
  const isOn = isGranted && isAudible;
  if (isOn && isExact) return null;
  const hindrance = isGranted ? "reminders.silent" : "reminders.denied";
  const handleFix = () =>
    (isOn
      ? notifier.requestExactTiming().then(refreshReminderPermission)
      : openSettings()
    ).catch(logAs("open system settings"));
  return (
    <View style={base.card}>
      <Text role="alert" style={base.error}>
        {t(isOn ? "reminders.inexact" : hindrance)}
      </Text>
      <ActionButton
        label={t(isOn ? "reminders.allowExact" : "reminders.openSettings")}
        onPress={handleFix}
      />
    </View>
  );
};
