import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { CalendarToggle } from "@/common/components/CalendarToggle";
import { EditorScreen } from "@/common/components/EditorScreen";
import { FormField } from "@/common/components/FormField";
import { WhenField } from "@/common/components/WhenField";
import { AS_TYPED, useEditor, useEditedRecord } from "@/common/hooks/useEditor";
import { deleteRecord } from "@/common/services/section/actions";
import { memoryChecks } from "@/core/sections/memory";
import {
  memories,
  type MemoryForm,
  saveMemory,
} from "@/features/Memories/services/store";
import type { ScreenProps } from "@/utils/constants/routes";
import { localDay } from "@/utils/functions/dates";

/** Adds, edits or deletes one memory. */
export const MemoryEditor = ({
  route: { params },
}: ScreenProps<"MemoryEditor">) => {
  const { t } = useTranslation();
  const opened = useEditedRecord(memories, params.id);
  const { form, control, leave, handleSave } = useEditor<MemoryForm>(
    {
      date: opened?.date ?? localDay(new Date()),
      text: opened?.text ?? "",
      isInCalendar: !!opened?.calendarEventId,
    },
    (values) => saveMemory(values, opened),
  );
  const isInCalendar = useWatch({ control, name: "isInCalendar" });
  return (
    <EditorScreen
      title={t(opened ? "memories.edit" : "memories.new")}
      onSave={handleSave}
      onDelete={
        opened &&
        (async () =>
          (await deleteRecord(memories, opened.id, opened.text)) && leave())
      }
    >
      <WhenField
        control={control}
        name="date"
        mode="date"
        onPick={(day) => form.setValue("date", day, AS_TYPED)}
      />
      <FormField
        multiline
        control={control}
        name="text"
        label={t("field.text")}
        check={memoryChecks.text}
      />
      <CalendarToggle
        isOn={isInCalendar}
        onChange={(isOn) => form.setValue("isInCalendar", isOn, AS_TYPED)}
      />
    </EditorScreen>
  );
};
