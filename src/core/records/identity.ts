import { v7 } from "uuid";

const ID_BYTES = 16;
/** The most that one `getRandomValues` call gives. */
const MAX_BLOCK_BYTES = 65_536;

let lastTime = 0;

/** The time now. It never repeats, so it tells one change from the next. */
export const nextStamp = (): string => {
  const now = Date.now();
  // A clock that was set back is followed, or every stamp would stay ahead.
  lastTime = now <= lastTime && lastTime - now < 1000 ? lastTime + 1 : now;
  return new Date(lastTime).toISOString();
};

/**
 * Returns a maker of ascending ids, which keeps an import in its file's order.
 * Random bytes come in blocks, since each fetch is a blocking native call.
 */
export const createIdSource = (stamp: string): (() => string) => {
  const msecs = Date.parse(stamp);
  let seq = 0;
  let block = new Uint8Array(0);
  let used = 0;
  return () => {
    if (used === block.length) {
      const size = Math.min(MAX_BLOCK_BYTES, ID_BYTES * (seq + 1));
      block = crypto.getRandomValues(new Uint8Array(size));
      used = 0;
    }
    const random = block.subarray(used, (used += ID_BYTES));
    return v7({ msecs, seq: seq++, random });
  };
};
