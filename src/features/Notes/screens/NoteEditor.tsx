import { useTranslation } from "react-i18next";
import { ActionButton } from "@/common/components/ActionButton";
import { EditorScreen } from "@/common/components/EditorScreen";
import { FormField } from "@/common/components/FormField";
import { useEditor, useEditedRecord } from "@/common/hooks/useEditor";
import { deleteWithUndo } from "@/common/services/section/actions";
import { countCategories } from "@/core/records/categories";
import { noteChecks } from "@/core/sections/note";
import {
  type NoteForm,
  notes,
  saveNote,
  shareNote,
} from "@/features/Notes/services/store";
import { DEFAULT_CATEGORY } from "@/utils/constants/limits";
import type { ScreenProps } from "@/utils/constants/routes";
import { cleanText } from "@/utils/functions/text";

/** Adds, edits, shares or deletes one note. */
export const NoteEditor = ({
  route: { params },
}: ScreenProps<"NoteEditor">) => {
  const { t } = useTranslation();
  const opened = useEditedRecord(notes, params.id);
  const { records } = notes.useStore();
  const { form, control, leave, handleSave } = useEditor<NoteForm>(
    {
      category: opened?.category ?? params.category ?? DEFAULT_CATEGORY,
      title: opened?.title ?? "",
      body: opened?.body ?? "",
    },
    (values) => saveNote(values, opened),
  );
  const checkBody = (text: string) =>
    noteChecks.body(text) ??
    ((text + form.getValues("title")).trim()
      ? undefined
      : t("notes.needsText"));
  return (
    <EditorScreen
      title={t(opened ? "notes.edit" : "notes.new")}
      onSave={handleSave}
      onDelete={
        opened &&
        (async () =>
          (await deleteWithUndo(
            notes,
            opened.id,
            opened.title || opened.body,
          )) && leave())
      }
    >
      <FormField
        control={control}
        name="category"
        label={t("field.category")}
        check={noteChecks.category}
        categories={countCategories(records)}
      />
      <FormField
        control={control}
        name="title"
        label={t("field.title")}
        check={noteChecks.title}
        autoFocus={!opened}
      />
      <FormField
        multiline
        numberOfLines={14}
        control={control}
        name="body"
        label={t("field.body")}
        check={checkBody}
        clean={cleanText}
      />
      {opened && (
        <ActionButton
          mode="outlined"
          icon="share-variant-outline"
          label={t("notes.share")}
          onPress={() =>
            form.handleSubmit((typed) => shareNote(typed, opened))()
          }
        />
      )}
    </EditorScreen>
  );
};
