import { fold } from "@/core/search/fold";
import { abridge, wholeCharacterAt } from "@/utils/functions/text";

export type Excerpt = { before: string; match: string; after: string };

const SHOWN_CHARACTERS = 300;
const LEAD_IN = 16;

/** The last offset in `text` before which it folds to at most `length`. */
const offsetAtFoldedLength = (text: string, length: number): number => {
  let low = 0;
  let high = text.length;
  let remaining = length;
  while (low < high) {
    let middle = wholeCharacterAt(text, Math.ceil((low + high) / 2));
    if (middle === low) middle += 2;
    const size = fold(text.slice(low, middle)).length;
    if (size <= remaining) {
      remaining -= size;
      low = middle;
    } else {
      high = wholeCharacterAt(text, middle - 1);
    }
  }
  return low;
};

/** Where the needle lies in unfolded text, widened to whole characters. */
const locate = (text: string, needle: string) => {
  const at = needle === "" ? -1 : fold(text).indexOf(needle);
  if (at < 0) return undefined;
  const start = offsetAtFoldedLength(text, at);
  let end = offsetAtFoldedLength(text, at + needle.length);
  if (!fold(text.slice(start, end)).includes(needle)) {
    end += (text.codePointAt(end) ?? 0) > 0xffff ? 2 : 1;
  }
  return { start, end };
};

/**
 * The part of a text to show in a row, split around the match. Where the match
 * lies past the first line or past `visible` characters, it starts near it.
 */
export const excerptAround = (
  text: string,
  needle: string,
  visible: number,
): Excerpt => {
  const found = locate(text, needle);
  if (!found) {
    return { before: abridge(text, SHOWN_CHARACTERS), match: "", after: "" };
  }
  const { start, end } = found;
  const lineStart = start === 0 ? 0 : text.lastIndexOf("\n", start - 1) + 1;
  const from =
    end - lineStart > visible && start - lineStart > LEAD_IN
      ? wholeCharacterAt(text, start - LEAD_IN)
      : lineStart;
  return {
    before: (from > 0 ? "…" : "") + text.slice(from, start),
    match: text.slice(start, end),
    after: abridge(text.slice(end), SHOWN_CHARACTERS),
  };
};
