import { readFileSync, statSync, writeFileSync } from "node:fs";
import { basename } from "node:path";
import { parseArgs } from "node:util";
import { dictionaryFormat } from "@/features/Dictionary/services/entry";
import { memoriesFormat } from "@/features/Memories/services/memory";
import { notesFormat } from "@/features/Notes/services/note";
import { todosFormat } from "@/features/Todos/services/todoFile";
import { localDayAndTime } from "@/utils/functions/dates";
import { Refusal } from "@/utils/functions/problem";
import { applyRevision } from "@/utils/functions/records/revise";
import type { StoredRecord } from "@/utils/functions/records/types";
import { toRevision } from "@/utils/functions/textFile/decide";
import { checkFileSize, decodeFile } from "@/utils/functions/textFile/decode";
import {
  type ColumnChoice,
  isComplete,
} from "@/utils/functions/textFile/layout";
import { planImport } from "@/utils/functions/textFile/plan";
import { readSources } from "@/utils/functions/textFile/read";
import type { FileFormat } from "@/utils/functions/textFile/types";
import { writeFile } from "@/utils/functions/textFile/write";
import { finish } from "@/utils/functions/work";
import { createIdSource, nextStamp } from "@/utils/services/identity";
import { describeProblem } from "@/utils/translates/i18n";

const USAGE =
  "Usage: check-file dictionary|notes|memories|todos FILE [--onto FILE] [--columns 3,4] [--export FILE]";

type Options = { onto?: string; columns?: string; export?: string };

/** Imports a file as the app does, with the file's side of every choice. */
const importFile = <Item extends StoredRecord>(
  format: FileFormat<Item>,
  path: string,
  stored: readonly Item[],
  columns?: ColumnChoice,
) => {
  checkFileSize(statSync(path).size);
  const source = { name: basename(path), text: decodeFile(readFileSync(path)) };
  const { checked, tabular } = finish(
    readSources([source], format, { columns }),
  );
  if (!checked) {
    const order = format.columns.map(({ name }) => name).join(", ");
    throw new Error(
      `The file's columns are not clear. Say which are ${order} with --columns, counting from 1.`,
    );
  }
  const { exports } = tabular?.table ?? {};
  const plan = finish(
    planImport(checked, format, { records: stored, exports }),
  );
  const stamp = nextStamp();
  const revision = finish(
    toRevision(plan, { forAll: "file" }, format, stamp, createIdSource(stamp)),
  );
  return { plan, ...finish(applyRevision(stored, revision, format.rules)) };
};

const parseColumns = <Item extends StoredRecord>(
  { columns }: FileFormat<Item>,
  option: string,
): ColumnChoice => {
  const choice = option
    .split(",")
    .map((number) => (number.trim() === "" ? undefined : Number(number) - 1));
  const isValid =
    choice.length <= columns.length &&
    choice.every(
      (at) => at === undefined || (Number.isInteger(at) && at >= 0),
    ) &&
    isComplete(choice, columns);
  if (isValid) return choice;
  const order = columns.map(({ name }) => name).join(",");
  throw new Error(
    `--columns takes a different number from 1 up for each of ${order}.`,
  );
};

const check = <Item extends StoredRecord>(
  format: FileFormat<Item>,
  path: string,
  options: Options,
  toPrinted: (record: Item) => unknown[] = format.toCells,
) => {
  const stored = options.onto
    ? importFile(format, options.onto, []).records
    : [];
  const columns =
    options.columns === undefined
      ? undefined
      : parseColumns(format, options.columns);
  const { plan, records } = importFile(format, path, stored, columns);
  if (options.export) {
    const made = { exportedAt: nextStamp(), scope: "all" } as const;
    writeFileSync(options.export, finish(writeFile(format, records, made)));
  }
  return {
    new: plan.added.length,
    overwrite: plan.overwrites.length,
    unchanged: plan.unchanged,
    repeated: plan.repeated.length,
    invalid: plan.invalid.map(({ line, problem }) => ({
      line,
      reason: describeProblem(problem),
    })),
    records: records.map((record) => toPrinted(record)),
  };
};

const run = () => {
  const text = { type: "string" } as const;
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { onto: text, columns: text, export: text },
  });
  const [section, path] = positionals;
  if (!path || positionals.length > 2) throw new Error(USAGE);
  switch (section) {
    case "dictionary":
      return check(dictionaryFormat, path, values);
    case "notes":
      return check(notesFormat, path, values);
    case "memories":
      return check(memoriesFormat, path, values);
    case "todos":
      return check(todosFormat, path, values, (todo) => [
        localDayAndTime(todo.due),
        todo.title,
        todo.reminderOffsetMin,
        todo.status === "done",
      ]);
    default:
      throw new Error(USAGE);
  }
};

// A reader such as `head` may stop before the output ends.
process.stdout.on("error", () => undefined);
try {
  process.stdout.write(`${JSON.stringify(run())}\n`);
} catch (error) {
  const message =
    error instanceof Refusal
      ? describeProblem(error.problem)
      : (error as Error).message;
  process.stderr.write(`${message}\n`);
  process.exitCode = 1;
}
