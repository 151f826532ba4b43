import { needsGuard } from "@/core/formats/text/guard";
import {
  type Base,
  createDetailer,
  createLinePrinter,
  documentMarkOf,
  packLine,
  STANDING,
} from "@/core/merge/base";
import { type Decisions, ROW_KINDS } from "@/core/merge/decide";
import { marksOf } from "@/core/merge/findBase";
import { fingerprintAt } from "@/core/merge/fingerprint";
import { withoutGuards } from "@/core/merge/threeWay";
import type { FileLine, ImportPlan } from "@/core/merge/types";
import type { StoredRecord } from "@/core/records/types";
import type {
  Cells,
  Column,
  FileKindName,
  SectionDefinition,
} from "@/core/sections/types";
import { each, mapEach, type Work } from "@/utils/functions/work";

const guardsOf = (columns: readonly Column[], cells: Cells): number =>
  cells.reduce(
    (bits, cell, at) =>
      columns[at]?.isText && needsGuard(cell) ? bits | (1 << at) : bits,
    0,
  );

/** The base of a file that the records were just written to. */
export function* baseOfExport<Item extends StoredRecord>(
  definition: SectionDefinition<Item>,
  records: readonly Item[],
  exportedAt: string,
  kind: FileKindName,
): Work<Base> {
  const { columns, toCells } = definition;
  const printLine = createLinePrinter(columns);
  const detailOf = createDetailer(definition);
  const lines = yield* mapEach(records, (record) => {
    const cells = toCells(record);
    return packLine({
      standing: STANDING.same,
      guards: kind === "text" ? guardsOf(columns, cells) : 0,
      prints: printLine(cells),
      documentMark: kind === "documents" ? documentMarkOf(record) : "",
      detail: detailOf(cells, record),
      id: record.id,
    });
  });
  return {
    stamp: exportedAt,
    marks: [exportedAt],
    isFromImport: false,
    skipped: 0,
    lines,
  };
}

/** The base of a file that was just imported. */
export function* baseOfImport<Item extends StoredRecord>(
  definition: SectionDefinition<Item>,
  plan: ImportPlan<Item>,
  { isAddingOnly }: Decisions,
  recordsByLine: readonly (Item | undefined)[],
  stamp: string,
): Work<Base> {
  const { columns, categoryColumn, zoned, toCells } = definition;
  const { file } = plan;
  const printRecord = createLinePrinter(columns);
  const detailOf = createDetailer(definition);
  const isUnsaid = (cell: string, at: number) =>
    (at === categoryColumn && cell === "") ||
    !!file.absentColumns?.includes(at);

  const describe = (
    line: FileLine<Item>,
    record: Item | undefined,
    id: string,
  ) => {
    const { base, cells } = line;
    const said = withoutGuards(line);
    const stored = record ? toCells(record) : said;
    const agrees = (cell: string, at: number) =>
      isUnsaid(cell, at) ||
      (cell || (columns[at]?.preset ?? "")) === stored[at];
    // Where the file says nothing, the base goes on with what was there.
    const before =
      base?.prints ??
      printRecord(
        stored.map((cell, at) =>
          isUnsaid(cells[at] as string, at) ? cell : "",
        ),
      );
    const prints = cells.reduce(
      (all, cell, at) =>
        all + fingerprintAt(isUnsaid(cell, at) ? before : line.prints, at),
      "",
    );
    const isOtherTime = zoned && said[zoned.column] !== stored[zoned.column];
    const stillGuarded = said.reduce(
      (bits, cell, at) => (cell === cells[at] ? bits : bits | (1 << at)),
      0,
    );
    return packLine({
      standing: !record
        ? STANDING.deleted
        : said.every(agrees)
          ? STANDING.same
          : STANDING.different,
      guards: file.hasGuards ? guardsOf(columns, cells) | stillGuarded : 0,
      prints,
      documentMark: documentMarkOf(line.document),
      detail: isOtherTime ? (base?.detail ?? "") : detailOf(said, record),
      id,
    });
  };

  // What is only put off is offered again next time.
  const postponed = new Set(
    isAddingOnly
      ? ROW_KINDS.flatMap((kind) =>
          kind === "added" ? [] : plan[kind].map(({ source }) => source),
        )
      : [],
  );
  const lines: string[] = [];
  yield* each(plan.lines, (line) => {
    const record = recordsByLine[line.index];
    const id = (record ?? line.record ?? line.base)?.id;
    if (postponed.has(line))
      return void (line.base && lines.push(packLine(line.base)));
    if (id !== undefined) lines.push(describe(line, record, id));
  });
  const skipped = file.lines.length - plan.lines.length + file.invalid.length;
  return { stamp, marks: marksOf(file), isFromImport: true, skipped, lines };
}
