import * as z from "zod/mini";
import { isStoredRecord } from "@/core/records/record";
import type { Fields } from "@/core/records/types";
import {
  anyLength,
  checkedText,
  instant,
  orNull,
  outsideId,
  recordId,
  recordTimes,
  requiredText,
} from "@/core/sections/schemaParts";
import type { Target } from "@/core/sections/types";
import { compareInstants, localDay } from "@/utils/functions/dates";
import { checkLength } from "@/utils/functions/text";

export const REMINDER_OFFSETS = [0, 10, 30, 60, 120] as const;
export type ReminderOffset = (typeof REMINDER_OFFSETS)[number] | null;

/** Each field's limits, for the editor, imports and backups alike. */
export const todoChecks = {
  title: (text: string) => checkLength("title", text, 500, true),
  notes: anyLength,
};

export const todoSchema = z.object({
  id: recordId,
  title: requiredText(todoChecks.title),
  notes: checkedText(todoChecks.notes),
  due: instant,
  reminderOffsetMin: orNull(z.literal(REMINDER_OFFSETS)),
  notificationId: outsideId,
  calendarEventId: outsideId,
  status: z.enum(["open", "done"]),
  doneAt: orNull(instant),
  ...recordTimes,
});

export type Todo = z.output<typeof todoSchema>;

export const isTodo = (value: unknown): value is Todo =>
  isStoredRecord(value) &&
  typeof value.title === "string" &&
  typeof value.notes === "string" &&
  typeof value.due === "string" &&
  (value.status === "open" || value.status === "done");

type Reminded = Pick<Todo, "id" | "due" | "reminderOffsetMin" | "status">;

/** When an open to-do's reminder fires, and its notification's id. */
export const reminderOf = ({
  id,
  due,
  reminderOffsetMin,
  status,
}: Reminded) => {
  if (reminderOffsetMin === null || status === "done") return undefined;
  const at = Date.parse(due) - reminderOffsetMin * 60_000;
  return { id: `todo:${at}:${id}`, at };
};

/** Adds the fields that follow from those the user gives. */
export const withDerivedFields = (
  { id, stamp, current }: Target<Todo>,
  given: Pick<Todo, "title" | "notes" | "due" | "reminderOffsetMin" | "status">,
): Fields<Todo> => {
  const reminder = reminderOf({ id, ...given });
  return {
    ...given,
    notificationId:
      reminder && reminder.at > Date.parse(stamp) ? reminder.id : null,
    calendarEventId: current?.calendarEventId ?? null,
    doneAt: given.status === "done" ? (current?.doneAt ?? stamp) : null,
  };
};

export const todoIdOf = (notificationId: string): string | undefined =>
  /^todo:-?\d+:(.*)$/.exec(notificationId)?.[1];

export type TodoGroup = "overdue" | "today" | "upcoming" | "done";

/** Sorted to-dos with each group's name before its first. */
export const withHeadings = (
  todos: readonly Todo[],
  now: Date,
): (Todo | TodoGroup)[] => {
  const present = now.toISOString();
  const today = localDay(now);
  let last: TodoGroup | undefined;
  const groupOf = ({ status, due }: Todo): TodoGroup => {
    if (status === "done") return "done";
    if (compareInstants(due, present) < 0) return "overdue";
    const isToday = last !== "upcoming" && localDay(new Date(due)) === today;
    return isToday ? "today" : "upcoming";
  };
  const rows: (Todo | TodoGroup)[] = [];
  todos.forEach((todo) => {
    const group = groupOf(todo);
    if (group !== last) rows.push((last = group));
    rows.push(todo);
  });
  return rows;
};
