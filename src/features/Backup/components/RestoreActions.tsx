import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/common/components/ActionButton";
import { askAndUndo } from "@/common/services/section/undo";
import { RestoreDialog } from "@/features/Backup/components/RestoreDialog";
import { undoOfLastMerge } from "@/features/Backup/services/merge";
import {
  pickBackup,
  type RestoreOffer,
} from "@/features/Backup/services/restore";
import { SECTIONS } from "@/features/Backup/services/sections";
import { useFeedback } from "@/utils/services/feedback";
import { logAs } from "@/utils/services/logger";

/** Restore, with its dialog, and the way back from a merge. */
export const RestoreActions = () => {
  const { t } = useTranslation();
  const [offer, setOffer] = useState<RestoreOffer>();
  const [isBusy, setIsBusy] = useState(false);
  const [canUndo, setCanUndo] = useState(false);
  // Every restore and every undo ends with a toast.
  const toast = useFeedback((state) => state.toast);
  useEffect(
    () =>
      void SECTIONS.dictionary
        .canUndo("merge")
        .then(setCanUndo, logAs("read the last merge")),
    [toast],
  );
  const handleRestore = async () => {
    setIsBusy(true);
    setOffer(await pickBackup());
    setIsBusy(false);
  };
  return (
    <>
      <ActionButton
        mode="outlined"
        label={t("restore.title")}
        isDisabled={isBusy}
        onPress={handleRestore}
      />
      {canUndo && (
        <ActionButton
          icon="undo"
          label={t("merge.undo")}
          onPress={() => askAndUndo(undoOfLastMerge, "merge")}
        />
      )}
      {offer && (
        <RestoreDialog offer={offer} onClose={() => setOffer(undefined)} />
      )}
    </>
  );
};
