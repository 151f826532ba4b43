import range from "lodash/range";
import { diff3Merge, diffIndices } from "node-diff3";
import {
  fingerprint,
  FINGERPRINT_LENGTH,
  fingerprintAt,
  NO_TEXT,
} from "@/core/merge/fingerprint";

type Region = { a: string[]; o: string[]; b: string[] };

/** diff3 calls edits a conflict where they only touch. Those are both kept. */
const mergeNeighbours = ({ a, o, b }: Region): string[] | undefined => {
  const isNew = (line: string) => line !== NO_TEXT && !o.includes(line);
  const theirs = new Set(b);
  // A line that both sides added would be doubled.
  if (a.some((line) => theirs.has(line) && isNew(line))) return undefined;
  const edits = [...diffIndices(o, a), ...diffIndices(o, b)].sort(
    (x, y) => x.buffer1[0] - y.buffer1[0] || x.buffer1[1] - y.buffer1[1],
  );
  let merged: string[] = [];
  let done = 0;
  for (const {
    buffer1: [start, length],
    buffer2Content,
  } of edits) {
    if (start < done) return undefined;
    merged = merged.concat(o.slice(done, start), buffer2Content);
    done = start + length;
  }
  return merged.concat(o.slice(done));
};

/**
 * Both sides' edits to a text, of whose earlier lines only the fingerprints are
 * known. Nothing if they changed the same lines.
 */
export const mergeLines = (
  mine: string,
  basePrints: string,
  theirs: string,
): string | undefined => {
  const texts = new Map<string, string>();
  const printsOf = (text: string) =>
    text.split("\n").map((line) => {
      const print = fingerprint(line);
      texts.set(print, line);
      return print;
    });
  const base = range(basePrints.length / FINGERPRINT_LENGTH).map((at) =>
    fingerprintAt(basePrints, at),
  );
  const regions = diff3Merge(printsOf(mine), base, printsOf(theirs)).map(
    ({ ok, conflict }) => ok ?? (conflict && mergeNeighbours(conflict)),
  );
  return regions.every((lines) => !!lines)
    ? regions
        .flat()
        .map((print) => texts.get(print))
        .join("\n")
    : undefined;
};
