import range from "lodash/range";
import { wholeCharacterAt } from "@/utils/functions/text";
import type { KeyValueStore } from "@/utils/services/storage/types";

/** At three UTF-8 bytes a code unit, under the 1 MB that Android reads back. */
const PIECE_LENGTH = 256 * 1024;
const PIECE_COUNT = /^\{"pieces":(\d{1,4})\}$/;
const PIECE_KEY = /^(.+)\+(\d+)$/;
/** No JSON holds this, so a piece that is gone shows as damage. */
const GAP = "\x1a";

const countIn = (text: string | null) =>
  Number(PIECE_COUNT.exec(text ?? "")?.[1] ?? 0);
const pieceKey = (key: string, number: number) => `${key}+${number}`;

export const isPieceKey = (key: string): boolean => PIECE_KEY.test(key);

/**
 * Stores a long value, such as one huge record or a journal, in pieces. That is
 * safe only for a key not yet in use; a head, which is written over, is short.
 */
export const withLongValues = (store: KeyValueStore): KeyValueStore => {
  const knownCounts = new Map<string, number>();

  const setPieces = async (key: string, text: string) => {
    let pieces = 0;
    for (let from = 0; from < text.length; pieces++) {
      const to = wholeCharacterAt(text, from + PIECE_LENGTH);
      knownCounts.set(key, pieces + 1);
      await store.setItem(pieceKey(key, pieces), text.slice(from, to));
      from = to;
    }
    await store.setItem(key, JSON.stringify({ pieces }));
  };

  return {
    ...store,
    getItem: async (key) => {
      const text = await store.getItem(key);
      const count = countIn(text);
      if (count === 0) return text;
      knownCounts.set(key, count);
      const pieces = await Promise.all(
        range(count).map((number) => store.getItem(pieceKey(key, number))),
      );
      return pieces.map((piece) => piece ?? GAP).join("");
    },
    setItem: (key, text) =>
      text.length > PIECE_LENGTH
        ? setPieces(key, text)
        : store.setItem(key, text),
    removeItem: async (key) => {
      await store.removeItem(key);
      for (const number of range(knownCounts.get(key) ?? 0)) {
        await store.removeItem(pieceKey(key, number));
      }
      knownCounts.delete(key);
    },
    /** Of the pieces, it lists only those that belong to no value. */
    keys: async () => {
      const keys: string[] = [];
      for (const key of await store.keys()) {
        const [, owner, number] = PIECE_KEY.exec(key) ?? [];
        if (!owner || Number(number) >= countIn(await store.getItem(owner)))
          keys.push(key);
      }
      return keys;
    },
  };
};
