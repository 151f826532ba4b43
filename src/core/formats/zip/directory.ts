import { utf8toStringLoose } from "@exodus/bytes/utf8.js";
import sumBy from "lodash/sumBy";
import type { Work } from "@/utils/functions/work";

/** A file in an archive. */
export type ZipEntry = {
  /** Its path, with `/` between folders. */
  name: string;
  /** In bytes, once inflated. */
  size: number;
  modifiedAt?: number;
  packed: {
    start: number;
    size: number;
    method: number;
    checksum: number;
    isEncrypted: boolean;
  };
};

const SIGNATURE = {
  file: 0x04034b50,
  entry: 0x02014b50,
  end: 0x06054b50,
  zip64Locator: 0x07064b50,
};
const EXTRA = { zip64: 0x0001, unixTime: 0x5455, unicodeName: 0x7075 };
const END_LENGTH = 22;
const LONGEST_COMMENT = 0xffff;
const SEE_ZIP64 = 0xffffffff;

// Code page 850, in which Western Windows names what it zips. The Encoding
// Standard, and so the decoding library, does not have it.
const DOS_UPPER_HALF =
  "ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜø£Ø×ƒáíóúñÑªº¿®¬½¼¡«»░▒▓│┤ÁÂÀ©╣║╗╝¢¥┐└┴┬├─┼ãÃ╚╔╩╦╠═╬¤ðÐÊËÈıÍÎÏ┘┌█▄¦Ì▀ÓßÔÒõÕµþÞÚÛÙýÝ¯´\xad±‗¾¶§÷¸°¨·¹³²■\xa0";

const decodeName = (bytes: Uint8Array, isMarkedUtf8: boolean): string => {
  // macOS writes UTF-8 without saying so.
  const text = utf8toStringLoose(bytes);
  if (isMarkedUtf8 || !text.includes("\ufffd")) return text;
  return Array.from(
    bytes,
    (byte) => DOS_UPPER_HALF[byte - 128] ?? String.fromCharCode(byte),
  ).join("");
};

/** Local time, to two seconds. Programs that keep no date write 1980. */
const fromDosTime = (date: number, time: number): number | undefined =>
  date >> 9 === 0
    ? undefined
    : new Date(
        1980 + (date >> 9),
        ((date >> 5) & 15) - 1,
        date & 31,
        time >> 11,
        (time >> 5) & 63,
        (time & 31) * 2,
      ).getTime();

/**
 * The files that an archive's central directory lists. fflate does not say
 * where their data lies, which inflating one of them in steps needs.
 * Throws where the directory points outside the archive.
 */
export function* readDirectory(bytes: Uint8Array): Work<ZipEntry[]> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const u16 = (at: number) => view.getUint16(at, true);
  const u32 = (at: number) => view.getUint32(at, true);
  const u64 = (at: number) => u32(at) + u32(at + 4) * 2 ** 32;
  const expectSignature = (at: number, name: keyof typeof SIGNATURE) => {
    if (u32(at) !== SIGNATURE[name]) throw new Error(`No ${name} at ${at}`);
  };

  const readEntry = (at: number): ZipEntry => {
    expectSignature(at, "entry");
    const flags = u16(at + 8);
    const extras = at + 46 + u16(at + 28);
    const extrasEnd = extras + u16(at + 30);
    const findExtra = (id: number) => {
      for (let next = extras; next + 4 < extrasEnd; next += 4 + u16(next + 2)) {
        if (u16(next) === id) return next + 4;
      }
      return undefined;
    };

    let wide = findExtra(EXTRA.zip64);
    const widen = (value: number) => {
      if (value !== SEE_ZIP64 || wide === undefined) return value;
      wide += 8;
      return u64(wide - 8);
    };
    const size = widen(u32(at + 24));
    const packedSize = widen(u32(at + 20));
    const file = widen(u32(at + 42));
    expectSignature(file, "file");
    // A name has no checksum, but it stands before the file's data too.
    const rawName = bytes.subarray(at + 46, extras);
    if (rawName.some((byte, index) => byte !== bytes[file + 30 + index])) {
      throw new Error(`Another name at ${file}`);
    }

    const unicode = findExtra(EXTRA.unicodeName);
    const name = unicode
      ? decodeName(
          bytes.subarray(unicode + 5, unicode + u16(unicode - 2)),
          true,
        )
      : decodeName(rawName, (flags & 0x800) !== 0);
    const unixTime = findExtra(EXTRA.unixTime);
    return {
      name: name.replace(/\\/g, "/").replace(/^(\.?\/)+/, ""),
      size,
      modifiedAt:
        unixTime && view.getUint8(unixTime) & 1
          ? u32(unixTime + 1) * 1000
          : fromDosTime(u16(at + 14), u16(at + 12)),
      packed: {
        start: file + 30 + u16(file + 26) + u16(file + 28),
        size: packedSize,
        method: u16(at + 10),
        checksum: u32(at + 16),
        isEncrypted: (flags & 1) !== 0,
      },
    };
  };

  let end = bytes.length - END_LENGTH;
  const earliest = end - LONGEST_COMMENT;
  while (end > earliest && u32(end) !== SIGNATURE.end) end--;
  expectSignature(end, "end");
  const isZip64 = end >= 20 && u32(end - 20) === SIGNATURE.zip64Locator;
  const first = isZip64 ? u64(u64(end - 12) + 48) : u32(end + 16);
  // The count of entries is not used, since it wraps at 65,536 without zip64.
  const last = first + (isZip64 ? u64(u64(end - 12) + 40) : u32(end + 12));

  const entries: ZipEntry[] = [];
  for (
    let at = first;
    at < last;
    at += 46 + u16(at + 28) + u16(at + 30) + u16(at + 32)
  ) {
    entries.push(readEntry(at));
    yield 0;
  }
  if (sumBy(entries, ({ packed }) => packed.size) > bytes.length) {
    throw new Error("The entries overlap");
  }
  return entries.filter(({ name }) => name !== "" && !name.endsWith("/"));
}
