import * as z from "zod/mini";
import {
  type DictEntry,
  entryChecks,
} from "@/features/Dictionary/services/entry";
import { type Memory, memoryChecks } from "@/features/Memories/services/memory";
import { type Note, noteChecks } from "@/features/Notes/services/note";
import {
  REMINDER_OFFSETS,
  type Todo,
  todoChecks,
} from "@/features/Todos/services/todo";
import { type Problem, Refusal } from "@/utils/functions/problem";
import type { StoredRecord } from "@/utils/functions/records/types";
import { cleanAndTrim, cleanText } from "@/utils/functions/text";
import { each, mapEach, stage, type Work } from "@/utils/functions/work";

export type AllRecords = {
  dictionary: readonly DictEntry[];
  memories: readonly Memory[];
  todos: readonly Todo[];
  notes: readonly Note[];
};

export type Backup = AllRecords & { exportedAt: string };

const HEADER = { format: "pk-backup", version: 1 } as const;
const SECTIONS = ["dictionary", "memories", "todos", "notes"] as const;

/** The backup's JSON, with one record a line. */
export function* writeBackup(backup: Backup): Work<string> {
  const { exportedAt } = backup;
  const pieces = [JSON.stringify({ ...HEADER, exportedAt }).slice(0, -1)];
  for (const name of SECTIONS) {
    const records: readonly StoredRecord[] = backup[name];
    pieces.push(`,\n"${name}":[\n`);
    yield* each(records, (record, at) => {
      if (at > 0) pieces.push(",\n");
      pieces.push(JSON.stringify(record));
    });
    pieces.push("\n]");
  }
  // Joined once, since each copy of a large backup holds the screen.
  return pieces.concat("}\n").join("");
}

const text = (
  check: (text: string) => Problem | undefined,
  clean = cleanAndTrim,
) =>
  z.string().check(
    z.overwrite(clean),
    z.refine((value) => !check(value)),
  );

// Times are compared as text, so they all take the form that the app writes.
const APP_INSTANT_LENGTH = "2000-01-01T00:00:00.000Z".length;
const instant = z.iso
  .datetime({ offset: true, abort: true })
  .check(
    z.overwrite((value) =>
      value.length === APP_INSTANT_LENGTH
        ? value
        : (new Date(value).toJSON() ?? value),
    ),
  );
const id = z.string().check(z.minLength(1), z.maxLength(200));
const outsideId = z.nullable(z.string().check(z.maxLength(500)));
const tags = z.array(z.string().check(z.overwrite(cleanText)));
const times = { createdAt: instant, updatedAt: instant };
const category = (check: (text: string) => Problem | undefined) =>
  text(check).check(z.minLength(1));

const entry: z.ZodMiniType<DictEntry> = z.object({
  id,
  key: text(entryChecks.key),
  value: text(entryChecks.value),
  category: category(entryChecks.category),
  tags,
  ...times,
});

const memory: z.ZodMiniType<Memory> = z.object({
  id,
  date: text(memoryChecks.date),
  text: text(memoryChecks.text),
  tags,
  calendarEventId: outsideId,
  ...times,
});

const todo: z.ZodMiniType<Todo> = z.object({
  id,
  title: text(todoChecks.title),
  notes: text(todoChecks.notes),
  due: instant,
  reminderOffsetMin: z.nullable(z.literal(REMINDER_OFFSETS)),
  notificationId: outsideId,
  calendarEventId: outsideId,
  status: z.enum(["open", "done"]),
  doneAt: z.nullable(instant),
  ...times,
});

const note: z.ZodMiniType<Note> = z.object({
  id,
  category: category(noteChecks.category),
  title: text(noteChecks.title),
  body: text(noteChecks.body, cleanText),
  ...times,
  refiledAt: z.optional(instant),
});

const list = z.custom<unknown[]>(Array.isArray);
const envelope = z.object({
  format: z.literal(HEADER.format),
  version: z.literal(HEADER.version),
  exportedAt: instant,
  dictionary: list,
  memories: list,
  todos: list,
  notes: list,
});

function* readRecords<Item extends StoredRecord>(
  values: unknown[],
  schema: z.ZodMiniType<Item>,
  keyOf: (record: Item) => string = (record) => record.id,
): Work<Item[]> {
  const ids = new Set<string>();
  const keys = new Set<string>();
  return yield* mapEach(values, (value, index) => {
    const record = schema.parse(value);
    const distinct = Math.min(
      ids.add(record.id).size,
      keys.add(keyOf(record)).size,
    );
    if (distinct <= index) throw new Error("A record stands twice.");
    return record;
  });
}

/** Validates the whole file. Anything but a sound backup is refused. */
export function* readBackup(json: string): Work<Backup> {
  try {
    const file = envelope.parse(JSON.parse(json));
    const entries = readRecords(file.dictionary, entry, ({ key }) => key);
    return {
      exportedAt: file.exportedAt,
      dictionary: yield* stage(0, 0.7, entries),
      memories: yield* stage(0.7, 0.8, readRecords(file.memories, memory)),
      todos: yield* stage(0.8, 0.9, readRecords(file.todos, todo)),
      notes: yield* stage(0.9, 1, readRecords(file.notes, note)),
    };
  } catch {
    throw new Refusal({ code: "notABackup" });
  }
}
