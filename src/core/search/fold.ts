import { normalise } from "@/utils/functions/text";

/** Stored text never holds this, so a query cannot reach across two fields. */
export const FIELD_END = "\0";

const BEYOND_ASCII = /[^\0-\x7f]/;

/** Letters that do not decompose, and punctuation that keyboards swap in. */
const PLAIN_FORMS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ħ: "h",
  ŧ: "t",
  þ: "th",
  ı: "i",
  ς: "σ",
  "\u05f0": "\u05d5\u05d5",
  "\u05f1": "\u05d5\u05d9",
  "\u05f2": "\u05d9\u05d9",
  "\u05f3": "'",
  "\u05f4": '"',
  "\u0671": "\u0627",
  "\u06a9": "\u0643",
  "\u06cc": "\u064a",
  "‘": "'",
  "’": "'",
  ʼ: "'",
  "“": '"',
  "”": '"',
  "„": '"',
  "‐": "-",
  "–": "-",
  "—": "-",
};

// Accents, Hebrew and Arabic vowel points, and characters that show nothing.
const IGNORED =
  "\u00ad\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7" +
  "\u0640\u064b-\u065f\u0670\u200b-\u200f\ufe0f";
// These marks spell another letter (й, ї, ў, が), which is put together again.
const OWN_LETTER = "[иу]\u0306|і\u0308|[\u3041-\u30fe][\u3099\u309a]";
const REPLACED = `[${IGNORED}${Object.keys(PLAIN_FORMS).join("")}]`;
// The lookahead halves the time in Hermes, which tries each choice everywhere.
const TO_REPLACE = new RegExp(
  `(?=${BEYOND_ASCII.source})(?:${REPLACED}|${OWN_LETTER})`,
  "g",
);

const composed: Record<string, string> = {};
const plainForm = (found: string): string =>
  found.length === 1
    ? (PLAIN_FORMS[found] ?? "")
    : (composed[found] ??= found.normalize("NFC"));

/**
 * Text as search compares it: without case, accents or width. Korean syllables
 * stay apart as letters, so one that is half typed matches.
 */
export const fold = (text: string): string =>
  BEYOND_ASCII.test(text)
    ? normalise(text, "NFKD").toLowerCase().replace(TO_REPLACE, plainForm)
    : text.toLowerCase();

/** Folds many single fields for the price of one native call. */
export const foldAll = (texts: readonly string[]): string[] =>
  fold(texts.join(FIELD_END)).split(FIELD_END);
