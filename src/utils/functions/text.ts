import type { FieldName, Problem } from "@/utils/functions/problem";

// `normalize` is a native call, and never changes a text made only of these:
// Latin, Greek, Cyrillic, Hebrew and Arabic letters, kana, Han and Hangul.
const MAY_NEED_CLEANING =
  /[^\x01-\x0c\x0e-\u02ff\u0388-\u0482\u05d0-\u05f4\u0620-\u064a\u2010-\u2027\u3001-\u3029\u3041-\u3096\u30a0-\u30ff\u4e00-\u9fff\uac00-\ud7a3]/;
// A file that holds one of these would be refused as damaged when re-imported.
const PAIR_OR_DAMAGE = /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;
const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;
const RIGHT_TO_LEFT_FIRST = /^\P{L}*[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u;

const LONG_RUN = 256;
// The two half-width kana signs become marks in NFKD. An unbounded repeat would
// overflow the matcher's stack, so a run is taken a stretch at a time.
const STRETCH_OF_MARKS = /[\p{M}\uff9e\uff9f]{1,256}/gu;
const MARKS_HERE = /[\p{M}\uff9e\uff9f]{32}/uy;

export const withLineFeeds = (text: string): string =>
  text.includes("\r") ? text.replace(/\r\n?/g, "\n") : text;

/** Moves an offset back if it would cut a surrogate pair in two. */
export const wholeCharacterAt = (text: string, offset: number): number =>
  (text.charCodeAt(offset) & 0xfc00) === 0xdc00 ? offset - 1 : offset;

/** Looks only at places so close together that no long run fits between them. */
const mayHoldLongRun = (text: string): boolean => {
  for (let at = LONG_RUN / 2; at < text.length; at += LONG_RUN / 2) {
    MARKS_HERE.lastIndex = wholeCharacterAt(text, at);
    if (MARKS_HERE.test(text)) return true;
  }
  return false;
};

/**
 * `normalize` in linear time. It sorts each run of combining marks in quadratic
 * time, so a run far longer than any language has is left as it is.
 */
export const normalise = (text: string, form: "NFC" | "NFKD"): string => {
  if (!mayHoldLongRun(text)) return text.normalize(form);
  let result = "";
  let done = 0;
  for (const { 0: marks, index } of text.matchAll(STRETCH_OF_MARKS)) {
    const continuesRun = done > 0 && index === done;
    if (marks.length < LONG_RUN && !continuesRun) continue;
    result += text.slice(done, index).normalize(form) + marks;
    done = index + marks.length;
  }
  return result + text.slice(done).normalize(form);
};

/** Text as it is stored: NFC, LF line ends, damaged characters as "?". */
export const cleanText = (text: string): string =>
  MAY_NEED_CLEANING.test(text)
    ? normalise(
        withLineFeeds(text).replace(PAIR_OR_DAMAGE, (found) =>
          found.length === 2 ? found : "?",
        ),
        "NFC",
      )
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
