import { createDevice, exported } from "../../fixtures/device";
import { filesIn, zipOf } from "../../fixtures/noteArchives";

const NOTES = [
  "Home\tList\teggs\nmilk",
  "Home\tTools\tnails",
  "Work\tIdeas\tfewer meetings",
];

const archived = async () => {
  const { app, file } = await exported("notes", NOTES, { kind: "documents" });
  const files = filesIn(file);
  return { app, files, list: files["Home/List.md"] };
};
const sortedLines = async (app) => (await app.lines()).sort();

test("a copied file stays its own note, alone, renamed or beside its original", async () => {
  const { app, files, list } = await archived();
  const copy = list.replace("eggs\nmilk", "tent and stove");
  await app.import(zipOf({ ...files, "Home/Copy.md": copy }));
  await app.import(`${copy}s`, { name: "Copy.md" });
  await app.import(`${copy}s`, { name: "Camp.md" });
  expect(await sortedLines(app)).toEqual([
    "Home\tCamp\ttent and stoves",
    ...NOTES,
  ]);

  const { conflicts } = await app.import(
    zipOf({ ...files, "Home/Camp.md": `${copy}s, rope` }),
  );
  expect(conflicts).toEqual([]);
  expect(await sortedLines(app)).toEqual([
    "Home\tCamp\ttent and stoves, rope",
    ...NOTES,
  ]);
});

test("a file from an older export undoes nothing that a later export holds", async () => {
  const { app, files, list } = await archived();
  await app.edit("eggs", "six eggs");
  await app.refile("Work", "Job");
  await app.export({ kind: "documents" });
  await app.import(
    zipOf({ ...files, "Home/List.md": list.replace("milk", "oat milk") }),
  );
  expect(await sortedLines(app)).toEqual([
    "Home\tList\tsix eggs\noat milk",
    NOTES[1],
    "Job\tIdeas\tfewer meetings",
  ]);
});

test("another device's next archive updates the notes of its last", async () => {
  const { app, files } = await archived();
  const other = createDevice("notes");
  await other.import(zipOf(files));
  await other.edit("milk", "oat milk");
  await app.edit("eggs", "six eggs");
  expect(
    (await other.import(await app.export({ kind: "documents" }))).conflicts,
  ).toEqual([]);
  expect(await other.lines()).toContain("Home\tList\tsix eggs\noat milk");
});

test("a loose file with a note's title asks, whatever that note's category", async () => {
  const { app } = await archived();
  const { conflicts } = await app.preview("nails and glue", {
    name: "Tools.txt",
  });
  expect(conflicts).toMatchObject([
    { reason: "resembles", cells: ["Home", "Tools", "nails and glue"] },
  ]);
});
