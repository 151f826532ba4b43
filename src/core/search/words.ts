// Punctuation and field ends. `\P{L}` would be far slower in Hermes.
const BETWEEN_WORDS =
  /[\0-\x1f!-/:-@[-`{-\xbf\u05be\u060c\u061b\u061f\u0964\u0965\u2010-\u206f\u3001-\u3003\u3008-\u301f\u30fb]/g;
const LONE_LETTER = / [^ ](?= )/g;

/** Where the words of a folded text lie. */
export type Words = {
  /** A space, then the text with a space for each character that parts words. */
  spaced: string;
  /** The offsets in the text of the words of one letter. */
  loneLetters: number[];
};

const toSpaced = (text: string) => ` ${text}`.replace(BETWEEN_WORDS, " ");

export const findWords = (text: string): Words => {
  const spaced = toSpaced(text);
  const lone = spaced.matchAll(LONE_LETTER);
  return { spaced, loneLetters: Array.from(lone, ({ index }) => index) };
};

/** The offsets at which a needle is a whole word of the text, in order. */
export const wholeWordOffsets = (
  text: string,
  { spaced, loneLetters }: Words,
  needle: string,
): number[] => {
  const word = `${toSpaced(needle)} `;
  // One letter matches most records, which leaves no time for a second scan.
  if (word[1] === needle)
    return loneLetters.filter((at) => text[at] === needle);
  const offsets: number[] = [];
  let at = spaced.indexOf(word);
  for (; at >= 0; at = spaced.indexOf(word, at + 1)) {
    // With spaces, "a.b" looks like "a-b".
    if (text.startsWith(needle, at)) offsets.push(at);
  }
  return offsets;
};
