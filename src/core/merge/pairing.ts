import type { Cells, Identity, SameRecordRule } from "@/core/sections/types";
import { each, type Work } from "@/utils/functions/work";

/** A line that names no stored record. */
export const UNPAIRED = -1;
/** A line that lost to a later one for the same record. */
export const REPEATED = -2;

/** The indexes of the rows that share each identity, in order. */
function* group(
  rows: readonly Cells[],
  identity: Identity,
  isFree: (index: number) => boolean = () => true,
): Work<Map<string, number[]>> {
  const groups = new Map<string, number[]>();
  yield* each(rows, (cells, index) => {
    const key = isFree(index) ? identity(cells) : "";
    if (key === "") return;
    const members = groups.get(key);
    if (members) members.push(index);
    else groups.set(key, [index]);
  });
  return groups;
}

/** For each line: the index of its stored record, `UNPAIRED` or `REPEATED`. */
export function* pairLines(
  lines: readonly Cells[],
  stored: readonly Cells[],
  { exact, likely = [], repeated }: SameRecordRule,
): Work<Int32Array> {
  const partners = new Int32Array(lines.length).fill(UNPAIRED);
  const isTaken = new Uint8Array(stored.length);

  if (repeated) {
    const named = yield* group(lines, repeated);
    const twins = yield* group(
      named.size < lines.length ? stored : [],
      repeated,
    );
    named.forEach((members, key) => {
      if (members.length === 1) return;
      // Two stored records may be alike; then two lines are no repetition.
      const losers = members.slice(0, -(twins.get(key)?.length ?? 1));
      losers.forEach((index) => (partners[index] = REPEATED));
    });
  }

  for (const identity of [...exact, ...likely]) {
    const records = yield* group(stored, identity, (at) => !isTaken[at]);
    if (records.size === 0) continue;
    const isOpen = (at: number) => partners[at] === UNPAIRED;
    const rivals = likely.includes(identity)
      ? yield* group(lines, identity, isOpen)
      : undefined;
    // Reversed, so that `pop` hands them out in list order.
    records.forEach((members) => members.length > 1 && members.reverse());
    yield* each(lines, (cells, index) => {
      if (!isOpen(index)) return;
      const key = identity(cells);
      const members = records.get(key);
      const isUnclear =
        rivals && (members?.length !== 1 || rivals.get(key)?.length !== 1);
      const partner = isUnclear ? undefined : members?.pop();
      if (partner === undefined) return;
      partners[index] = partner;
      isTaken[partner] = 1;
    });
  }
  return partners;
}
