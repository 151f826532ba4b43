import sortBy from "lodash/sortBy";
import { findShared, pairOff } from "@/core/merge/pairing";
import { compareWordings, toWording } from "@/core/merge/similarity";
import type { Comparison, FileLine } from "@/core/merge/types";
import type { StoredRecord } from "@/core/records/types";
import type { Cells } from "@/core/sections/types";
import { mapEach, type Work } from "@/utils/functions/work";

const COPY_NUMBER = /\+\d+$/;
/** Of a template's many copies, no more than these are compared by their text. */
const COMPARED = 16;

/**
 * A file that was copied to start a new record keeps its original's id for good.
 * Its record gets that id with a number, and each such file goes to the closest
 * record of its family.
 */
export function* tellCopiesApart<Item extends StoredRecord>(
  { definition: { toCells, nameColumn }, records }: Comparison<Item>,
  all: readonly FileLine<Item>[],
): Work<void> {
  const families = yield* findShared<Item | FileLine<Item>>({
    items: [...records, ...all],
    keyOf: (one) =>
      ("prints" in one ? (one.document?.id ?? "") : one.id).replace(
        COPY_NUMBER,
        "",
      ),
  });
  for (const [original, members] of families) {
    const lines = members.filter(
      (one): one is FileLine<Item> => "prints" in one,
    );
    if (
      lines.length === 0 ||
      (lines.length === 1 &&
        members.length === 2 &&
        (members[0] as Item).id === original)
    )
      continue;
    const stored = sortBy(
      members.filter((one): one is Item => !("prints" in one)),
      "id",
    );
    const ids = new Map<FileLine<Item>, string>();
    const nameOf = (cells: Cells) => cells[nameColumn] as string;
    const [unnamed, free] = yield* pairOff(
      { items: lines, keyOf: ({ cells }) => nameOf(cells) },
      { items: stored, keyOf: (record) => nameOf(toCells(record)) },
      (line, { id }) => ids.set(line, id),
      true,
    );
    const pairs = yield* mapEach(unnamed, (line) =>
      free.slice(0, COMPARED).map((record) => ({
        line,
        id: record.id,
        distance: -compareWordings(
          toCells(record).map(toWording),
          line.cells.map(toWording),
        ).share,
      })),
    );
    const taken = new Set(ids.values());
    for (const { line, id } of sortBy(pairs.flat(), "distance")) {
      if (ids.has(line) || taken.has(id)) continue;
      ids.set(line, id);
      taken.add(id);
    }
    stored.forEach(({ id }) => taken.add(id));
    let number = 1;
    for (const line of lines) {
      let id = ids.get(line) ?? line.document?.id ?? original;
      while (!ids.has(line) && taken.has(id)) id = `${original}+${++number}`;
      taken.add(id);
      line.document = line.document && { ...line.document, id };
    }
  }
}
