import { Zip, ZipDeflate } from "fflate";
import clamp from "lodash/clamp";
import sumBy from "lodash/sumBy";
import { MAX_FILE_MEGABYTES, MEGABYTE } from "@/utils/constants/limits";
import { Refusal } from "@/utils/functions/problem";
import { each, type Work } from "@/utils/functions/work";

export type NewZipEntry = {
  name: string;
  bytes: Uint8Array;
  modifiedAt?: number;
};

const STEP = 8192;
/** Below this, setting up the compressor costs more than it saves. */
const SMALLEST_COMPRESSED = 1024;

const UNIX_FILE = { os: 3, attrs: 0o100644 << 16 };

/** Zip keeps local time from 1980, and fflate writes it up to 2099. */
const toZipRange = (time: number) =>
  clamp(time, +new Date(1980, 0, 1), +new Date(2099, 11, 31));

export function* concatenate(pieces: readonly Uint8Array[]): Work<Uint8Array> {
  const whole = new Uint8Array(sumBy(pieces, "length"));
  let at = 0;
  yield* each(pieces, (piece) => {
    whole.set(piece, at);
    at += piece.length;
  });
  return whole;
}

/** An archive of the entries, in their order. Refuses what Import would. */
export function* writeZip(entries: readonly NewZipEntry[]): Work<Uint8Array> {
  const pieces: Uint8Array[] = [];
  const archive = new Zip((error, piece) => {
    if (error) throw error;
    pieces.push(piece);
  });
  const total = sumBy(entries, ({ bytes }) => bytes.length);
  if (total > MAX_FILE_MEGABYTES * MEGABYTE)
    throw new Refusal({ code: "exportTooLarge", limit: MAX_FILE_MEGABYTES });
  let done = 0;

  for (const { name, bytes, modifiedAt = Date.now() } of entries) {
    const level = bytes.length < SMALLEST_COMPRESSED ? 0 : 1;
    const file = new ZipDeflate(name, { level, mem: 3 });
    file.mtime = toZipRange(modifiedAt);
    // Otherwise `unzip` reads the name in a DOS code page.
    Object.assign(file, UNIX_FILE);
    archive.add(file);
    for (let from = 0; from <= bytes.length; from += STEP) {
      const piece = bytes.subarray(from, from + STEP);
      file.push(piece, piece.length < STEP);
      done += piece.length;
      yield done / (total || 1);
    }
  }
  archive.end();
  return yield* concatenate(pieces);
}
