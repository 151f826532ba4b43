import escapeRegExp from "lodash/escapeRegExp";
import { FIELD_END } from "@/core/search/fold";
import type { Block } from "@/core/search/searchIndex";

/** How a record holds a needle's terms, from the best to the worst. */
export type Fit = "wholeKey" | "wholeWords" | "wordStarts" | "insideWords";

/** One word or tag of a needle, with a pattern if it has other spellings. */
export type Term = { text: string; pattern: RegExp | undefined };

const TAG_OR_WORD = /#[^\s#]+|\S+/g;
const KANA = /[ぁ-ゖァ-ヶ]/g;
const KANA_GAP = "ァ".charCodeAt(0) - "ぁ".charCodeAt(0);

const eitherKana = (kana: string) => {
  const twin = kana.charCodeAt(0) + (kana < "ァ" ? KANA_GAP : -KANA_GAP);
  return `[${kana}${String.fromCharCode(twin)}]`;
};

const toTerm = (text: string): Term => {
  const plain = escapeRegExp(text);
  // Folding has made "a" of the "ä" that "ae" stands for.
  const loose = plain.replace(/[aou]e/g, "$&?").replace(KANA, eitherKana);
  return { text, pattern: loose === plain ? undefined : RegExp(loose, "g") };
};

/** A needle's terms, the longest first, since it is likely to be the rarest. */
export const toTerms = (needle: string): Term[] =>
  [...new Set(needle.match(TAG_OR_WORD))]
    .sort((a, b) => b.length - a.length)
    .map(toTerm);

const locate = ({ text, pattern }: Term, within: string, from: number) => {
  if (!pattern) {
    const start = within.indexOf(text, from);
    return start < 0 ? undefined : { start, end: start + text.length };
  }
  pattern.lastIndex = from;
  const found = pattern.exec(within);
  return found ? { start: found.index, end: pattern.lastIndex } : undefined;
};

/** `spaced` is the record's stretch of `Words.spaced`, so it runs one ahead of `text`. */
const fitOf = (
  text: string,
  spaced: string,
  terms: Term[],
): Fit | undefined => {
  const keyLength = text.indexOf(FIELD_END);
  let lengthInKey = 0;
  let areStarts = true;
  let areEnds = true;
  for (const term of terms) {
    const found = locate(term, text, 0);
    if (!found) return undefined;
    if (found.end <= keyLength) lengthInKey += found.end - found.start;
    areStarts &&= spaced[found.start] === " ";
    areEnds &&= spaced[found.end + 1] === " ";
  }
  if (!areStarts) return "insideWords";
  if (!areEnds) return "wordStarts";
  return lengthInKey + terms.length > keyLength ? "wholeKey" : "wholeWords";
};

/** The records that hold every term, in any order and in any of its spellings. */
export const findLoosely = <Item>(
  { fields: { text, starts }, items, words }: Block<Item>,
  terms: Term[],
): { item: Item; fit: Fit }[] => {
  const found = [];
  const [first] = terms;
  for (let record = 0; first && words; record++) {
    const hit = locate(first, text, starts[record] as number);
    if (!hit) break;
    while ((starts[record + 1] as number) <= hit.start) record++;
    const from = starts[record] as number;
    const to = starts[record + 1] as number;
    const spaced = words.spaced.slice(from, to + 1);
    const fit = fitOf(text.slice(from, to), spaced, terms);
    if (fit) found.push({ item: items[record] as Item, fit });
  }
  return found;
};
