import { localDay } from "@/utils/functions/dates";

const UNSAFE = /[\0-\x1f\x7f/\\:*?"<>|%#\u202a-\u202e\u2066-\u2069]+/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;
// File systems allow 255 bytes, and a character takes up to four.
const MAX_CHARACTERS = 50;

/** Users' text as a file name without its extension; may come out empty. */
export const toFileName = (text: string): string =>
  [
    ...text
      .replace(UNSAFE, " ")
      .replace(/\s+/g, " ")
      .replace(/^[. ]+/, ""),
  ]
    .slice(0, MAX_CHARACTERS)
    .join("")
    .replace(/[. ]+$/, "")
    .replace(WINDOWS_DEVICE, "$1_");

/** "dictionary-2027-01-06.txt", or "dictionary-Food-2027-01-06.txt". */
export const datedFileName = (
  kind: string,
  extension: string,
  date: Date,
  subject = "",
): string =>
  `${[kind, toFileName(subject), localDay(date)].filter(Boolean).join("-")}.${extension}`;

export const withoutExtension = (name: string): string =>
  name.replace(/(.)\.[a-z0-9]{1,8}$/i, "$1");

/** The name, numbered if that is needed to keep an existing file. */
export const unusedFileName = (
  name: string,
  taken: readonly string[],
): string => {
  const lowercase = new Set(taken.map((other) => other.toLowerCase()));
  const stem = withoutExtension(name);
  let candidate = name;
  for (let copy = 2; lowercase.has(candidate.toLowerCase()); copy++) {
    candidate = `${stem} (${copy})${name.slice(stem.length)}`;
  }
  return candidate;
};
