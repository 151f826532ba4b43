import times from "lodash/times";
import { dictionary } from "@/features/Dictionary/services/store";
import { createImportSession } from "@/features/Transfer/services/importStore";
import { disk } from "../../standIns/asyncStorage";

test("a category typed while the file is read again keeps the new options", async () => {
  await dictionary.open();
  const session = createImportSession(dictionary);
  await session.paste("word\tmeaning\ncat\tpet\n");

  await Promise.all([
    session.setOptions({ isHeaderIgnored: true }),
    session.setTargetCategory("Mine"),
  ]);

  expect(session.store.getState().plan.added.map(({ cells }) => cells)).toEqual(
    [
      ["word", "meaning", "Mine"],
      ["cat", "pet", "Mine"],
    ],
  );
});

test("Confirm waits for a category that is still being typed", async () => {
  await dictionary.open();
  const session = createImportSession(dictionary);
  await session.paste("cat\tpet\n");

  const typing = ["P", "Pets"].map(session.setTargetCategory);
  expect(await session.confirm()).toBe(false);
  await Promise.all(typing);
  expect(await session.confirm()).toBe(true);

  expect(dictionary.useStore.getState().records).toMatchObject([
    { key: "cat", category: "Pets" },
  ]);
});

describe("a large import, which is prepared behind its preview", () => {
  const storedKeys = (prefix) =>
    dictionary.useStore
      .getState()
      .records.map(({ key }) => key)
      .filter((key) => key.startsWith(prefix));

  const storedText = () =>
    [...disk.values.keys()].map((key) => disk.get(key)).join();

  const prepared = async (prefix) => {
    await dictionary.open();
    const { prepareImport } = dictionary;
    let onPrepared;
    const isPrepared = new Promise((resolve) => (onPrepared = resolve));
    const session = createImportSession({
      ...dictionary,
      prepareImport: (...args) => prepareImport(...args).finally(onPrepared),
    });
    await session.paste(times(2000, (at) => `${prefix}${at}\tx\n`).join(""));
    await isPrepared;
    return session;
  };

  test("stores nothing unless it is confirmed", async () => {
    const session = await prepared("unwanted");
    session.cancel();

    expect(storedKeys("unwanted")).toEqual([]);
    expect(storedText()).not.toContain("unwanted");
  });

  test("follows a choice that is made afterwards", async () => {
    const session = await prepared("word-");
    session.choose([session.store.getState().plan.added[7]], "mine");

    expect(await session.confirm()).toBe(true);
    expect(storedKeys("word-")).toHaveLength(1999);
    expect(storedText()).toContain('"word-8"');
    expect(storedText()).not.toContain('"word-7"');
  });
});
