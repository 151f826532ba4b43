import { distance } from "fastest-levenshtein";
import { FIELD_END } from "@/core/search/fold";
import type { Block } from "@/core/search/searchIndex";

const MOST_TYPOS = 2;

/** A key, or a word of one, that a needle may have been meant for. */
export type Misspelling<Item> = {
  item: Item;
  word: string;
  typos: number;
  isWholeKey: boolean;
};

/** A block's keys and their words, as three numbers each: letters, start, record. */
type WordsByLength = (number[] | undefined)[];

const wordsByBlock = new WeakMap<Block<unknown>, WordsByLength>();

/** One bit for each letter that a stretch of text holds. Letters may share a bit. */
const lettersIn = (text: string, from: number, to: number): number => {
  let letters = 0;
  for (let at = from; at < to; at++) letters |= 1 << text.charCodeAt(at);
  return letters;
};

const listWords = ({ fields, items, words }: Block<unknown>) => {
  const { text, starts } = fields;
  const byLength: WordsByLength = [];
  const add = (from: number, to: number, record: number) =>
    (byLength[to - from] ??= []).push(lettersIn(text, from, to), from, record);
  for (let record = 0; record < items.length; record++) {
    const start = starts[record] as number;
    const end = text.indexOf(FIELD_END, start);
    add(start, end, record);
    for (let from = start, to = start; words && from < end; from = to + 1) {
      to = words.spaced.indexOf(" ", from + 1) - 1;
      if (to > from && to - from < end - start) add(from, to, record);
    }
  }
  return byLength;
};

const hasOverTwoBits = (bits: number): boolean => {
  const lessOne = bits & (bits - 1);
  return (lessOne & (lessOne - 1)) !== 0;
};

/**
 * The edit distance, in which two letters the wrong way round are one typo.
 * It is exact only up to `allowed`.
 */
const countTypos = (typed: string, word: string, allowed: number): number => {
  let typos = distance(typed, word);
  if (typos > 2 * allowed) return typos;
  for (let at = 1; at < typed.length && typos > 1; at++) {
    const pair = typed.charAt(at) + typed.charAt(at - 1);
    if (!word.includes(pair)) continue;
    const mended = typed.slice(0, at - 1) + pair + typed.slice(at + 1);
    typos = Math.min(typos, 1 + countTypos(mended, word, allowed - 1));
  }
  return typos;
};

/** The keys and words of keys within two typos of a needle, or one of a short needle. */
export const findMisspelt = <Item>(
  block: Block<Item>,
  needle: string,
): Misspelling<Item>[] => {
  const byLength = wordsByBlock.get(block) ?? listWords(block);
  wordsByBlock.set(block, byLength);
  const { text, starts } = block.fields;
  const allowed = Math.min(MOST_TYPOS, needle.length >> 1);
  const typed = lettersIn(needle, 0, needle.length);
  const found: Misspelling<Item>[] = [];
  for (let extra = -allowed; extra <= allowed; extra++) {
    const length = needle.length + extra;
    const words = byLength[length] ?? [];
    for (let at = 0; at < words.length; at += 3) {
      // A typo loses at most one letter and gains at most one. That rules out
      // nearly every word for a small part of the edit distance's cost.
      const letters = words[at] as number;
      if (hasOverTwoBits(letters & ~typed) || hasOverTwoBits(typed & ~letters))
        continue;
      const from = words[at + 1] as number;
      const word = text.slice(from, from + length);
      const typos = countTypos(needle, word, allowed);
      if (typos > allowed) continue;
      const record = words[at + 2] as number;
      const isWholeKey =
        from === starts[record] && text[from + length] === FIELD_END;
      found.push({
        item: block.items[record] as Item,
        word,
        typos,
        isWholeKey,
      });
    }
  }
  return found;
};
