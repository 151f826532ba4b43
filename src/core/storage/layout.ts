import { findUntouched } from "@/core/records/chunks";
import type { Part, Snapshot } from "@/core/storage/types";
import type { Work } from "@/utils/functions/work";

// Android cannot read back a value over 1 MB. A part is at most 192 KiB, at
// three UTF-8 bytes a code unit, so that one edit rewrites little.
const MAX_PART_LENGTH = 64 * 1024;
/** New parts leave room to grow. */
const FULL_PART_LENGTH = 56 * 1024;
const SMALL_PART_LENGTH = MAX_PART_LENGTH / 8;
const STORAGE_VERSION = 1;

type Manifest = {
  version: number;
  /** Lets another browser tab see a change that reused the same part numbers. */
  savedAt: string;
  parts: number[];
};

export const partKey = (key: string, number: number): string =>
  `${key}.${number}`;

export const isManifest = (value: unknown): value is Manifest => {
  const { version, parts } = (value ?? {}) as Partial<Manifest>;
  return (
    typeof version === "number" &&
    Array.isArray(parts) &&
    parts.every(Number.isInteger)
  );
};

export const isFromLaterVersion = (value: unknown): boolean =>
  Number((value as Partial<Manifest> | undefined)?.version) > STORAGE_VERSION;

type Piece<Item> = { items: readonly Item[]; json: string };

/** Serialises records as arrays that each fit in a part. */
function* cut<Item>(items: readonly Item[]): Work<Piece<Item>[]> {
  const pieces: Piece<Item>[] = [];
  // An edited part is first tried whole.
  let count = items.length <= 1024 ? items.length : 16;
  for (let at = 0; at < items.length;) {
    const some = items.slice(at, at + count);
    const json = JSON.stringify(some);
    const fits = json.length <= MAX_PART_LENGTH || some.length === 1;
    if (fits) {
      pieces.push({ items: some, json });
      at += some.length;
    }
    const fitting = Math.floor((some.length * FULL_PART_LENGTH) / json.length);
    count = Math.max(1, Math.min(fitting, 1024));
    yield at / items.length;
  }
  return pieces;
}

export type WritePlan<Item> = {
  snapshot: Snapshot<Item> & { head: string };
  /** Keys that the current head does not list, with their values. */
  newParts: [key: string, json: string][];
  /** Keys to remove once the new head is in place. */
  oldParts: string[];
};

/** Works out the writes that take a stored list to `records`. */
export function* planWrite<Item>(
  key: string,
  current: Snapshot<Item>,
  records: readonly Item[],
  savedAt: string,
): Work<WritePlan<Item>> {
  const inUse = new Set(current.listed);
  // The lowest free numbers, so what an interrupted save left is written over.
  let number = 0;
  const parts: Part<Item>[] = [];
  const newParts: WritePlan<Item>["newParts"] = [];
  let lastPiece: Piece<Item> | undefined;
  const hasRoom = (part: Part<Item>) => part.length < SMALL_PART_LENGTH;
  for (const stretch of findUntouched(current.parts, records, hasRoom)) {
    if ("kept" in stretch) {
      parts.push(stretch.kept);
      continue;
    }
    for (lastPiece of yield* cut(stretch.fresh)) {
      while (inUse.has(number)) number++;
      const { items, json } = lastPiece;
      newParts.push([partKey(key, number), json]);
      parts.push({ number: number++, items, length: json.length });
    }
  }

  const isSmall =
    parts.length === 0 ||
    (parts.length === 1 &&
      !!lastPiece &&
      lastPiece.json.length <= MAX_PART_LENGTH);
  const listed = isSmall ? [] : parts.map((part) => part.number);
  const manifest: Manifest = {
    version: STORAGE_VERSION,
    savedAt,
    parts: listed,
  };
  listed.forEach((kept) => inUse.delete(kept));
  return {
    snapshot: {
      records,
      head: isSmall ? (lastPiece?.json ?? "[]") : JSON.stringify(manifest),
      parts: isSmall ? [] : parts,
      listed,
      health: "sound",
    },
    newParts: isSmall ? [] : newParts,
    oldParts: [...inUse].map((old) => partKey(key, old)),
  };
}
