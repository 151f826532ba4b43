import { fill, flip, launch, rows, tap } from "./app";

test("a pasted list is split, and its columns are swapped, on a phone", async () => {
  await launch();
  await tap("Import");
  await tap("Paste text");
  await fill({ "Pasted text": "Ord\nBetyr\nsol\nsun\nluna\nmoon" });
  await tap("Preview");
  await tap("Meaning on the next line", "radio");
  await flip("First row names the columns", true);
  await tap("Column 2: Value");
  await tap("Key", "radio");
  await tap("Continue");
  await tap("Confirm");
  expect(rows().map((lines) => lines.slice(0, 2))).toEqual([
    ["moon", "luna"],
    ["sun", "sol"],
  ]);
});
