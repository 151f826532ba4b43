import { dictionary, saveEntry } from "@/features/Dictionary/services/store";
import { createExport } from "@/features/Transfer/services/createExport";
import { keyValueStore } from "@/utils/services/storage/keyValueStore";
import { createDevice } from "../../fixtures/device";
import { disk } from "../../standIns/asyncStorage";

// Enough for the base, too, to be stored in parts.
const LINES = Array.from(
  { length: 1500 },
  (_, at) => `word ${at}\tmeaning ${at}\tA`,
);

const launch = () => {
  disk.restart();
  return createDevice("dictionary", keyValueStore);
};

const stateOf = async (app) => ({
  isImported: (await app.lines()).includes("word 7\tedited\tA"),
  bases: (await app.bases()).map(({ isFromImport, lines }) => [
    isFromImport,
    lines.length,
  ]),
  canUndo: !!(await app.undo()),
});

test.each(["stopAfter", "failAfter"])(
  "records, base and undo are stored together or not at all: %s any call",
  async (fault) => {
    const first = launch();
    await first.add(...LINES);
    const file = (await first.export()).replace("meaning 7\t", "edited\t");
    const stored = new Map(disk.values);
    for (let count = 0, wasReached = true; wasReached; count++) {
      disk.values = new Map(stored);
      const app = launch();
      await app.preview(file);
      disk.calls = [];
      disk[fault](count);
      const isSaved = await app.import(file).then(Boolean, () => false);
      wasReached = disk.calls.length > count;
      const { isImported, ...rest } = await stateOf(launch());
      expect(rest).toEqual({
        bases: [[isImported, LINES.length]],
        canUndo: isImported,
      });
      if (isSaved || fault === "failAfter") expect(isImported).toBe(isSaved);
    }
  },
);

test("launch reads no base, and an export succeeds when its base cannot be stored", async () => {
  await launch().import("apple\tfruit");
  disk.restart();
  await dictionary.open();
  await saveEntry({ key: "bee", value: "buzz", category: "" }, undefined);
  expect(disk.calls.filter(({ key }) => key?.includes("base"))).toEqual([]);

  disk.failWhen(({ name }) => name === "setItem");
  expect((await createExport(dictionary, { scope: "all" })).content).toContain(
    "bee\tbuzz",
  );
});
