import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActivityIndicator, Text } from "react-native-paper";
import { ActionButton } from "@/common/components/ActionButton";
import { DialogBox } from "@/common/components/DialogBox";
import { Field } from "@/common/components/Field";
import { Pills } from "@/common/components/Pills";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { ReplacedList } from "@/features/Backup/components/ReplacedList";
import { mergeBackup } from "@/features/Backup/services/merge";
import {
  replaceWithBackup,
  type RestoreOffer,
} from "@/features/Backup/services/restore";
import { SECTIONS } from "@/features/Backup/services/sections";
import { localDayAndTime } from "@/utils/functions/dates";

type RestoreDialogProps = { offer: RestoreOffer; onClose: () => void };

const WORD = "REPLACE";

type WordFieldProps = { onMatch: (isMatch: boolean) => void };

/** Holds its own text: state from outside the dialog's portal would move the cursor. */
const WordField = ({ onMatch }: WordFieldProps) => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  useEffect(() => onMatch(typed.trim() === WORD), [typed, onMatch]);
  return (
    <Field
      autoFocus
      label={t("restore.typeWord", { word: WORD })}
      autoCapitalize="characters"
      autoCorrect={false}
      value={typed}
      onChangeText={setTyped}
    />
  );
};

/** Shows what a backup holds, and merges it or replaces everything with it. */
export const RestoreDialog = ({
  offer: { backup, merge },
  onClose,
}: RestoreDialogProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const [mode, setMode] = useState<"merge" | "replace">("merge");
  const [isWordTyped, setIsWordTyped] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const isMerge = mode === "merge";
  const handleClose = () => !isBusy && onClose();
  const handleConfirm = async () => {
    setIsBusy(true);
    if (await (isMerge ? mergeBackup : replaceWithBackup)(backup)) onClose();
    else setIsBusy(false);
  };
  return (
    <DialogBox
      title={t("restore.madeAt", { when: localDayAndTime(backup.exportedAt) })}
      onClose={handleClose}
      actions={
        <>
          <ActionButton
            label={t("action.cancel")}
            isDisabled={isBusy}
            onPress={handleClose}
          />
          <ActionButton
            mode="contained"
            label={t("action.confirm")}
            isDisabled={isBusy || (!isMerge && !isWordTyped)}
            onPress={handleConfirm}
          />
        </>
      }
    >
      <View>
        {Object.values(SECTIONS).map(({ definition: { name } }) => (
          <Text key={name} style={base.text}>
            {t("restore.sectionCount", {
              section: t(`${name}.title`),
              total: backup[name].length,
            })}
          </Text>
        ))}
      </View>
      <Pills
        label={t("restore.mode")}
        options={(["merge", "replace"] as const).map((value) => ({
          value,
          label: t(`restore.${value}`),
        }))}
        chosen={mode}
        onChoose={setMode}
      />
      <Text style={isMerge ? base.muted : base.error}>
        {isMerge
          ? t("restore.mergeDetail", {
              added: merge.added,
              replaced: merge.replaced.length,
            })
          : t("restore.replaceDetail")}
      </Text>
      {isMerge ? (
        <ReplacedList replaced={merge.replaced} />
      ) : (
        <WordField onMatch={setIsWordTyped} />
      )}
      {isBusy && <ActivityIndicator aria-label={t("import.saving")} />}
    </DialogBox>
  );
};
