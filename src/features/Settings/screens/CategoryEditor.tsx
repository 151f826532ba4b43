import { useTranslation } from "react-i18next";
import { EditorScreen } from "@/common/components/EditorScreen";
import { FormField } from "@/common/components/FormField";
import { Pills } from "@/common/components/Pills";
import { useEditor } from "@/common/hooks/useEditor";
import { moveToCategory } from "@/common/services/section/categories";
import {
  type Categorised,
  createCategorySpeller,
} from "@/core/records/categories";
import { SECTIONS } from "@/features/Backup/services/sections";
import { dictionary } from "@/features/Dictionary/services/store";
import { notes } from "@/features/Notes/services/store";
import { useSectionChoice } from "@/features/Settings/hooks/useSectionChoice";
import type { ScreenProps } from "@/utils/constants/routes";
import { cleanAndTrim } from "@/utils/functions/text";
import { ask } from "@/utils/services/feedback";

type CategoryForm = { source: string; target: string };

/** Renames a category, or merges it into another. */
export const CategoryEditor = ({
  route: {
    params: { mode },
  },
}: ScreenProps<"CategoryEditor">) => {
  const { t } = useTranslation();
  const { name, categories, pills } = useSectionChoice();
  const spell = createCategorySpeller(categories);
  const exists = (text: string) =>
    categories.some((one) => one.name === spell(text));

  const { form, control, handleSave } = useEditor<CategoryForm>(
    { source: "", target: "" },
    async (values) => {
      const source = spell(cleanAndTrim(values.source));
      const target = cleanAndTrim(values.target);
      if (mode === "rename" && exists(target) && spell(target) !== source) {
        const title = t("categories.mergeQuestion", {
          source,
          target: spell(target),
        });
        if (!(await ask({ title, confirmLabel: t("categories.mergeConfirm") })))
          return false;
      }
      const isChosen = ({ category }: Categorised) => category === source;
      return name === "notes"
        ? moveToCategory(notes, isChosen, target)
        : moveToCategory(dictionary, isChosen, target);
    },
  );
  const checkExisting = (text: string) =>
    exists(text) ? undefined : t("categories.unknown");
  const checkTarget = (text: string) => {
    const source = spell(cleanAndTrim(form.getValues("source")));
    if (mode === "merge") {
      return text === "" || spell(text) === source
        ? t("categories.pickTarget")
        : checkExisting(text);
    }
    if (text === "") return t("categories.typeName");
    return text === source
      ? t("categories.same")
      : SECTIONS[name].definition.checkCategory?.(text);
  };
  return (
    <EditorScreen
      title={t(`categories.${mode}`)}
      saveLabel={t(`categories.${mode}Confirm`)}
      onSave={handleSave}
    >
      <Pills {...pills} />
      <FormField
        control={control}
        name="source"
        label={t("field.category")}
        check={checkExisting}
        categories={categories}
        hint={categories.length === 0 ? t("categories.none") : undefined}
      />
      <FormField
        control={control}
        name="target"
        label={t(mode === "merge" ? "categories.into" : "categories.newName")}
        check={checkTarget}
        categories={mode === "merge" ? categories : undefined}
      />
    </EditorScreen>
  );
};
