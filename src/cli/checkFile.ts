import { readFileSync, statSync, writeFileSync } from "node:fs";
import { basename, extname } from "node:path";
import { parseArgs } from "node:util";
import {
  describeNeededChoice,
  READ_FLAGS,
  READ_USAGE,
  type ReadFlags,
  toReadOptions,
} from "@/cli/readOptions";
import { exportRecords } from "@/core/exporting";
import { checkSourceSizes } from "@/core/formats/sourceSizes";
import type { ReadOptions } from "@/core/formats/types";
import { confirmImport, openImport } from "@/core/importing";
import { countLines } from "@/core/merge/decide";
import type { PlanContext } from "@/core/merge/types";
import { nextStamp } from "@/core/records/identity";
import type { StoredRecord } from "@/core/records/types";
import { dictionaryDefinition } from "@/core/sections/dictionaryDefinition";
import { memoriesDefinition } from "@/core/sections/memoriesDefinition";
import { notesDefinition } from "@/core/sections/notesDefinition";
import { todosDefinition } from "@/core/sections/todosDefinition";
import type { FileKindName, SectionDefinition } from "@/core/sections/types";
import { localDayAndTime } from "@/utils/functions/dates";
import { finish } from "@/utils/functions/work";
import { describeProblem } from "@/utils/translates/i18n";

export const CHECK_FILE_USAGE = `Usage: personal-diary-todo check-file dictionary|notes|memories|todos FILE [--onto FILE] ${READ_USAGE} [--keep-meanings] [--export FILE]`;

const KINDS_BY_EXTENSION: Record<string, FileKindName> = {
  ".xlsx": "workbook",
  ".zip": "documents",
};

type Flags = ReadFlags & {
  onto?: string;
  export?: string;
  "keep-meanings"?: boolean;
};

const DECISIONS = { forAll: "file" } as const;

/** Imports a file as the app does, with the file's side of every choice. */
const importFile = <Item extends StoredRecord>(
  definition: SectionDefinition<Item>,
  path: string,
  options: ReadOptions,
  context: PlanContext<Item>,
) => {
  const name = basename(path);
  const { size, mtimeMs: modifiedAt } = statSync(path);
  checkSourceSizes([{ name, size }], definition);
  const preview = openImport(definition, [
    { name, modifiedAt, bytes: readFileSync(path) },
  ]);
  const { reading, plan } = finish(preview(options, context));
  if (!plan) throw new Error(describeNeededChoice(definition, reading));
  return {
    reading,
    plan,
    ...finish(confirmImport(definition, plan, DECISIONS, nextStamp())),
  };
};

const exportFile = <Item extends StoredRecord>(
  definition: SectionDefinition<Item>,
  path: string,
  records: readonly Item[],
) => {
  const extension = extname(path).toLowerCase();
  const kind = KINDS_BY_EXTENSION[extension] ?? "text";
  if (!definition.fileKinds.includes(kind)) {
    throw new Error(`There is no ${extension} export of ${definition.name}.`);
  }
  const mark = { exportedAt: nextStamp(), scope: "all" } as const;
  writeFileSync(
    path,
    finish(exportRecords(definition, records, mark, kind)).content,
  );
};

const check = <Item extends StoredRecord>(
  definition: SectionDefinition<Item>,
  path: string,
  flags: Flags,
  toPrinted: (record: Item) => unknown[] = definition.toCells,
) => {
  const options = toReadOptions(definition, flags);
  const held = flags.onto
    ? importFile(definition, flags.onto, {}, { records: [] })
    : undefined;
  const { reading, plan, records } = importFile(definition, path, options, {
    records: held?.records ?? [],
    bases: held && [finish(held.noteBase())],
    isKeepingMeanings: flags["keep-meanings"],
  });
  if (flags.export) exportFile(definition, flags.export, records);
  const { added, overwritten, unchanged, repeated } = countLines(
    plan,
    DECISIONS,
  );
  return {
    new: added,
    overwrite: overwritten,
    unchanged,
    repeated,
    invalid: plan.invalid.map(({ line, text, problem }) => ({
      line,
      reason: (reading.documents ? `${text}: ` : "") + describeProblem(problem),
    })),
    records: records.map((record) => toPrinted(record)),
  };
};

/** What importing a file would do. Throws if it is refused or needs a choice. */
export const checkFile = (args: string[]) => {
  const text = { type: "string" } as const;
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      ...READ_FLAGS,
      onto: text,
      export: text,
      "keep-meanings": { type: "boolean" },
    },
  });
  const [section, path] = positionals;
  if (!path || positionals.length > 2) throw new Error(CHECK_FILE_USAGE);
  switch (section) {
    case "dictionary":
      return check(dictionaryDefinition, path, values);
    case "notes":
      return check(notesDefinition, path, values);
    case "memories":
      return check(memoriesDefinition, path, values);
    case "todos":
      return check(todosDefinition, path, values, (todo) => [
        localDayAndTime(todo.due),
        todo.title,
        todo.reminderOffsetMin,
        todo.status === "done",
        ...(todo.notes ? [todo.notes] : []),
      ]);
    default:
      throw new Error(CHECK_FILE_USAGE);
  }
};
