// Stored fingerprints must go on matching the files that users already hold.
import { readFileSync } from "node:fs";
import { createDevice, inMemory } from "../../fixtures/device";
import dump from "../../fixtures/release-1.1/storage-with-bases.json";

// After the exports, "cat" and the note were edited, "owl" and "dog" imported,
// and "fox" merged in.
const released = (section) => ({
  app: createDevice(section, inMemory(new Map(Object.entries(dump)))),
  file: readFileSync(`tests/fixtures/release-1.1/${section}.txt`, "utf8"),
});

test.each([
  [
    "dictionary",
    (file) => file.replace("recieve", "receive").replace("'007", "'007 spy"),
    [
      "007 spy\tagent\tGeneral",
      "cat\tminino\tPets",
      "dog\tcan\tAnimals",
      "fox\tzorro\tAnimals",
      "owl\tbúho\tGeneral",
      "receive\tto get\tVerbs",
    ],
  ],
  [
    "notes",
    (file) => file.replace("salt", "pepper"),
    ["Home\tSoup\tonions\nwater\npepper"],
  ],
  [
    "todos",
    (file) => file.replace("09:00\t", "11:30\t"),
    ["2027-03-01 11:30\tDentist\t10\topen\tBring the card\nand the X-ray"],
  ],
])(
  "a 1.1 export of %s merges with its 1.1 base",
  async (section, edit, lines) => {
    const { app, file } = released(section);
    await app.import(edit(file));
    expect(await app.lines()).toEqual(lines);
  },
);

test("an import and a merge that 1.1 made can be undone", async () => {
  const { app } = released("dictionary");
  await app.undo("merge");
  await app.undo("import");
  expect(await app.lines()).toEqual([
    "007\tagent\tGeneral",
    "cat\tminino\tPets",
    "dog\tperro\tAnimals",
    "recieve\tto get\tVerbs",
  ]);
});

test("a 1.1 export of to-dos brings their notes to another device", async () => {
  const app = createDevice("todos");
  await app.import(released("todos").file);
  expect(await app.lines()).toEqual([
    "2027-03-01 09:00\tDentist\t10\topen\tBring the card\nand the X-ray",
  ]);
});
