import { fingerprint } from "@/core/merge/fingerprint";
import { retain } from "@/core/merge/retention";
import { createDevice, exported } from "../../fixtures/device";

const LIST = "ant\tinsect\nbee\tbuzz\ncod\tfish\ndoe\tdeer\neel\tlong fish\n";
const withList = async () => {
  const app = createDevice("dictionary");
  await app.import(LIST);
  return app;
};
const valuesOf = async (app) => (await app.records()).map(({ value }) => value);

test("a list with no mark is known by its lines, week after week", async () => {
  const app = await withList();
  await app.edit("insect", "worker");
  await app.delete("bee");
  await app.import(`${LIST}fox\tred`);
  await app.import(`${LIST.replace("deer", "a deer")}fox\tred\ngnu\tox`);
  expect(await valuesOf(app)).toEqual([
    "worker",
    "fish",
    "a deer",
    "long fish",
    "red",
    "ox",
  ]);
});

test("a later export is not taken for the base of an older file", async () => {
  const app = await withList();
  await app.edit("insect", "worker");
  await app.export();
  await app.import(`${LIST}fox\tred`);
  expect(await valuesOf(app)).toContain("worker");

  const { app: other } = await exported("dictionary", await app.lines());
  const plan = await other.preview(
    `#!pk-dictionary\tversion=1\texported=2020-01-01T00:00:00.000Z\n${LIST}`,
  );
  expect(plan.conflicts).toMatchObject([{ record: { value: "worker" } }]);
});

test("a few lines out of a known file rename nothing unasked, and leave its base", async () => {
  const app = await withList();
  const plan = await app.import(
    "ant\tinsect\nbee\tbuzz\ncod\tfish\ndoe\tdeer\neel\tlong fish\nfox\tred\ngnu\tox",
  );
  expect(plan.added).toHaveLength(2);
  const few = await app.import("ant\tinsect\nbee\tbuzz\nhind\tdeer", {
    decisions: { forAll: "both" },
  });
  expect(few.conflicts).toMatchObject([{ reason: "resembles" }]);
  expect(await app.bases()).toHaveLength(2);
});

test("a base is not used once most of its records are gone", async () => {
  const app = await withList();
  await app.delete("fish");
  await app.delete("ant");
  await app.import(`${LIST}fox\tred`);
  expect(await app.records()).toHaveLength(6);
});

test("ten bases are kept, and shared records push out no export", async () => {
  const app = await withList();
  for (let count = 0; count < 12; count++) await app.export();
  const larger = await app.bases();
  for (let count = 0; count < 12; count++)
    await app.export({ only: "ant", scope: "entry" });
  expect(larger).toHaveLength(10);
  expect((await app.bases()).slice(10)).toEqual(larger);
});

test("the oldest go where together they would outgrow the section", () => {
  const entries = [1, 2, 3, 4].map((slot) => ({
    slot,
    count: 9,
    size: 2_000_000,
  }));
  expect(retain(entries, 7_000_000)).toEqual(entries.slice(0, 3));
  expect(retain(entries, 0)).toEqual(entries.slice(0, 1));
});

test("bases hold no text, and Replace leaves neither them nor undo data", async () => {
  const app = await withList();
  await app.import("ant\tworker");
  await app.merge(await (await withList()).records());
  await app.export();
  const stored = (pattern) =>
    [...app.store.values]
      .filter(([key]) => pattern.test(key))
      .map(([, text]) => text);
  expect(stored(/-base/).join()).not.toMatch(/insect|worker|buzz/);
  await app.replace([]);
  expect(stored(/./).filter((text) => text !== "[]")).toEqual([]);
});

test("short texts and near misses have different fingerprints", () => {
  const letters = [..."aAbBcz 01é猫"];
  const pairs = letters.flatMap((a) => letters.map((b) => a + b));
  const texts = pairs
    .flatMap((a) => pairs.map((b) => a + b))
    .concat(pairs, letters, "");
  expect(new Set(texts.map(fingerprint)).size).toBe(texts.length);
});
