import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { ActionButton } from "@/common/components/ActionButton";
import { CategoryChips } from "@/common/components/CategoryChips";
import { DialogCard } from "@/common/components/DialogBox";
import { Overlay } from "@/common/components/Overlay";
import { Pills } from "@/common/components/Pills";
import { deleteCategory } from "@/common/services/section/categories";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { dictionary } from "@/features/Dictionary/services/store";
import { notes } from "@/features/Notes/services/store";
import { useSectionChoice } from "@/features/Settings/hooks/useSectionChoice";

type DeleteCategoryProps = { onClose: () => void };

const CategoryPicker = ({ onClose }: DeleteCategoryProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const { name, categories, pills } = useSectionChoice();
  const [picked, setPicked] = useState<string>();
  const category = categories.find((one) => one.name === picked);
  const handleContinue = () => {
    if (!category) return;
    onClose();
    void (name === "notes"
      ? deleteCategory(notes, category)
      : deleteCategory(dictionary, category));
  };
  return (
    <DialogCard
      title={t("categories.delete")}
      actions={
        <>
          <ActionButton label={t("action.cancel")} onPress={onClose} />
          <ActionButton
            mode="contained"
            label={t("action.continue")}
            isDisabled={!category}
            onPress={handleContinue}
          />
        </>
      }
    >
      <Pills {...pills} />
      <Text style={base.muted}>
        {t(categories.length > 0 ? "categories.unknown" : "categories.none")}
      </Text>
      {categories.length > 0 && (
        <CategoryChips
          categories={categories}
          chosen={picked}
          onChoose={setPicked}
        />
      )}
    </DialogCard>
  );
};

/** Asks which category to delete. */
export const DeleteCategory = ({ onClose }: DeleteCategoryProps) => {
  const { t } = useTranslation();
  return (
    <Overlay title={t("categories.delete")} onClose={onClose}>
      <CategoryPicker onClose={onClose} />
    </Overlay>
  );
};
