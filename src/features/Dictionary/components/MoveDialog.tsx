import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/common/components/ActionButton";
import { CategoryField } from "@/common/components/CategoryField";
import { DialogCard } from "@/common/components/DialogBox";
import { Overlay } from "@/common/components/Overlay";
import { isAmong } from "@/common/services/section/actions";
import { moveToCategory } from "@/common/services/section/categories";
import { countCategories } from "@/core/records/categories";
import { type DictEntry, entryChecks } from "@/core/sections/entry";
import { dictionary } from "@/features/Dictionary/services/store";
import { cleanAndTrim } from "@/utils/functions/text";
import { describeProblem } from "@/utils/translates/i18n";

type MoveDialogProps = {
  entries: readonly DictEntry[];
  onClose: () => void;
  onMoved?: () => void;
};

const MoveForm = ({
  title,
  entries,
  onClose,
  onMoved,
}: MoveDialogProps & { title: string }) => {
  const { t } = useTranslation();
  const { records } = dictionary.useStore();
  const [typed, setTyped] = useState("");
  const target = cleanAndTrim(typed);
  const problem = entryChecks.category(target);
  const handleMove = async () => {
    onClose();
    if (await moveToCategory(dictionary, isAmong(entries), target)) onMoved?.();
  };
  return (
    <DialogCard
      title={title}
      actions={
        <>
          <ActionButton label={t("action.cancel")} onPress={onClose} />
          <ActionButton
            mode="contained"
            label={t("action.move")}
            isDisabled={!target || !!problem}
            onPress={handleMove}
          />
        </>
      }
    >
      <CategoryField
        label={t("field.category")}
        categories={countCategories(records)}
        value={typed}
        onChangeText={setTyped}
        error={problem && describeProblem(problem)}
      />
    </DialogCard>
  );
};

/** Asks for a category, and moves the entries to it. */
export const MoveDialog = (props: MoveDialogProps) => {
  const { t } = useTranslation();
  const title = t("dictionary.moveQuestion", { count: props.entries.length });
  return (
    <Overlay title={title} onClose={props.onClose}>
      <MoveForm title={title} {...props} />
    </Overlay>
  );
};
