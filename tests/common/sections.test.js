import { database } from "@/common/services/database";
import { findRecord } from "@/common/services/section/actions";
import { undo } from "@/common/services/section/undo";
import { dictionary, saveEntry } from "@/features/Dictionary/services/store";
import { notes } from "@/features/Notes/services/store";
import { undoOfLastImport } from "@/features/Transfer/services/importRecords";
import { createImportSession } from "@/features/Transfer/services/importStore";
import { useFeedback } from "@/utils/services/feedback";
import { disk } from "../standIns/asyncStorage";

const recordsOf = (section) => section.useStore.getState().records;
const keys = () => recordsOf(dictionary).map(({ key }) => key);

const relaunch = async (section) => {
  disk.restart();
  section.useStore.setState({ records: [], status: "loading" });
  await database.reset();
  await section.open();
};

const fill = async (section, count, fieldsAt) => {
  await relaunch(section);
  const { definition } = section;
  const lines = Array.from({ length: count }, (_, at) =>
    definition.toCells(fieldsAt(at)).join("\t"),
  );
  const session = createImportSession(section);
  await session.paste(lines.join("\n"));
  await session.confirm();
};

const entryAt = (at) => ({
  key: `word ${at}`,
  value: `the meaning of word number ${at}`,
  category: "General",
  tags: [],
});

/** Counts the collator's comparisons, each a native call on a phone. */
const comparisonsDuring = async (action) => {
  const spies = [
    jest.spyOn(Intl.Collator.prototype, "compare", "get"),
    jest.spyOn(String.prototype, "localeCompare"),
  ];
  await action();
  const count = spies.reduce((sum, spy) => sum + spy.mock.calls.length, 0);
  spies.forEach((spy) => spy.mockRestore());
  return count;
};

test("50,000 entries open unsorted, and an edit rewrites at most 2%", async () => {
  await fill(dictionary, 50_000, entryAt);
  expect(await comparisonsDuring(() => relaunch(dictionary))).toBe(0);
  expect(disk.bytesWritten()).toBe(0);
  expect(keys()).toHaveLength(50_000);

  const opened = recordsOf(dictionary)[25_000];
  await saveEntry({ ...opened, value: "edited" }, opened);
  expect(disk.bytesWritten()).toBeLessThanOrEqual(disk.bytesStored() * 0.02);

  const comparisons = await comparisonsDuring(() =>
    saveEntry({ ...entryAt(0), key: "word 3 and a half" }, undefined),
  );
  expect(comparisons).toBeGreaterThan(0);
  expect(comparisons).toBeLessThan(100);

  await relaunch(dictionary);
  expect(keys()).toHaveLength(50_001);
  expect(findRecord(recordsOf(dictionary), opened.id).value).toBe("edited");
});

test.each([
  [5_000, "note ".repeat(400)],
  [200, "日本語の".repeat(5_000)],
])("%d long notes reopen whole", async (count, body) => {
  await fill(notes, count, (at) => ({ category: "A", title: `${at}`, body }));
  await relaunch(notes);
  expect(notes.useStore.getState().status).toBe("ready");
  expect(recordsOf(notes).map(({ title }) => title)).toEqual(
    Array.from({ length: count }, (_, at) => `${at}`),
  );
  expect(recordsOf(notes).every((note) => note.body === body)).toBe(true);
});

test("a change of locale sorts the dictionary again", async () => {
  await fill(dictionary, 3, entryAt);
  disk.set("dictionary", JSON.stringify(recordsOf(dictionary).toReversed()));
  disk.set("dictionary-order", '["another locale"]');
  await relaunch(dictionary);
  expect(keys()).toEqual(["word 0", "word 1", "word 2"]);
});

test("a failed save changes nothing and says so", async () => {
  await fill(dictionary, 1, entryAt);
  disk.failWhen(({ name }) => name === "setItem");
  expect(await saveEntry(entryAt(1), undefined)).toBeUndefined();
  expect(useFeedback.getState().toast.message).toBe("Could not save");
  expect(keys()).toEqual(["word 0"]);
  await relaunch(dictionary);
  expect(keys()).toEqual(["word 0"]);
});

test("an import can be undone after a restart, sparing later words", async () => {
  await fill(dictionary, 1_000, entryAt);
  await saveEntry({ ...entryAt(0), key: "later" }, undefined);
  await relaunch(dictionary);
  expect(await undo(undoOfLastImport(dictionary), "import")).toBe(true);
  await relaunch(dictionary);
  expect(keys()).toEqual(["later"]);
  expect(await dictionary.canUndo("import")).toBe(false);
});
