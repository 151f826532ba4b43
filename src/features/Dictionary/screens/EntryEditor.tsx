import { useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/common/components/ActionButton";
import { EditorScreen } from "@/common/components/EditorScreen";
import { FormField } from "@/common/components/FormField";
import { useEditor, useEditedRecord } from "@/common/hooks/useEditor";
import { deleteWithUndo } from "@/common/services/section/actions";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { countCategories } from "@/core/records/categories";
import { parseTags } from "@/core/records/tags";
import { entryChecks } from "@/core/sections/entry";
import {
  dictionary,
  type EntryForm,
  findClash,
  rememberedCategory,
  saveEntry,
  storedEntries,
} from "@/features/Dictionary/services/store";
import {
  createExport,
  sendExport,
} from "@/features/Transfer/services/exportRecords";
import type { ScreenProps } from "@/utils/constants/routes";
import { abridge, cleanAndTrim, firstLine } from "@/utils/functions/text";
import { showToast } from "@/utils/services/feedback";

/** Adds, edits, shares or deletes one entry. */
export const EntryEditor = ({
  route: { params },
}: ScreenProps<"EntryEditor">) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const opened = useEditedRecord(dictionary, params.id);
  // Only for hints. Following the store would draw the form again as it closes.
  const [records, setRecords] = useState(storedEntries);
  const { form, control, leave, saveThen, handleSave } = useEditor<EntryForm>(
    {
      key: opened?.key ?? params.typedKey ?? "",
      value: opened?.value ?? "",
      category: opened?.category ?? params.category ?? rememberedCategory(),
    },
    (values) => saveEntry(values, opened),
  );
  const [key, value] = useWatch({ control, name: ["key", "value"] });
  const clash = useMemo(
    () => findClash(records, key, opened?.id),
    [records, key, opened],
  );

  const handleAddAnother = () =>
    saveThen((saved) => {
      showToast({ message: t("dictionary.saved", { key: saved.key.trim() }) });
      setRecords(storedEntries);
      form.setFocus("key");
      form.reset({ key: "", value: "", category: saved.category });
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
        hint={
          clash &&
          t("dictionary.alreadyThere", {
            value: abridge(firstLine(clash.value), 80),
          })
        }
      />
      <FormField
        multiline
        control={control}
        name="value"
        label={t("field.value")}
        check={entryChecks.value}
        hint={t("dictionary.tagHint")}
      />
      <View style={base.wrap}>
        {parseTags(value).map((tag) => (
          <Text key={tag} style={base.badge}>
            {["#", tag]}
          </Text>
        ))}
      </View>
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
