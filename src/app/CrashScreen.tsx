import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/common/components/ActionButton";
import { ScreenFrame } from "@/common/components/ScreenFrame";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { readLog } from "@/utils/services/logger";

type CrashScreenProps = { onRetry: () => void };

/** Stands in for a screen that failed, and shows the logged errors on request. */
export const CrashScreen = ({ onRetry }: CrashScreenProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const [details, setDetails] = useState<string>();
  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={base.form}>
        <Text role="heading" style={base.heading}>
          {t("crash.title")}
        </Text>
        <Text style={base.text}>{t("crash.detail")}</Text>
        <ActionButton
          mode="contained"
          label={t("crash.retry")}
          onPress={onRetry}
        />
        {details === undefined ? (
          <ActionButton
            label={t("crash.showDetails")}
            onPress={() => setDetails(readLog())}
          />
        ) : (
          <Text selectable style={[base.card, base.muted]}>
            {details}
          </Text>
        )}
      </ScrollView>
    </ScreenFrame>
  );
};
