// Soft hyphen, zero-width spaces and direction marks. Joiners tell words apart.
const UNSEEN =
  /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const MAY_DIFFER =
  /[\t-\r\u00a0\u00ad\u061c\u1680\u2000-\u2069\u3000\ufeff]| {2}/;

/** What keys have in common that differ only in what cannot be seen. */
export const lookAlikeKey = (key: string): string =>
  MAY_DIFFER.test(key)
    ? key
        .replace(UNSEEN, "")
        .replace(/\s+/g, " ")
        .replace(/[‘’]/g, "'")
        .trim() || key
    : key;
