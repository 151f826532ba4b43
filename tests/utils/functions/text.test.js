import range from "lodash/range";
import { cleanText } from "@/utils/functions/text";

const isDamage = (code) =>
  [0, 0x0d].includes(code) || (code >= 0xd800 && code <= 0xdfff);
const characters = range(0x10000)
  .filter((code) => !isDamage(code))
  .map((code) => String.fromCharCode(code));

// Letters that a following mark or jamo can join, and a mark that it can pass.
test.each(["", "e", "α", "и", "ا", "か", "가", "א\u05bc"])(
  "any character after “%s” is stored in NFC",
  (before) => {
    const wrong = characters
      .map((character) => before + character)
      .filter((text) => cleanText(text) !== text.normalize("NFC"));
    expect(wrong).toEqual([]);
  },
);
