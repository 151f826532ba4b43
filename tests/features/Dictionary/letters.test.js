import { findLetters } from "@/features/Dictionary/services/letters";
import { compareAlphabetically } from "@/utils/functions/collation";

const lettersOf = (keys) =>
  findLetters(keys.sort(compareAlphabetically).map((key) => ({ key }))).map(
    ({ letter, index }) => `${letter}${index}`,
  );

test.each([
  ["kana by row", "いぬ エビ ぎん ココア ﾊﾟﾝ ん", ["あ0", "か2", "は4", "わ5"]],
  [
    "Hangul by first consonant",
    "가방 고기 꽃 나무 한국",
    ["ㄱ0", "ㄴ3", "ㅎ4"],
  ],
  ["scripts side by side", "1st apple Äpfel ёж 猫", ["#0", "A1", "Е3", "猫4"]],
])("%s", (_name, keys, letters) => {
  expect(lettersOf(keys.split(" "))).toEqual(letters);
});

test("Han characters fall into a few ranges", () => {
  const keys = Array.from({ length: 600 }, (_, at) =>
    String.fromCharCode(0x4e00 + at),
  );
  const letters = lettersOf(keys);
  expect(letters).toHaveLength(6);
  expect(letters[1]).toBe(`${keys[100]}–${keys[199]}100`);
});
