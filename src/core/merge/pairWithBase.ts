import { documentMarkOf } from "@/core/merge/base";
import {
  fingerprintAt,
  fingerprintsAt,
  NO_TEXT,
} from "@/core/merge/fingerprint";
import type { OpenLine } from "@/core/merge/openBase";
import { pairOff } from "@/core/merge/pairing";
import {
  byField,
  byFieldOrLetters,
  type Clues,
  pairClosest,
} from "@/core/merge/resemblance";
import type { Comparison, FileLine } from "@/core/merge/types";
import type { StoredRecord } from "@/core/records/types";
import { joinCells } from "@/core/sections/cells";
import type { Cells } from "@/core/sections/types";
import { each, filterEach, mapEach, type Work } from "@/utils/functions/work";

/** So many edited lines come from one operation on a column, so another pairs them. */
const BULK_EDIT = 1000;

type Printed = { prints: string };

/** Lines that say something new: no copy of another line, or of a stored record. */
function* withoutCopies<Item extends StoredRecord>(
  { definition, records, givenColumns }: Comparison<Item>,
  all: readonly FileLine<Item>[],
  fresh: readonly FileLine<Item>[],
): Work<readonly FileLine<Item>[]> {
  const unseen = new Set<string>();
  yield* each(fresh, ({ prints }) => unseen.add(prints));
  yield* each(all, ({ base, prints }) => base && unseen.delete(prints));
  const stored = new Set<string>();
  // A key that is stored may still be what another was renamed to.
  yield* each(definition.entryColumns ? [] : records, (record) =>
    stored.add(joinCells(definition.toCells(record), givenColumns)),
  );
  return yield* filterEach(
    fresh,
    ({ prints, cells }) =>
      unseen.delete(prints) &&
      !(stored.size > 0 && stored.has(joinCells(cells, givenColumns))),
  );
}

/** Gives each line the base line that it was, and returns those that are gone. */
export function* pairWithBase<Item extends StoredRecord>(
  comparison: Comparison<Item>,
  lines: readonly FileLine<Item>[],
  baseLines: readonly OpenLine<Item>[],
): Work<readonly OpenLine<Item>[]> {
  const { definition, file, givenColumns, byId } = comparison;
  const { columns, sameRecord, categoryColumn, toCells } = definition;
  let [fresh, vanished] = [lines, baseLines];
  let isLikely = false;
  const join = (line: FileLine<Item>, base: OpenLine<Item>) => {
    line.base = base;
    line.record = base.record;
    line.isLikely = isLikely;
  };
  function* pairBy(
    ofLine: (line: FileLine<Item>) => string,
    ofBase: (line: OpenLine<Item>) => string,
    isOnlyUnique?: boolean,
  ) {
    const left = yield* pairOff(
      { items: fresh, keyOf: ofLine },
      { items: vanished, keyOf: ofBase },
      join,
      isOnlyUnique,
    );
    [fresh, vanished] = left;
    return left[2];
  }
  const pairByColumns = (some: readonly number[], isOnlyUnique?: boolean) => {
    const keyOf = ({ prints }: Printed) => {
      const key = fingerprintsAt(prints, some);
      return key === NO_TEXT ? "" : key;
    };
    return pairBy(keyOf, keyOf, isOnlyUnique);
  };
  const identity = (
    sameRecord.certain[sameRecord.certain.length - 1] ?? []
  ).filter((at) => at !== categoryColumn && givenColumns.includes(at));
  const telling = givenColumns.filter((at) => columns[at]?.isTelling);
  function* pairResembling(cluesOf: Clues) {
    if (fresh.length === 0 || vanished.length === 0) return;
    const unknown = fresh;
    fresh = yield* withoutCopies(comparison, lines, unknown);
    const profileOf = ({ prints }: Printed, cells: Cells | undefined) => ({
      texts: telling.map((at) => cells?.[at] ?? ""),
      prints: telling.map((at) => fingerprintAt(prints, at)),
    });
    const taken = new Set<number>();
    yield* pairClosest(
      yield* mapEach(fresh, (line) => profileOf(line, line.cells)),
      yield* mapEach(fresh.length > 0 ? vanished : [], (line) => {
        // A base keeps no text, so the record's stands in for it.
        const { record } = line;
        return profileOf(line, record && toCells(record));
      }),
      cluesOf,
      (line, base) => {
        join(fresh[line] as FileLine<Item>, vanished[base] as OpenLine<Item>);
        taken.add(base);
      },
    );
    fresh = unknown.filter(({ base }) => !base);
    vanished = vanished.filter((_, at) => !taken.has(at));
  }
  const isBulkEdit = () => Math.min(fresh.length, vanished.length) > BULK_EDIT;

  if (lines[0]?.document) {
    yield* pairBy(
      ({ document }) => documentMarkOf(document),
      ({ documentMark }) => documentMark,
    );
    // Made from a version of its note that no base holds.
    fresh = fresh.filter(({ document }) => !byId.has(document?.id ?? ""));
  }
  const hasTwins = yield* pairByColumns(identity, true);
  if (hasTwins) {
    yield* pairByColumns(givenColumns);
    yield* pairByColumns(identity, true);
  }
  if (file.isExcerpt) return [];
  if (fresh.length === 0 || vanished.length === 0) return vanished;

  // Exports that were pasted together hold a record more than once.
  if (file.exports.length > 1 || lines[0]?.document) {
    const claimed = new Set<string | undefined>();
    yield* each(lines, ({ base, document }) =>
      claimed.add(base?.id ?? document?.id),
    );
    vanished = yield* filterEach(
      vanished,
      ({ id }) => !claimed.has(id) && !!claimed.add(id),
    );
    fresh = fresh.filter(({ document }) => !document?.id);
  }

  isLikely = true;
  for (const column of [...telling].reverse()) {
    if (isBulkEdit()) yield* pairByColumns([column], true);
  }
  if (isBulkEdit()) yield* pairResembling(byField);
  yield* pairResembling(byFieldOrLetters);
  // Among those with the same text, it does not matter which is which.
  yield* pairByColumns(telling);
  yield* pairByColumns(identity);
  return vanished;
}
