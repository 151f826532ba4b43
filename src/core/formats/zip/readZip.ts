import { crc32 } from "@exodus/bytes/crc.js";
import { Inflate, inflateSync, ZipPassThrough } from "fflate";
import { readDirectory, type ZipEntry } from "@/core/formats/zip/directory";
import { MAX_FILE_MEGABYTES, MEGABYTE } from "@/utils/constants/limits";
import { Refusal } from "@/utils/functions/problem";
import type { Work } from "@/utils/functions/work";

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
export function* listZip(bytes: Uint8Array): Work<ZipEntry[]> {
  try {
    return yield* readDirectory(bytes);
  } catch (cause) {
    throw new Refusal({ code: "zipDamaged" }, { cause });
  }
}

/** Refuses entries by the size that they state, before they are inflated. */
export const checkInflatedSize = (size: number): void => {
  if (size > MAX_FILE_MEGABYTES * MEGABYTE) {
    throw new Refusal({ code: "zipTooLarge", limit: MAX_FILE_MEGABYTES });
  }
};

/** Yields an entry's content in order, and returns its checksum. */
type Contents = Generator<Uint8Array, number, void>;

function* inflateWhole(data: Uint8Array, { size, packed }: ZipEntry): Contents {
  // The byte to spare shows an entry that is longer than it says.
  const content =
    packed.method === METHOD.stored
      ? data
      : inflateSync(data, { out: new Uint8Array(size + 1) });
  yield content;
  return crc32(content);
}

function* inflateInPieces(
  data: Uint8Array,
  { name, packed }: ZipEntry,
): Contents {
  let content = data;
  let silence = 0;
  const stream = new Inflate((inflated) => (content = inflated));
  // Unlike `crc32`, it takes its input in pieces.
  const checksum = new ZipPassThrough(name);
  checksum.ondata = () => {};
  for (let from = 0; from < data.length; from += PACKED_STEP) {
    const piece = data.subarray(from, from + PACKED_STEP);
    if (packed.method === METHOD.stored) content = piece;
    else stream.push(piece);
    // The stream copies whatever follows its end again with every piece.
    silence = content.length > 0 ? 0 : silence + piece.length;
    if (silence > LONGEST_SILENCE) throw new Error("Data after the end");
    checksum.push(content, from + PACKED_STEP >= data.length);
    yield content;
  }
  return checksum.crc >>> 0;
}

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
  if (packed.isEncrypted) throw new Refusal({ code: "zipEncrypted" });
  if (!Object.values(METHOD).includes(packed.method)) {
    throw new Refusal({ code: "zipUnknownMethod" });
  }
  const data = bytes.subarray(packed.start, packed.start + packed.size);
  const isSmall = Math.max(size, packed.size) <= LARGEST_UNSTREAMED;
  const contents = (isSmall ? inflateWhole : inflateInPieces)(data, entry);

  for (let offset = 0; ;) {
    const { done, value } = orDamaged(() => contents.next());
    if (done) {
      if (offset === size && value === packed.checksum) return;
      throw new Refusal({ code: "zipDamaged" });
    }
    if (offset + value.length > size)
      throw new Refusal({ code: "zipUnderstated" });
    for (let at = 0; at < value.length; at += INFLATED_STEP) {
      const piece = value.subarray(at, at + INFLATED_STEP);
      take(piece, offset);
      offset += piece.length;
      yield offset / size;
    }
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
