import fc from "fast-check";
import range from "lodash/range";
import { cleanText, normalise } from "@/utils/functions/text";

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

test.each(["\u0301\u0323", "\u{1d185}\u{1d17b}", "\u0301\uff9e"])(
  "a long run of the marks %j is not sorted, and the text round it is normalised",
  (marks) => {
    for (const run of [marks.repeat(128), marks.repeat(100_001)]) {
      expect(cleanText(`e\u0301x${run}e\u0301`) === `éx${run}é`).toBe(true);
      expect(normalise(`x${run}é`, "NFKD") === `x${run}e\u0301`).toBe(true);
    }
  },
);

test("a shorter run is sorted", () => {
  const text = `a${"\u0301\u0323".repeat(127)}`.repeat(3);
  expect(cleanText(text)).toBe(text.normalize("NFC"));
});

test("cleaning text again changes nothing, whatever its runs of marks", () => {
  const stretch = fc
    .tuple(
      fc.constantFrom("e", "\u0958", "\u0344", "\u0301\u0323", "\u{1d185}"),
      fc.oneof(fc.nat(2), fc.nat(300)),
    )
    .map(([text, count]) => text.repeat(count));
  fc.assert(
    fc.property(fc.array(stretch), (stretches) => {
      const cleaned = cleanText(stretches.join(""));
      expect(cleanText(cleaned)).toBe(cleaned);
      expect(cleaned.normalize()).toBe(stretches.join("").normalize());
    }),
    { seed: 20270107, numRuns: 300 },
  );
});
