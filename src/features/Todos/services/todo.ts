import { MAX_LENGTH } from "@/utils/constants/limits";
import { isStoredRecord } from "@/utils/functions/records/record";
import type {
  Fields,
  RecordRules,
  StoredRecord,
} from "@/utils/functions/records/types";
import { localDay, localDayAndTime } from "@/utils/functions/dates";
import { FIELD_END } from "@/utils/functions/search/fold";
import { checkLength, compareCodeUnits } from "@/utils/functions/text";
import type { Target } from "@/utils/functions/textFile/types";

export const REMINDER_OFFSETS = [0, 10, 30, 60, 120] as const;
export type ReminderOffset = (typeof REMINDER_OFFSETS)[number] | null;

export type Todo = StoredRecord & {
  title: string;
  notes: string;
  due: string;
  reminderOffsetMin: ReminderOffset;
  notificationId: string | null;
  calendarEventId: string | null;
  status: "open" | "done";
  doneAt: string | null;
};

/** Each field's limits, for the editor, imports and backups alike. */
export const todoChecks = {
  title: (text: string) =>
    checkLength("title", text, MAX_LENGTH.todoTitle, true),
  notes: (text: string) => checkLength("notes", text, MAX_LENGTH.todoNotes),
};

export const todoRules: RecordRules<Todo> = {
  name: "todos",
  isRecord: (value): value is Todo =>
    isStoredRecord(value) &&
    typeof value.title === "string" &&
    typeof value.notes === "string" &&
    typeof value.due === "string" &&
    (value.status === "open" || value.status === "done"),
  compare: (a, b) =>
    Number(a.status === "done") - Number(b.status === "done") ||
    compareCodeUnits(a.due, b.due) ||
    compareCodeUnits(a.id, b.id),
  searchText: ({ due, title, notes }) =>
    localDayAndTime(due) + FIELD_END + title + FIELD_END + notes,
};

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
  const instant = now.toISOString();
  const today = localDay(now);
  let last: TodoGroup | undefined;
  const groupOf = ({ status, due }: Todo): TodoGroup => {
    if (status === "done") return "done";
    if (due < instant) return "overdue";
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
