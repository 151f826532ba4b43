import { needsGuard, toGuardBits } from "@/core/formats/text/guard";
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
import {
  fingerprint,
  fingerprintAt,
  withFingerprint,
} from "@/core/merge/fingerprint";
import { withoutGuards } from "@/core/merge/threeWay";
import type { FileLine, ImportPlan } from "@/core/merge/types";
import type { StoredRecord } from "@/core/records/types";
import type {
  Cells,
  FileKindName,
  SectionDefinition,
} from "@/core/sections/types";
import { each, mapEach, type Work } from "@/utils/functions/work";

/** The base of a file that the records were just written to. */
export function* baseOfExport<Item extends StoredRecord>(
  definition: SectionDefinition<Item>,
  records: readonly Item[],
  exportedAt: string,
  kind: FileKindName,
  guards: readonly number[] = [],
): Work<Base> {
  const { columns, toCells } = definition;
  const printLine = createLinePrinter(columns);
  const detailOf = createDetailer(definition);
  const lines = yield* mapEach(records, (record, index) => {
    const cells = toCells(record);
    return packLine({
      standing: STANDING.same,
      guards: guards[index] ?? 0,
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
  const detailOf = createDetailer(definition);
  const printLine = createLinePrinter(columns);
  const presets = columns.map(({ preset = "" }) => preset);

  const guardsOf = ({ base, cells, prints }: FileLine<Item>, said: Cells) => {
    if (!file.hasGuards || !(base?.guards || file.exports.length > 0)) return 0;
    if (prints === base?.prints) return base.guards;
    return toGuardBits(
      cells.map(
        (cell, at) =>
          cell !== said[at] || (!!columns[at]?.isText && needsGuard(cell)),
      ),
    );
  };

  const describe = (
    line: FileLine<Item>,
    record: Item | undefined,
    id: string,
  ) => {
    const { base } = line;
    const said = withoutGuards(line);
    const stored = record ? toCells(record) : said;
    let prints = line.prints || printLine(line.cells);
    let standing: string = record ? STANDING.same : STANDING.deleted;
    for (let at = 0; at < said.length; at++) {
      const isSame = (said[at] || presets[at]) === stored[at];
      if (
        said[at] !== "" ||
        (at !== categoryColumn && !file.absentColumns?.includes(at))
      ) {
        if (record && !isSame) standing = STANDING.different;
      } else if (base || !isSame) {
        // Where the file says nothing, the base goes on with what was there.
        prints = withFingerprint(
          prints,
          at,
          base
            ? fingerprintAt(base.prints, at)
            : fingerprint(stored[at] as string),
        );
      }
    }
    const isOtherTime = zoned && said[zoned.column] !== stored[zoned.column];
    return packLine({
      standing,
      guards: guardsOf(line, said),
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
