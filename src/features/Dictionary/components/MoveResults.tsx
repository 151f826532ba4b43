import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, IconAction } from "@/common/components/ActionButton";
import { CategoryField } from "@/common/components/CategoryField";
import { DialogBox } from "@/common/components/DialogBox";
import { moveToCategory } from "@/common/services/section/categories";
import type { CategoryCount } from "@/core/records/categories";
import { type DictEntry, entryChecks } from "@/core/sections/entry";
import { dictionary } from "@/features/Dictionary/services/store";
import { cleanAndTrim } from "@/utils/functions/text";
import { describeProblem } from "@/utils/translates/i18n";

type MoveResultsProps = {
  entries: readonly DictEntry[];
  categories: readonly CategoryCount[];
};

/** Splits a category by moving the search results to another. */
export const MoveResults = ({ entries, categories }: MoveResultsProps) => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string>();
  const target = cleanAndTrim(typed ?? "");
  const problem = entryChecks.category(target);
  const handleClose = () => setTyped(undefined);
  const handleMove = () => {
    const ids = new Set(entries.map(({ id }) => id));
    handleClose();
    void moveToCategory(dictionary, ({ id }) => ids.has(id), target);
  };
  return (
    <>
      <IconAction
        label={t("dictionary.move")}
        icon="folder-move-outline"
        onPress={() => setTyped("")}
      />
      {typed !== undefined && (
        <DialogBox
          title={t("dictionary.moveQuestion", { count: entries.length })}
          onClose={handleClose}
          actions={
            <>
              <ActionButton label={t("action.cancel")} onPress={handleClose} />
              <ActionButton
                mode="contained"
                label={t("dictionary.moveConfirm")}
                isDisabled={!target || !!problem}
                onPress={handleMove}
              />
            </>
          }
        >
          <CategoryField
            label={t("field.category")}
            categories={categories}
            value={typed}
            onChangeText={setTyped}
            error={problem && describeProblem(problem)}
          />
        </DialogBox>
      )}
    </>
  );
};
