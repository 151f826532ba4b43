import { type Problem, Refusal } from "@/utils/functions/problem";
import type { StoredRecord } from "@/utils/functions/records/types";
import {
  findLayout,
  type Layout,
  type LayoutOptions,
} from "@/utils/functions/textFile/layout";
import {
  type CheckedLines,
  checkLines,
  readLines,
} from "@/utils/functions/textFile/lines";
import { isProse } from "@/utils/functions/textFile/prose";
import { readTable, type Table } from "@/utils/functions/textFile/table";
import type { FileFormat } from "@/utils/functions/textFile/types";
import { mapEach, stage, type Work } from "@/utils/functions/work";

/** A picked file or pasted text, or why the file could not be read. */
export type Source = { name: string } & (
  { text: string } | { problem: Problem }
);

export type ReadOptions = LayoutOptions & {
  /** Whether the file is one record. By default, if it is plainly prose. */
  isDocument?: boolean;
};

export type Reading = {
  /** Missing while the user has to choose the columns. */
  checked: CheckedLines | undefined;
  /** Missing where each file came in as one record. */
  tabular: { table: Table; layout: Layout } | undefined;
};

/** One record for each file. A line's number is its file's place in the list. */
function* readDocuments<Item extends StoredRecord>(
  sources: readonly Source[],
  format: FileFormat<Item>,
): Work<Reading> {
  const candidates = yield* mapEach(sources, (source, index) => ({
    line: index + 1,
    cells:
      format.fromDocument?.(source.name, "text" in source ? source.text : "") ??
      [],
  }));
  const sourceAt = (index: number) => sources[index] as Source;
  const checked = yield* checkLines(
    candidates,
    format,
    (index) => sourceAt(index).name,
    (index) => {
      const source = sourceAt(index);
      if ("problem" in source) return source.problem;
      const isExport = source.text.startsWith("#!pk-");
      return isExport ? { code: "exportAmongFiles" } : undefined;
    },
  );
  return { checked, tabular: undefined };
}

/** Reads what the user picked into checked lines. It may throw a `Refusal`. */
export function* readSources<Item extends StoredRecord>(
  sources: readonly Source[],
  format: FileFormat<Item>,
  options: ReadOptions = {},
): Work<Reading> {
  const [source] = sources;
  if (!source || sources.length > 1) {
    return yield* readDocuments(sources, format);
  }
  if ("problem" in source) throw new Refusal(source.problem);

  const table = yield* stage(0, 0.5, readTable(source.text, format));
  const layout = findLayout(table, format, options);
  const isDocument =
    options.isDocument ?? (!options.columns && isProse(table, layout));
  if (format.fromDocument && isDocument) {
    return yield* readDocuments(sources, format);
  }
  const checked =
    layout.columns &&
    (yield* stage(0.5, 1, readLines(table, layout, layout.columns, format)));
  return { checked, tabular: { table, layout } };
}
