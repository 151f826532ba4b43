import { fold } from "@/core/search/fold";

/** Unrelated long texts share most runs of three letters, but few of eight. */
const SHORT = { upTo: 100, run: 3 };
const LONG_RUN = 8;
/** From this many runs on, one field can show a likeness by itself. */
const TELLING_RUNS = 12;

/** A field's text, with the runs of letters that have been cut from it. */
export type Wording = { text: string; runs: Record<number, Set<string>> };

export const toWording = (cell: string): Wording => ({
  text:
    cell &&
    ` ${fold(cell)
      .replace(/[\s!-/:-@]+/g, " ")
      .trim()} `,
  runs: {},
});

export const runsIn = (text: string, length: number): Set<string> => {
  const runs = new Set<string>();
  for (let at = 0; at + length <= text.length; at++)
    runs.add(text.slice(at, at + length));
  return runs;
};

const compareField = (a: Wording, b: Wording) => {
  const length =
    Math.max(a.text.length, b.text.length) > SHORT.upTo ? LONG_RUN : SHORT.run;
  const first = (a.runs[length] ??= runsIn(a.text, length));
  const second = (b.runs[length] ??= runsIn(b.text, length));
  let shared = 0;
  first.forEach((run) => second.has(run) && shared++);
  return {
    shared,
    total: first.size + second.size,
    shorter: Math.min(first.size, second.size),
  };
};

/** How much of their text two records share, from 0 to 1, and whether that is most. */
export const compareWordings = (
  a: readonly Wording[],
  b: readonly Wording[],
) => {
  let [allShared, all, hasAlikeField] = [0, 0, false];
  a.forEach((wording, at) => {
    const { shared, total, shorter } = compareField(wording, b[at] as Wording);
    allShared += 2 * shared;
    all += total;
    // Reworded a little, or grown a lot.
    hasAlikeField ||=
      shared >= TELLING_RUNS &&
      (2 * shared > 0.6 * total || shared > 0.8 * shorter);
  });
  const share = allShared / (all || 1);
  return { share, isAlike: share > 0.5 || hasAlikeField };
};
