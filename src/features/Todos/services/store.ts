import { findRecord, saveRecord } from "@/common/services/section/actions";
import { eventIdFor } from "@/common/services/section/calendarTraces";
import { createSection } from "@/common/services/section/createSection";
import { editedRecord } from "@/core/records/record";
import {
  type ReminderOffset,
  reminderOf,
  type Todo,
  withDerivedFields,
} from "@/core/sections/todo";
import { todosDefinition } from "@/core/sections/todosDefinition";
import { atLocalTime, localDayAndTime } from "@/utils/functions/dates";
import { cleanAndTrim } from "@/utils/functions/text";
import type { CalendarEvent } from "@/utils/services/calendar/types";
import { reportFailure, showToast } from "@/utils/services/feedback";
import type { Reminder } from "@/utils/services/notifier/reminders";
import { t } from "@/utils/translates/i18n";

export type TodoForm = {
  title: string;
  notes: string;
  date: string;
  time: string;
  reminderOffsetMin: ReminderOffset;
  isInCalendar: boolean;
};

export const todos = createSection(todosDefinition);

export const saveTodo = async (form: TodoForm, opened: Todo | undefined) => {
  const typedDue = atLocalTime(
    form.date.trim(),
    form.time.trim(),
  ).toISOString();
  const todo = await saveRecord(todos, opened, (target) => {
    const { due = typedDue, status = "open" } = target.current ?? {};
    const fields = withDerivedFields(target, {
      title: cleanAndTrim(form.title),
      notes: cleanAndTrim(form.notes),
      // When clocks go back, the typed hour alone does not say which it is.
      due: localDayAndTime(due) === localDayAndTime(typedDue) ? due : typedDue,
      reminderOffsetMin: form.reminderOffsetMin,
      status,
    });
    const calendarEventId = eventIdFor(form.isInCalendar, target.current);
    return { fields: { ...fields, calendarEventId } };
  });
  if (!todo) return undefined;
  if (reminderOf(todo) && todo.notificationId === null) {
    showToast({ message: t("reminders.passed") });
  }
  return todo;
};

export const todoEvent = ({ title, notes, due }: Todo): CalendarEvent => ({
  title,
  notes,
  when: { instant: due },
});

export const setStatus = (id: string, status: Todo["status"]) =>
  reportFailure(
    todos.change((records, stamp) => {
      const current = findRecord(records, id);
      if (!current) return {};
      const fields = withDerivedFields(
        { id, stamp, current },
        { ...current, status },
      );
      return { updated: [editedRecord(current, fields, stamp)] };
    }),
  );

/** The reminders that the to-dos call for, past ones included. */
export const todoReminders = (records: readonly Todo[]): Reminder[] =>
  records.flatMap((todo) => {
    const reminder = reminderOf(todo);
    if (!reminder) return [];
    return {
      id: reminder.id,
      at: reminder.at,
      title: todo.title,
      // Of thousands, only the few that are scheduled need their text.
      get body() {
        return t("reminders.dueAt", { due: localDayAndTime(todo.due) });
      },
    };
  });
