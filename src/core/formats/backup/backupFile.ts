import sumBy from "lodash/sumBy";
import * as z from "zod/mini";
import { firstProblem, readRecords } from "@/core/formats/backup/readRecords";
import { joinEqualKeys } from "@/core/merge/combine";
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
import { MAX_BACKUP_MEGABYTES, MEGABYTE } from "@/utils/constants/limits";
import { Refusal } from "@/utils/functions/problem";
import { each, type Work } from "@/utils/functions/work";

export type AllRecords = {
  dictionary: readonly DictEntry[];
  memories: readonly Memory[];
  todos: readonly Todo[];
  notes: readonly Note[];
};

export type Backup = AllRecords & { exportedAt: string };

const HEADER = { format: "pk-backup", version: 1 } as const;
const SECTIONS = ["dictionary", "memories", "todos", "notes"] as const;

export const countRecords = (records: AllRecords): number =>
  sumBy(SECTIONS, (name) => records[name].length);

function* checkSize(pieces: readonly string[]): Work<void> {
  let room = MAX_BACKUP_MEGABYTES * MEGABYTE;
  // A code unit takes at most three bytes.
  if (3 * sumBy(pieces, "length") <= room) return;
  const encoder = new TextEncoder();
  yield* each(pieces, (piece) => {
    room -= encoder.encode(piece).length;
    if (room < 0)
      throw new Refusal({
        code: "backupTooLarge",
        limit: MAX_BACKUP_MEGABYTES,
      });
  });
}

/** The backup's JSON, with one record a line. Refuses one too large to restore. */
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
  pieces.push("}\n");
  yield* checkSize(pieces);
  // Joined once, since each copy of a large backup holds the screen.
  return pieces.join("");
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

const parseFile = (json: string): unknown => {
  try {
    return JSON.parse(json);
  } catch (cause) {
    const code = json.includes(`"${HEADER.format}"`)
      ? "backupCutOff"
      : "notABackup";
    throw new Refusal({ code }, { cause });
  }
};

const readEnvelope = (json: string) => {
  const value = parseFile(json);
  const { format, version } = (value ?? {}) as Record<string, unknown>;
  if (format !== HEADER.format) throw new Refusal({ code: "notABackup" });
  if (Number(version) > HEADER.version)
    throw new Refusal({ code: "laterBackup" });
  const { data, error: cause } = envelope.safeParse(value);
  if (cause) throw new Refusal(firstProblem(cause), { cause });
  return data;
};

/** Validates the whole file. Anything but a sound backup is refused, with its cause. */
export function* readBackup(json: string): Work<Backup> {
  const file = readEnvelope(json);
  const entries = yield* readRecords(file.dictionary, dictionaryDefinition);
  return {
    exportedAt: file.exportedAt,
    dictionary: (yield* joinEqualKeys(dictionaryDefinition, entries)).filter(
      (entry) => !!entry,
    ),
    memories: yield* readRecords(file.memories, memoriesDefinition),
    todos: yield* readRecords(file.todos, todosDefinition),
    notes: yield* readRecords(file.notes, notesDefinition),
  };
}
