import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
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

/** Refuses a file by its size, so that it need not be read. */
export const checkFileSize = (
  bytes: number,
  limit: number = MAX_FILE_MEGABYTES,
): void => {
  if (bytes > limit * MEGABYTE) {
    throw new Refusal({ code: "fileTooLarge", limit });
  }
};

/** A file's text. Refuses whatever is not text in UTF-8 or marked UTF-16. */
export const decodeFile = (bytes: Uint8Array): string => {
  const start = String.fromCharCode(...bytes.subarray(0, 16));
  const kind = SIGNATURES.find(([signature]) => signature.test(start));
  if (kind) throw new Refusal({ code: kind[1] });
  const text = legacyHookDecode(bytes, "utf-8");
  if (text.includes("\ufffd") || text.includes("\0")) {
    throw new Refusal({ code: "notUtf8" });
  }
  return text;
};
