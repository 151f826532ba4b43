import { fold } from "@/core/search/fold";
import { isSameLetter } from "@/utils/functions/collation";

export type LetterMark = { letter: string; index: number };

const NOT_A_LETTER = "#";
const HAN_RANGES = 6;
/** The kana of each row, under the first of them. */
const KANA_ROWS = [
  "あいうえおぁぃぅぇぉアイウエオァィゥェォ",
  "かきくけこゕゖカキクケコヵヶ",
  "さしすせそサシスセソ",
  "たちつてとっタチツテトッ",
  "なにぬねのナニヌネノ",
  "はひふへほハヒフヘホ",
  "まみむめもマミムメモ",
  "やゆよゃゅょヤユヨャュョ",
  "らりるれろラリルレロ",
  "わゐゑをんゎワヰヱヲンヮ",
];
/** Hangul's 19 first consonants from U+1100 on, a doubled one as its single. */
const HANGUL_INITIALS = "ㄱㄱㄴㄷㄷㄹㅁㅂㅂㅅㅅㅇㅈㅈㅊㅋㅌㅍㅎ";

const initialOf = (character: string): string => {
  if (!/\p{L}/u.test(character)) return NOT_A_LETTER;
  const bare = character.normalize("NFKD").charAt(0);
  const group =
    HANGUL_INITIALS[bare.charCodeAt(0) - 0x1100] ??
    KANA_ROWS.find((row) => row.includes(bare))?.[0];
  if (group) return group;
  const plain = [...fold(character)][0] ?? character;
  const letter = isSameLetter(plain, character) ? plain : character;
  const capital = letter.toUpperCase();
  return capital.length === letter.length ? capital : letter;
};

/** Han has thousands of first characters, so they are shown as a few ranges. */
const toRanges = (marks: LetterMark[]): LetterMark[] => {
  const size = Math.ceil(marks.length / HAN_RANGES);
  return marks.flatMap((first, at) => {
    if (at % size !== 0) return [];
    const last = marks[Math.min(at + size, marks.length) - 1] ?? first;
    return last === first
      ? first
      : { ...first, letter: `${first.letter}–${last.letter}` };
  });
};

/** Where each initial starts in an A–Z list, in whatever scripts it uses. */
export const findLetters = (
  entries: readonly { key: string }[],
): LetterMark[] => {
  const seen = new Set<number>();
  const marks = new Map<string, LetterMark>();
  const han: LetterMark[] = [];
  let last = "";
  entries.forEach(({ key }, index) => {
    const code = key.codePointAt(0) ?? 0;
    if (seen.has(code)) return;
    seen.add(code);
    const character = String.fromCodePoint(code);
    if (/\p{Script=Han}/u.test(character)) {
      han.push({ letter: character, index });
      return;
    }
    const letter = initialOf(character);
    if (marks.has(letter) || isSameLetter(letter, last)) return;
    last = letter;
    marks.set(letter, { letter, index });
  });
  return [...marks.values(), ...toRanges(han)].sort(
    (a, b) => a.index - b.index,
  );
};
