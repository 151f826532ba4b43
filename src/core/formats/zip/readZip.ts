import { Inflate, inflateSync, ZipPassThrough } from "fflate";
import { readDirectory, type ZipEntry } from "@/core/formats/zip/directory";
import { MAX_FILE_MEGABYTES, MEGABYTE } from "@/utils/constants/limits";
import { Refusal } from "@/utils/functions/problem";
import type { Work } from "@/utils/functions/work";

export { isZip } from "@/core/formats/zip/isZip";
export type { ZipEntry };

const METHOD = { stored: 0, deflated: 8 };
/** Small, since deflated bytes can grow a thousandfold. */
const PACKED_STEP = 2048;
const INFLATED_STEP = 16_384;
/** Up to here a stream's buffers cost more than inflating in one go. */
const LARGEST_UNSTREAMED = 65_536;
/** Twice the longest stored block, which is inflated only once it is whole. */
const LONGEST_SILENCE = 131_072;

const orDamaged = <Result>(read: () => Result): Result => {
  try {
    return read();
  } catch (cause) {
    throw new Refusal({ code: "zipDamaged" }, { cause });
  }
};

/** An archive's files, without its folders. It may throw a `Refusal`. */
export const listZip = (bytes: Uint8Array): ZipEntry[] =>
  orDamaged(() => readDirectory(bytes));

/** Refuses entries by the size that they state, before they are inflated. */
export const checkInflatedSize = (size: number): void => {
  if (size > MAX_FILE_MEGABYTES * MEGABYTE) {
    throw new Refusal({ code: "zipTooLarge", limit: MAX_FILE_MEGABYTES });
  }
};

/** Gives a function that turns each next piece of an entry into its content. */
const createInflater = (
  { size, packed }: ZipEntry,
  isWhole: boolean,
): ((piece: Uint8Array) => Uint8Array) => {
  if (packed.isEncrypted) throw new Refusal({ code: "zipEncrypted" });
  if (packed.method === METHOD.stored) return (piece) => piece;
  if (packed.method !== METHOD.deflated) {
    throw new Refusal({ code: "zipUnknownMethod" });
  }
  if (isWhole) {
    // The byte to spare shows an entry that is longer than it says.
    return (piece) => inflateSync(piece, { out: new Uint8Array(size + 1) });
  }
  let inflated = new Uint8Array(0);
  let silence = 0;
  const stream = new Inflate((content) => (inflated = content));
  return (piece) => {
    stream.push(piece);
    // The stream copies whatever follows its end again with every piece.
    silence = inflated.length > 0 ? 0 : silence + piece.length;
    if (silence > LONGEST_SILENCE) throw new Error("Data after the end");
    return inflated;
  };
};

/**
 * Hands over an entry's content piece by piece. That it was whole is known
 * only at the end. It may throw a `Refusal`.
 */
export function* streamEntry(
  bytes: Uint8Array,
  entry: ZipEntry,
  take: (piece: Uint8Array, offset: number) => void,
): Work<void> {
  const { size, packed } = entry;
  checkInflatedSize(size);
  const isWhole = Math.max(size, packed.size) <= LARGEST_UNSTREAMED;
  const step = isWhole ? packed.size : PACKED_STEP;
  const inflate = createInflater(entry, isWhole);
  const data = bytes.subarray(packed.start, packed.start + packed.size);
  // It counts and checksums what passes through it.
  const tally = new ZipPassThrough(entry.name);
  tally.ondata = () => {};

  for (let from = 0; from < data.length; from += step) {
    const content = orDamaged(() => inflate(data.subarray(from, from + step)));
    if (tally.size + content.length > size) {
      throw new Refusal({ code: "zipUnderstated" });
    }
    for (let at = 0; at < content.length; at += INFLATED_STEP) {
      const piece = content.subarray(at, at + INFLATED_STEP);
      take(piece, tally.size);
      tally.push(piece);
      yield tally.size / size;
    }
  }
  tally.push(new Uint8Array(0), true);
  if (tally.size !== size || tally.crc >>> 0 !== packed.checksum) {
    throw new Refusal({ code: "zipDamaged" });
  }
}

/** One entry's content. It may throw a `Refusal`. */
export function* inflateEntry(
  bytes: Uint8Array,
  entry: ZipEntry,
): Work<Uint8Array> {
  checkInflatedSize(entry.size);
  const content = new Uint8Array(entry.size);
  yield* streamEntry(bytes, entry, (piece, at) => content.set(piece, at));
  return content;
}
