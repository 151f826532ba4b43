import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/common/components/ActionButton";
import { ScreenFrame } from "@/common/components/ScreenFrame";
import { useNavigate } from "@/common/hooks/useNavigate";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { BackupCard } from "@/features/Backup/components/BackupCard";
import { DeleteCategory } from "@/features/Settings/components/DeleteCategory";
import { calendar } from "@/utils/services/calendar/calendar";
import { showToast } from "@/utils/services/feedback";
import { logError } from "@/utils/services/logger";

/** Backup and restore, categories and the device calendar. */
export const SettingsScreen = () => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const navigate = useNavigate();
  const [isDeleting, setIsDeleting] = useState(false);
  const handleOpenCalendar = () =>
    calendar?.open().catch((error: unknown) => {
      logError("open the calendar", error);
      showToast({ message: t("calendar.notOpened") });
    });
  const card = [base.card, base.stack];
  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={[base.form, base.titledForm]}>
        <Text role="heading" maxFontSizeMultiplier={1.3} style={base.title}>
          {t("settings.title")}
        </Text>
        <BackupCard />
        <View style={card}>
          <Text role="heading" style={base.heading}>
            {t("categories.title")}
          </Text>
          {(["rename", "merge"] as const).map((mode) => (
            <ActionButton
              key={mode}
              mode="outlined"
              label={t(`categories.${mode}`)}
              onPress={() => navigate("CategoryEditor", { mode })}
            />
          ))}
          <ActionButton
            mode="outlined"
            label={t("categories.delete")}
            onPress={() => setIsDeleting(true)}
          />
        </View>
        <View style={card}>
          <Text role="heading" style={base.heading}>
            {t("calendar.title")}
          </Text>
          {calendar ? (
            <ActionButton
              mode="outlined"
              label={t("calendar.open")}
              onPress={handleOpenCalendar}
            />
          ) : (
            <Text style={base.muted}>{t("calendar.unavailable")}</Text>
          )}
        </View>
        <Text style={base.muted}>{t("settings.privacy")}</Text>
      </ScrollView>
      {isDeleting && <DeleteCategory onClose={() => setIsDeleting(false)} />}
    </ScreenFrame>
  );
};
