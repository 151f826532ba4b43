export const FINGERPRINT_LENGTH = 8;

const FIRST_DIGIT = 48;

/**
 * 48 bits of a text's hash, as characters from "0" to "o". Stored bases hold
 * these, so the result must never change.
 */
export const fingerprint = (text: string): string => {
  let high = 1;
  let low = 1;
  for (let at = 0, { length } = text; at < length; at++) {
    const unit = text.charCodeAt(at);
    high = ((high + unit) * 1_000_003) | 0;
    low = ((low ^ unit) * 2_654_435) | 0;
  }
  return String.fromCharCode(
    FIRST_DIGIT + (high & 63),
    FIRST_DIGIT + ((high >>> 6) & 63),
    FIRST_DIGIT + ((high >>> 12) & 63),
    FIRST_DIGIT + ((high >>> 18) & 63),
    FIRST_DIGIT + ((high >>> 24) & 63),
    FIRST_DIGIT + ((low >>> 14) & 63),
    FIRST_DIGIT + ((low >>> 20) & 63),
    FIRST_DIGIT + (low >>> 26),
  );
};

export const NO_TEXT = fingerprint("");

/** One of several fingerprints that stand end to end. */
export const fingerprintAt = (prints: string, index: number): string =>
  prints.slice(index * FINGERPRINT_LENGTH, (index + 1) * FINGERPRINT_LENGTH);

/** Those of some columns, which must be in order. */
export const fingerprintsAt = (
  prints: string,
  columns: readonly number[],
): string =>
  columns.length * FINGERPRINT_LENGTH === prints.length
    ? prints
    : columns.reduce((some, at) => some + fingerprintAt(prints, at), "");

export const withFingerprint = (
  prints: string,
  index: number,
  print: string,
): string =>
  prints.slice(0, index * FINGERPRINT_LENGTH) +
  print +
  prints.slice((index + 1) * FINGERPRINT_LENGTH);
