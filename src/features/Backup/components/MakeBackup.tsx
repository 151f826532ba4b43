import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/common/components/ActionButton";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { countBackup, makeBackup } from "@/features/Backup/services/backup";
import { files } from "@/utils/services/files/files";
import {
  type Destination,
  surestDestination,
} from "@/utils/services/files/handOver";

/** Full backup, and the question that follows a share or a download. */
export const MakeBackup = () => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const [isBusy, setIsBusy] = useState(false);
  const [offeredAt, setOfferedAt] = useState<string | void>();
  const handleBackup = async (destination: Destination) => {
    setIsBusy(true);
    setOfferedAt(await makeBackup(destination).finally(() => setIsBusy(false)));
  };
  const handleKept = (exportedAt: string) => {
    setOfferedAt();
    void countBackup(exportedAt);
  };
  return (
    <>
      <ActionButton
        mode="contained"
        label={t("backup.make")}
        isDisabled={isBusy}
        onPress={() => handleBackup(surestDestination)}
      />
      {files.saveToFolder && (
        <ActionButton
          mode="outlined"
          label={t("backup.share")}
          isDisabled={isBusy}
          onPress={() => handleBackup("share")}
        />
      )}
      {offeredAt ? (
        <View role="alert" style={[base.card, base.stack]}>
          <Text style={base.text}>{t("backup.keptQuestion")}</Text>
          <Text style={base.muted}>{t("backup.keptDetail")}</Text>
          <ActionButton
            mode="outlined"
            label={t("backup.keptYes")}
            onPress={() => handleKept(offeredAt)}
          />
          <ActionButton
            label={t("backup.keptNo")}
            onPress={() => setOfferedAt()}
          />
        </View>
      ) : null}
    </>
  );
};
