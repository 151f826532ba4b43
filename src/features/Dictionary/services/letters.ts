import { fold } from "@/core/search/fold";
import { isSameLetter } from "@/utils/functions/collation";

export type LetterMark = { letter: string; index: number };

/** Chinese has thousands of first characters. */
const MAX_IDEOGRAPHS = 60;
const NOT_A_LETTER = "#";

const initialOf = (character: string): string => {
  if (!/\p{L}/u.test(character)) return NOT_A_LETTER;
  // Korean is looked up by a syllable's first consonant.
  if (/[가-힣]/.test(character)) return fold(character).charAt(0);
  const plain = [...fold(character)][0] ?? character;
  const letter = isSameLetter(plain, character) ? plain : character;
  const capital = letter.toUpperCase();
  return capital.length === letter.length ? capital : letter;
};

/** Where each initial starts in an A–Z list, in whatever scripts it uses. */
export const findLetters = (
  entries: readonly { key: string }[],
): LetterMark[] => {
  const seen = new Set<number>();
  const marks = new Map<string, LetterMark>();
  let last = "";
  entries.forEach(({ key }, index) => {
    const code = key.codePointAt(0) ?? 0;
    if (seen.has(code)) return;
    seen.add(code);
    const letter = initialOf(String.fromCodePoint(code));
    if (marks.has(letter) || isSameLetter(letter, last)) return;
    last = letter;
    marks.set(letter, { letter, index });
  });

  // Scripts without an alphabet are thinned out; alphabets are kept whole.
  const all = [...marks.values()];
  const isIdeograph = ({ letter }: LetterMark) =>
    /\p{Script=Han}/u.test(letter);
  const stride = Math.ceil(all.filter(isIdeograph).length / MAX_IDEOGRAPHS);
  let ideographs = 0;
  return all.filter(
    (mark) => !isIdeograph(mark) || ideographs++ % stride === 0,
  );
};
