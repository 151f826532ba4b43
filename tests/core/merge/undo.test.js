import { createDevice, exported } from "../../fixtures/device";

const WORDS = [
  "apple\tfruit\tFood",
  "recieve\tto get\tVerbs",
  "tern\tsea bird\tAnimals",
];
const NOTHING = { takenOut: 0, reverted: 0, returned: 0, kept: 0 };

test("an import is taken back after its category was renamed", async () => {
  const { app } = await exported("dictionary", WORDS);
  await app.import("apple\tpome\nfig\tsoft\tFood\nyam\troot\tFood");
  await app.refile("Food", "Plants");
  await app.edit("root\tPlants", "root\tRoots");
  expect(await app.undo()).toEqual({ ...NOTHING, takenOut: 2, reverted: 1 });
  expect(await app.lines()).toEqual([
    "apple\tfruit\tPlants",
    ...WORDS.slice(1),
  ]);
});

test("what was edited since is kept and counted, field by field", async () => {
  const { app } = await exported("dictionary", WORDS);
  await app.import("apple\tpome\tPlants\nfig\tsoft");
  await app.edit("pome", "mine");
  await app.edit("soft", "sweet");
  expect(await app.undo()).toEqual({ ...NOTHING, reverted: 1, kept: 2 });
  expect((await app.lines()).slice(0, 2)).toEqual([
    "apple\tmine\tFood",
    "fig\tsweet\tGeneral",
  ]);
});

test("no key is doubled by a rename or a removal going back", async () => {
  const { app, file } = await exported("dictionary", WORDS);
  await app.import(file.replace("recieve", "receive").replace(WORDS[2], ""), {
    decisions: { isRemovingMissing: true },
  });
  await app.add("recieve\ta typo\tA", "tern\tagain\tA");
  const before = await app.records();
  expect(await app.undo()).toEqual({ ...NOTHING, kept: 2 });
  expect(await app.records()).toEqual(before);
});

test("the earlier base comes back, also after the file was imported twice", async () => {
  const { app, file } = await exported("dictionary", WORDS);
  const bases = await app.bases();
  const edited = file.replace("recieve", "receive");
  await app.import(edited);
  await app.import(edited);
  await app.undo();
  expect(await app.lines()).toEqual(WORDS);
  expect(await app.bases()).toEqual(bases);
  expect((await app.preview(edited)).renamed).toHaveLength(1);
  expect(await app.undo()).toBeUndefined();
});

test("a merge is undone after a restart", async () => {
  const { app } = await exported("dictionary", WORDS);
  const before = await app.records();
  const { app: other } = await exported("dictionary", [
    "apple\tpome\tFood",
    "fig\tsoft\tFood",
  ]);
  await app.merge(await other.records());
  const restarted = createDevice("dictionary", app.store);
  expect(await restarted.undo("merge")).toEqual({
    ...NOTHING,
    takenOut: 1,
    reverted: 1,
  });
  expect(await restarted.records()).toEqual(before);
});
