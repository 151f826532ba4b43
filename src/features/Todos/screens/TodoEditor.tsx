import { useEffect, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { CalendarToggle } from "@/common/components/CalendarToggle";
import { EditorScreen } from "@/common/components/EditorScreen";
import { FormField } from "@/common/components/FormField";
import { Pills } from "@/common/components/Pills";
import { ReminderWarning } from "@/common/components/ReminderWarning";
import { WhenField } from "@/common/components/WhenField";
import { AS_TYPED, useEditor, useEditedRecord } from "@/common/hooks/useEditor";
import { deleteRecord } from "@/common/services/section/actions";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { REMINDER_OFFSETS, todoChecks } from "@/core/sections/todo";
import {
  saveTodo,
  type TodoForm,
  todos,
} from "@/features/Todos/services/store";
import type { ScreenProps } from "@/utils/constants/routes";
import { localDay, localTime } from "@/utils/functions/dates";
import { useClock } from "@/utils/services/clock";

const HOUR_MS = 3_600_000;

/** Adds, edits or deletes one to-do, with its reminder. */
export const TodoEditor = ({
  route: { params },
}: ScreenProps<"TodoEditor">) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const opened = useEditedRecord(todos, params.id);
  const [due] = useState(() => new Date(opened?.due ?? Date.now() + HOUR_MS));
  const { form, control, leave, handleSave } = useEditor<TodoForm>(
    {
      title: opened?.title ?? "",
      notes: opened?.notes ?? "",
      date: localDay(due),
      time: localTime(due),
      reminderOffsetMin: opened?.reminderOffsetMin ?? null,
      isInCalendar: !!opened?.calendarEventId,
    },
    (values) => saveTodo(values, opened),
  );
  // In a new zone, a time that the user has not touched stays the same instant.
  useEffect(
    () =>
      useClock.subscribe((now, before) => {
        const isTyped = (["date", "time"] as const).some(
          (name) => form.getFieldState(name).isDirty,
        );
        if (now.zone === before.zone || isTyped) return;
        form.resetField("date", { defaultValue: localDay(due) });
        form.resetField("time", { defaultValue: localTime(due) });
      }),
    [form, due],
  );
  const [offset, isInCalendar] = useWatch({
    control,
    name: ["reminderOffsetMin", "isInCalendar"],
  });
  const options = [null, ...REMINDER_OFFSETS].map((value) => ({
    value,
    label: value
      ? t("reminders.before", { minutes: value })
      : t(value === 0 ? "reminders.onTime" : "reminders.none"),
  }));
  return (
    <EditorScreen
      title={t(opened ? "todos.edit" : "todos.new")}
      onSave={handleSave}
      onDelete={
        opened &&
        (async () =>
          (await deleteRecord(todos, opened.id, opened.title)) && leave())
      }
    >
      <FormField
        control={control}
        name="title"
        label={t("field.title")}
        check={todoChecks.title}
      />
      {(["date", "time"] as const).map((name) => (
        <WhenField
          key={name}
          control={control}
          name={name}
          mode={name}
          onPick={(text) => form.setValue(name, text, AS_TYPED)}
        />
      ))}
      <Text style={base.text}>{t("field.reminder")}</Text>
      <Pills
        label={t("field.reminder")}
        options={options}
        chosen={offset}
        onChoose={(value) =>
          form.setValue("reminderOffsetMin", value, AS_TYPED)
        }
      />
      {offset !== null && <ReminderWarning />}
      <FormField
        multiline
        control={control}
        name="notes"
        label={t("field.notes")}
        check={todoChecks.notes}
      />
      <CalendarToggle
        isOn={isInCalendar}
        onChange={(isOn) => form.setValue("isInCalendar", isOn, AS_TYPED)}
      />
    </EditorScreen>
  );
};
