import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { ActionButton } from "@/common/components/ActionButton";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import {
  giveUpLostRecords,
  offerLostRecords,
  saveSafetyCopies,
} from "@/features/Backup/services/lostRecords";
import { useSafetyCopies } from "@/features/Backup/services/safetyCopy";
import { SECTIONS } from "@/features/Backup/services/sections";
import { saveSetAside, useSetAside } from "@/features/Backup/services/setAside";
import { explainError, tell } from "@/utils/services/feedback";

const isUnread = ({ status }: { status: string }) => status === "unreadable";

const useHasUnreadSection = () =>
  [
    SECTIONS.dictionary.useStore(isUnread),
    SECTIONS.memories.useStore(isUnread),
    SECTIONS.todos.useStore(isUnread),
    SECTIONS.notes.useStore(isUnread),
  ].includes(true);

/** The ways out of lost or damaged storage. It shows nothing while all is well. */
export const Recovery = () => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const { copies, held } = useSafetyCopies();
  const { hasText } = useSetAside();
  const hasUnreadSection = useHasUnreadSection();
  const [isBusy, setIsBusy] = useState(false);
  const useful = hasUnreadSection ? copies : held;
  const button = (
    label: string,
    job: () => Promise<unknown>,
    isDestructive = false,
  ) => {
    const handlePress = async () => {
      setIsBusy(true);
      await job();
      setIsBusy(false);
    };
    return (
      <ActionButton
        mode="outlined"
        label={label}
        isDisabled={isBusy}
        isDestructive={isDestructive}
        onPress={handlePress}
      />
    );
  };
  const handleRestore = () =>
    offerLostRecords().catch((error: unknown) =>
      tell(t("safetyCopy.unread"), explainError(error, "fileNotRead")),
    );
  return (
    <>
      {useful.length > 0 && (
        <>
          <Text style={base.text}>{t("safetyCopy.held")}</Text>
          {!hasUnreadSection && button(t("safetyCopy.restore"), handleRestore)}
          {button(t("safetyCopy.save"), () => saveSafetyCopies(useful))}
          {!hasUnreadSection &&
            button(t("safetyCopy.delete"), giveUpLostRecords, true)}
        </>
      )}
      {hasText && (
        <>
          <Text style={base.text}>{t("setAside.held")}</Text>
          {button(t("setAside.save"), saveSetAside)}
        </>
      )}
    </>
  );
};
