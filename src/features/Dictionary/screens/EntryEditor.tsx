import { useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/common/components/ActionButton";
import { EditorScreen } from "@/common/components/EditorScreen";
import { FormField } from "@/common/components/FormField";
import { useEditor, useEditedRecord } from "@/common/hooks/useEditor";
import { useFieldFocus } from "@/common/hooks/useFieldFocus";
import { deleteWithUndo } from "@/common/services/section/actions";
import { absorbSecondTap } from "@/context/TapGuard";
import { countCategories } from "@/core/records/categories";
import { type DictEntry, entryChecks } from "@/core/sections/entry";
import { ValueField } from "@/features/Dictionary/components/ValueField";
import {
  type EntryForm,
  findClash,
} from "@/features/Dictionary/services/clash";
import {
  dictionary,
  rememberedCategory,
  saveEntry,
  storedEntries,
} from "@/features/Dictionary/services/store";
import { createExport } from "@/features/Transfer/services/createExport";
import { sendExport } from "@/features/Transfer/services/sendExport";
import type { ScreenProps } from "@/utils/constants/routes";
import { abridge, cleanAndTrim, firstLine } from "@/utils/functions/text";
import { showToast } from "@/utils/services/feedback";

/** Adds, edits, shares or deletes one entry. */
export const EntryEditor = ({
  route: { params },
}: ScreenProps<"EntryEditor">) => {
  const { t } = useTranslation();
  const opened = useEditedRecord(dictionary, params.id);
  // Only for hints. Following the store would draw the form again as it closes.
  const [records, setRecords] = useState(storedEntries);
  const { form, control, leave, submit, handleSave } = useEditor<EntryForm>(
    {
      key: opened?.key ?? params.typedKey ?? "",
      value: opened?.value ?? "",
      category: opened?.category ?? params.category ?? rememberedCategory(),
    },
    (values) => save(values),
  );
  const save = (
    values: EntryForm,
    onAgreed?: () => void,
  ): Promise<DictEntry | undefined> =>
    saveEntry(values, opened, {
      isCategoryChosen:
        values.category !== form.formState.defaultValues?.category,
      onAgreed,
    });
  const keyField = useFieldFocus();
  const valueField = useFieldFocus();
  const key = useWatch({ control, name: "key" });
  const clash = useMemo(
    () => findClash(records, key, opened),
    [records, key, opened],
  );

  const handleAddAnother = () =>
    submit(async (values) => {
      // The form is emptied before the write, during which the user types on.
      const saved = await save(values, () => {
        form.reset({ key: "", value: "", category: values.category });
        keyField.focus();
        absorbSecondTap();
      });
      if (!saved) return form.reset(values, { keepDefaultValues: true });
      // A change to an existing entry has its own toast, with Undo.
      if (saved.createdAt === saved.updatedAt) {
        showToast({ message: t("dictionary.saved", { key: saved.key }) });
      }
      setRecords(storedEntries);
    });
  const handleShare = () =>
    form.handleSubmit((typed) => {
      if (!opened) return;
      const entry = {
        ...opened,
        key: cleanAndTrim(typed.key),
        value: cleanAndTrim(typed.value),
        category: cleanAndTrim(typed.category),
      };
      void sendExport(
        createExport(dictionary, {
          scope: "entry",
          records: [entry],
          subject: entry.key,
        }),
      );
    })();

  return (
    <EditorScreen
      title={t(opened ? "dictionary.edit" : "dictionary.new")}
      onSave={handleSave}
      onDelete={
        opened &&
        (async () =>
          (await deleteWithUndo(dictionary, opened.id, opened.key)) && leave())
      }
    >
      <FormField
        control={control}
        name="key"
        label={t("field.key")}
        check={entryChecks.key}
        autoFocus={!opened}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={valueField.focus}
        inputRef={keyField.inputRef}
        hint={
          clash &&
          t("dictionary.alreadyThere", {
            value: abridge(firstLine(clash.value), 80),
          })
        }
      />
      <ValueField form={form} tagged={records} field={valueField} />
      <FormField
        control={control}
        name="category"
        label={t("field.category")}
        check={entryChecks.category}
        categories={countCategories(records)}
      />
      {opened ? (
        <ActionButton
          mode="outlined"
          icon="share-variant-outline"
          label={t("dictionary.share")}
          onPress={handleShare}
        />
      ) : (
        <ActionButton
          mode="outlined"
          label={t("dictionary.addAnother")}
          onPress={handleAddAnother}
        />
      )}
    </EditorScreen>
  );
};
