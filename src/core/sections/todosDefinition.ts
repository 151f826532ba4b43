import { FIELD_END, fold } from "@/core/search/fold";
import { createDateReader } from "@/core/sections/dateCells";
import {
  isTodo,
  REMINDER_OFFSETS,
  type ReminderOffset,
  type Todo,
  todoChecks,
  todoSchema,
  withDerivedFields,
} from "@/core/sections/todo";
import type { SectionDefinition } from "@/core/sections/types";
import {
  atLocalTime,
  compareInstants,
  localDayAndTime,
} from "@/utils/functions/dates";
import { abridge, compareCodeUnits } from "@/utils/functions/text";

const DONE = /^(done|true|yes|y|x|1|completed|hecho|hecha|si|verdadero|✓|✔)$/;
const OPEN = /^(open|false|no|n|0|pendiente|falso)$/;

const readOffset = (cell: string): string | undefined => {
  if (cell === "" || fold(cell) === "none") return fold(cell);
  // A spreadsheet may have written 10 as "10.00" or "10,0".
  const minutes = /^(\d+)(?:[.,]0+)?(?: ?min)?$/.exec(cell)?.[1];
  return REMINDER_OFFSETS.find(
    (offset) => offset === Number(minutes),
  )?.toString();
};

const readStatus = (cell: string): string | undefined => {
  if (cell === "") return cell;
  if (DONE.test(fold(cell))) return "done";
  return OPEN.test(fold(cell)) ? "open" : undefined;
};

const toInstant = (local: string) =>
  atLocalTime(local.slice(0, 10), local.slice(11)).toISOString();

export const todosDefinition: SectionDefinition<Todo> = {
  name: "todos",
  schema: todoSchema,
  isRecord: isTodo,
  compare: (a, b) =>
    Number(a.status === "done") - Number(b.status === "done") ||
    compareInstants(a.due, b.due) ||
    compareCodeUnits(a.id, b.id),
  searchText: ({ due, title, notes }) =>
    localDayAndTime(due) + FIELD_END + title + FIELD_END + notes,
  fileKinds: ["text"],
  columns: [
    {
      name: "due",
      field: "due",
      aliases: ["due date", "date", "when", "deadline", "fecha", "vence"],
      isText: false,
      isRequired: true,
    },
    {
      name: "title",
      field: "title",
      aliases: ["task", "todo", "to-do", "text", "titulo", "tarea"],
      isText: true,
      isTelling: true,
      isRequired: true,
    },
    {
      name: "offset",
      field: "reminder",
      aliases: ["reminder", "recordatorio"],
      preset: "none",
      isText: false,
      isRequired: false,
    },
    {
      name: "done",
      field: "done",
      aliases: ["status", "completed", "hecho", "estado"],
      preset: "open",
      isText: false,
      isRequired: false,
    },
    {
      name: "notes",
      field: "notes",
      aliases: ["note", "description", "details", "notas"],
      isText: true,
      isTelling: true,
      isRequired: false,
    },
  ],
  nameColumn: 1,
  // Of two to-dos with one time and title, each finds its own line first.
  sameRecord: {
    certain: [
      [0, 1, 2, 3, 4],
      [0, 1, 4],
      [0, 1],
    ],
  },
  zoned: { column: 0, instantOf: ({ due }) => due },
  toCells: ({ due, title, reminderOffsetMin, status, notes }) => [
    localDayAndTime(due),
    title,
    String(reminderOffsetMin ?? "none"),
    status,
    notes,
  ],
  createCheck: (lines) => {
    const readDate = createDateReader(lines.map(({ cells }) => cells[0] ?? ""));
    return (cells) => {
      const [due = "", title = "", offsetCell = "", statusCell = ""] = cells;
      const date = readDate(due);
      if ("code" in date) return date;
      if (!date.time) return { code: "noTime", text: due };
      const instant = date.zone
        ? new Date(`${date.day}T${date.time}:00${date.zone}`)
        : atLocalTime(date.day, date.time);
      if (Number.isNaN(instant.getTime()))
        return { code: "badTime", text: due };
      const offset = readOffset(offsetCell);
      if (offset === undefined) {
        return { code: "badOffset", text: abridge(offsetCell, 40) };
      }
      const status = readStatus(statusCell);
      if (status === undefined) {
        return { code: "badStatus", text: abridge(statusCell, 40) };
      }
      // Through the clock and back, since a clock change skips some times.
      cells.splice(
        0,
        4,
        localDayAndTime(instant.toISOString()),
        title,
        offset,
        status,
      );
      return todoChecks.title(title) ?? todoChecks.notes(cells[4] ?? "");
    };
  },
  toFields: ([due = "", title = "", offset, status, notes = ""], target) =>
    withDerivedFields(target, {
      title,
      notes,
      // A stored time says which of two equal hours it is when clocks go back.
      due:
        target.current && localDayAndTime(target.current.due) === due
          ? target.current.due
          : toInstant(due),
      reminderOffsetMin:
        offset === "none" ? null : (Number(offset) as ReminderOffset),
      status: status === "done" ? "done" : "open",
    }),
};
