import * as z from "zod/mini";
import type { StoredRecord } from "@/core/records/types";
import { dictionaryDefinition } from "@/core/sections/dictionaryDefinition";
import type { DictEntry } from "@/core/sections/entry";
import { memoriesDefinition } from "@/core/sections/memoriesDefinition";
import type { Memory } from "@/core/sections/memory";
import type { Note } from "@/core/sections/note";
import { notesDefinition } from "@/core/sections/notesDefinition";
import { instant } from "@/core/sections/schemaParts";
import type { Todo } from "@/core/sections/todo";
import { todosDefinition } from "@/core/sections/todosDefinition";
import type { SectionDefinition } from "@/core/sections/types";
import { Refusal } from "@/utils/functions/problem";
import { each, mapEach, type Work } from "@/utils/functions/work";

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
  { schema, uniqueKeyOf = (record) => record.id }: SectionDefinition<Item>,
): Work<Item[]> {
  const ids = new Set<string>();
  const keys = new Set<string>();
  return yield* mapEach(values, (value, index) => {
    const record = schema.parse(value);
    const distinct = Math.min(
      ids.add(record.id).size,
      keys.add(uniqueKeyOf(record)).size,
    );
    if (distinct <= index) throw new Error("A record stands twice.");
    return record;
  });
}

/** Validates the whole file. Anything but a sound backup is refused. */
export function* readBackup(json: string): Work<Backup> {
  try {
    const file = envelope.parse(JSON.parse(json));
    return {
      exportedAt: file.exportedAt,
      dictionary: yield* readRecords(file.dictionary, dictionaryDefinition),
      memories: yield* readRecords(file.memories, memoriesDefinition),
      todos: yield* readRecords(file.todos, todosDefinition),
      notes: yield* readRecords(file.notes, notesDefinition),
    };
  } catch (cause) {
    throw new Refusal({ code: "notABackup" }, { cause });
  }
}
