import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding-lite.js";
import range from "lodash/range";
import { MAX_FILE_MEGABYTES, MEGABYTE } from "@/utils/constants/limits";
import { type Problem, Refusal } from "@/utils/functions/problem";

const SIGNATURES: [RegExp, Problem["code"]][] = [
  [/^(PK\x03\x04|\xd0\xcf\x11\xe0|\{\\rtf)/, "isWorkbook"],
  [/^%PDF-/, "isPdf"],
  [
    /^(\x89PNG|\xff\xd8\xff|GIF8[79]a[^]{6}\0|RIFF[^]{4}WEBP|\0\0\0.ftyp|II\*\0|MM\0\*)/,
    "isPicture",
  ],
];

/** In Hermes the decoder makes a string of three times its input, which must fit. */
const BYTES_AT_ONCE = 16 * MEGABYTE;

/** Refuses a file by its size, so that it need not be read. */
export const checkFileSize = (
  bytes: number,
  limit: number = MAX_FILE_MEGABYTES,
): void => {
  if (bytes > limit * MEGABYTE) {
    throw new Refusal({ code: "fileTooLarge", limit });
  }
};

/** A file's first bytes, a character each, to tell its kind by. */
export const startOf = (bytes: Uint8Array): string =>
  String.fromCharCode(...bytes.subarray(0, 16));

const decodeStrictly = (bytes: Uint8Array): string => {
  try {
    const encoding = getBOMEncoding(bytes) ?? "utf-8";
    const decoder = new TextDecoder(encoding, { fatal: true });
    return range(0, bytes.length, BYTES_AT_ONCE)
      .map((from) => {
        const to = from + BYTES_AT_ONCE;
        return decoder.decode(bytes.subarray(from, to), {
          stream: to < bytes.length,
        });
      })
      .join("");
  } catch (cause) {
    throw new Refusal({ code: "notUtf8" }, { cause });
  }
};

/** A file's text. Refuses whatever is not text in UTF-8 or marked UTF-16. */
export const decodeFile = (bytes: Uint8Array): string => {
  const start = startOf(bytes);
  const kind = SIGNATURES.find(([signature]) => signature.test(start));
  if (kind) throw new Refusal({ code: kind[1] });
  const text = decodeStrictly(bytes);
  if (text.includes("\0")) throw new Refusal({ code: "notUtf8" });
  return text;
};
