import countBy from "lodash/countBy";
import maxBy from "lodash/maxBy";
import minBy from "lodash/minBy";
import { shareOf } from "@/core/formats/table/shares";
import { splitCells } from "@/core/formats/text/rows";

/** What people type between a word and its meaning, in all its spellings. */
const TYPED = [
  { separator: ": ", pattern: /::?\s|：/ },
  { separator: " - ", pattern: /\s[-‐‑‒–—―−]{1,3}(?:\s|$)/ },
  { separator: "=", pattern: /==?>?|＝/ },
  { separator: "→", pattern: /--?>|[→⇒]/ },
];
// Headings and remarks hold colons too, so one splits only a list of colons.
const ANY_BUT_COLON = new RegExp(
  TYPED.slice(1)
    .map(({ pattern }) => pattern.source)
    .join("|"),
);

const BEYOND_LATIN = /[\u0370-\u1dff\u3001-\ud7ff\uff00-\uffef]/;
const BEFORE_OTHER_SCRIPT = new RegExp(
  `\\s(?:[a-z]{1,5}\\. ?)?${BEYOND_LATIN.source}`,
);

/** The typed separator that comes first in a line. */
export const firstTypedIn = (line: string): string | undefined =>
  minBy(
    TYPED.filter(({ pattern }) => pattern.test(line)),
    ({ pattern }) => line.search(pattern),
  )?.separator;

/** The typed separator that suits the lines best, and the share that hold it. */
export const typedFit = (lines: readonly string[]) => {
  const fits = TYPED.map(({ separator, pattern }) => ({
    separator,
    share: shareOf(lines, (line) => pattern.test(line)),
  }));
  const inMost = fits.filter(({ share }) => share > 0.5);
  const timesFirst = countBy(lines, firstTypedIn);
  return maxBy(
    inMost.length > 0 ? inMost : fits,
    ({ separator }) => timesFirst[separator] ?? 0,
  );
};

const cutAt = (line: string, at: number, length: number) =>
  at < 0 ? [line] : [line.slice(0, at), line.slice(at + length)];

/** A key may hold spaces, so a wide gap or a change of script counts first. */
const splitAtSpace = (line: string): string[] => {
  const isLatin = !BEYOND_LATIN.test(line.charAt(0));
  const at = [/\s\s/, isLatin ? BEFORE_OTHER_SCRIPT : /\s[a-z]/i, /\s/]
    .map((pattern) => line.search(pattern))
    .find((found) => found >= 0);
  return cutAt(line, at ?? -1, 1);
};

/**
 * Splits a line at its first separator. One of the user's own splits at each,
 * where the lines of `sample` show that it makes even columns.
 */
export const createTypedSplitter = (
  separator: string,
  sample: readonly string[],
): ((line: string) => string[]) => {
  if (separator === " ") return splitAtSpace;
  const typed = TYPED.find((one) => one.separator === separator);
  if (typed) {
    return (line) => {
      const found = typed.pattern.exec(line) ?? ANY_BUT_COLON.exec(line);
      return found ? cutAt(line, found.index, found[0].length) : [line];
    };
  }
  const lengths = sample
    .map((line) => splitCells(line, separator).length)
    .filter((length) => length > 1);
  const isEven = lengths.length > 1 && new Set(lengths).size === 1;
  return (line) =>
    isEven
      ? splitCells(line, separator)
      : cutAt(line, line.indexOf(separator), separator.length);
};
