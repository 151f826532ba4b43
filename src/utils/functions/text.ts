import type { FieldName, Problem } from "@/utils/functions/problem";

// `normalize` is a native call, and never changes a text made only of these:
// Latin, Greek, Cyrillic, Hebrew and Arabic letters, kana, Han and Hangul.
const MAY_NEED_CLEANING =
  /[^\x01-\x0c\x0e-\u02ff\u0388-\u0482\u05d0-\u05f4\u0620-\u064a\u2010-\u2027\u3001-\u3029\u3041-\u3096\u30a0-\u30ff\u4e00-\u9fff\uac00-\ud7a3]/;
// A file that holds one of these would be refused as damaged when re-imported.
const PAIR_OR_DAMAGE = /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;
const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;
const RIGHT_TO_LEFT_FIRST = /^\P{L}*[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u;

export const withLineFeeds = (text: string): string =>
  text.includes("\r") ? text.replace(/\r\n?/g, "\n") : text;

/** Text as it is stored: NFC, LF line ends, damaged characters as "?". */
export const cleanText = (text: string): string =>
  MAY_NEED_CLEANING.test(text)
    ? withLineFeeds(text)
        .replace(PAIR_OR_DAMAGE, (found) => (found.length === 2 ? found : "?"))
        .normalize("NFC")
    : text;

export const cleanAndTrim = (text: string): string => cleanText(text).trim();

/** Checks cleaned text against a field's limits, counted in code points. */
export const checkLength = (
  field: FieldName,
  text: string,
  limit: number,
  isRequired = false,
): Problem | undefined => {
  if (isRequired && text === "") return { code: "required", field };
  if (text.length <= limit) return undefined;
  const { length } = text.replace(SURROGATE_PAIR, "_");
  return length > limit ? { code: "tooLong", field, length, limit } : undefined;
};

export const firstLine = (text: string): string => {
  const end = text.indexOf("\n");
  return end < 0 ? text : text.slice(0, end);
};

/** Moves an offset back if it would cut a surrogate pair in two. */
export const wholeCharacterAt = (text: string, offset: number): number =>
  (text.charCodeAt(offset) & 0xfc00) === 0xdc00 ? offset - 1 : offset;

/** Shortens text for display. Stored text is never cut. */
export const abridge = (text: string, length: number): string =>
  text.length > length
    ? `${text.slice(0, wholeCharacterAt(text, length))}…`
    : text;

/** Whether the text's first letter belongs to a right-to-left script. */
export const isRightToLeft = (text: string): boolean =>
  RIGHT_TO_LEFT_FIRST.test(text.slice(0, 100));

export const compareCodeUnits = (a: string, b: string): number =>
  a < b ? -1 : a > b ? 1 : 0;
