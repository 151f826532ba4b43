import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/common/components/ActionButton";
import { RestoreDialog } from "@/features/Backup/components/RestoreDialog";
import {
  pickBackup,
  type RestoreOffer,
} from "@/features/Backup/services/restore";

/** Restore, with its dialog. */
export const RestoreActions = () => {
  const { t } = useTranslation();
  const [offer, setOffer] = useState<RestoreOffer>();
  const [isBusy, setIsBusy] = useState(false);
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
      {offer && (
        <RestoreDialog offer={offer} onClose={() => setOffer(undefined)} />
      )}
    </>
  );
};
