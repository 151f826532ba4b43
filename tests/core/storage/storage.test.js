import fc from "fast-check";
import { Platform } from "react-native";
import { createDatabase } from "@/core/storage/createDatabase";
import { keyValueStore } from "@/utils/services/storage/keyValueStore";
import inPieces from "../../fixtures/release-1.1/storage-in-pieces.json";
import { disk } from "../../standIns/asyncStorage";

const listNamed = (key) => ({
  key,
  isRecord: (value) => typeof value?.id === "string",
});
const storedLists = ["first", "second", "third"].map(listNamed);
const [storedList] = storedLists;

// Five fit in one part, so short lists already cross the size that is split.
const item = (id) => ({ id, text: "x".repeat(11_000) });
const items = (count, prefix = "old") =>
  Array.from({ length: count }, (_, at) => item(`${prefix}${at}`));
const idsOf = (records) => records.map(({ id }) => id);

const launch = () => {
  disk.restart();
  const { transact } = createDatabase(keyValueStore);
  return {
    read: (from = storedList) => transact(({ read }) => read(from)),
    write: (...lists) =>
      transact(({ write }) =>
        write(
          lists.map((records, at) => ({
            storedList: storedLists[at],
            records,
          })),
        ),
      ),
    replace: (records) =>
      transact(async ({ write, removeLeftovers }) => {
        await write([{ storedList, records, isForced: true }]);
        await removeLeftovers();
      }),
  };
};

const storedIds = async (app, count) => {
  const snapshots = await Promise.all(
    storedLists.slice(0, count).map(app.read),
  );
  expect(snapshots.map(({ health }) => health)).toEqual(
    Array(count).fill("sound"),
  );
  return snapshots.map(({ records }) => idsOf(records));
};

const succeeds = (pending) =>
  pending.then(
    () => true,
    () => false,
  );

const anyEdit = fc.record({
  size: fc.nat(20),
  at: fc.nat(20),
  removed: fc.nat(12),
  added: fc.nat(12),
});

/** Makes the edits once for each storage call, with a fault at that call. */
const atEveryCall = async (edits, injectFault, check) => {
  const before = edits.map(({ size }) => items(size));
  const after = edits.map(({ at, removed, added }, list) =>
    before[list].toSpliced(at, removed, ...items(added, "new")),
  );
  for (let count = 0, wasReached = true; wasReached; count++) {
    disk.reset();
    const app = launch();
    await app.write(...before);
    disk.calls = [];
    injectFault(count);
    const isSaved = await succeeds(app.write(...after));
    wasReached = disk.calls.length > count;
    await check({
      app,
      isSaved,
      before: before.map(idsOf),
      after: after.map(idsOf),
    });
  }
};

describe.each([
  ["one list", 1],
  ["several lists", 3],
])("a change to %s", (_, listCount) => {
  const forAnyEdits = (check) =>
    fc.assert(
      fc.asyncProperty(
        fc.array(anyEdit, { minLength: listCount, maxLength: listCount }),
        check,
      ),
      { seed: 20270106, numRuns: listCount === 1 ? 25 : 6 },
    );

  test("stopped after any call, reopens as before or after", () =>
    forAnyEdits((edits) =>
      atEveryCall(
        edits,
        (count) => disk.stopAfter(count),
        async ({ isSaved, before, after }) => {
          const app = launch();
          const found = await storedIds(app, listCount);
          expect(isSaved ? [after] : [before, after]).toContainEqual(found);

          // What was left half done must not undo a later change.
          await app.write([item("later")]);
          expect(await storedIds(launch(), listCount)).toEqual([
            ["later"],
            ...found.slice(1),
          ]);
        },
      ),
    ));

  test.each(["fails", "lands"])(
    "is stored exactly if it reports success, when a faulty call %s",
    (how) =>
      forAnyEdits((edits) =>
        atEveryCall(
          edits,
          (count) => disk.failAfter(count, how),
          async ({ app, isSaved, before, after }) => {
            const expected = isSaved ? after : before;
            expect(await storedIds(app, listCount)).toEqual(expected);
            expect(await storedIds(launch(), listCount)).toEqual(expected);
          },
        ),
      ),
  );
});

test("a small list is one JSON array under its own key", async () => {
  await launch().write(items(30));
  await launch().write([{ id: "a" }]);
  expect([...disk.values.keys()]).toEqual(["first"]);
  expect(disk.get("first")).toBe('[{"id":"a"}]');
});

test("full storage is named as the cause, and nothing is left behind", async () => {
  const app = launch();
  await app.write(items(10));
  const stored = new Map(disk.values);
  disk.capacity = 3 * disk.bytesStored();
  await expect(app.write(items(100, "new"))).rejects.toThrow("storageFull");
  expect(disk.values).toEqual(stored);
});

describe("bad JSON", () => {
  test("is kept under -corrupt, never over an earlier copy", async () => {
    for (const text of ["[{first", "[{first", "[{second"]) {
      disk.set("first", text);
      expect(await launch().read()).toMatchObject({
        records: [],
        health: "damaged",
      });
    }
    expect(disk.get("first-corrupt")).toBe("[{first");
    expect(disk.get("first-corrupt-2")).toBe("[{second");
    expect(disk.get("first-corrupt-3")).toBeNull();
  });

  test("in one part costs only that part", async () => {
    await launch().write(items(20));
    const lost = idsOf(JSON.parse(disk.get("first.1")));
    disk.set("first.1", "[{cut");
    const { records, health } = await launch().read();
    expect(health).toBe("damaged");
    expect(idsOf(records)).toEqual(
      idsOf(items(20)).filter((id) => !lost.includes(id)),
    );
    expect(disk.get("first-corrupt")).toBe("[{cut");
  });

  test.each([
    '{"version":1,"par',
    '["version":1,"parts":[0,1]}',
    "",
    '{"version":1,"parts":[0,1,2,9]}',
    '{"version":1,"parts":[0,1,2,2]}',
    null,
  ])("%j as the list of parts costs no record", async (head) => {
    await launch().write(items(20));
    if (head === null) disk.values.delete("first");
    else disk.set("first", head);
    const { records, health } = await launch().read();
    expect(health).toBe("salvaged");
    expect(idsOf(records)).toEqual(idsOf(items(20)));
  });

  test("gives every record that is whole, wherever it is cut off", () => {
    const text = fc.string({
      unit: fc.constantFrom(...'{}[]",:\\a', '{"id":"x"}'),
    });
    return fc.assert(
      fc.asyncProperty(
        fc.array(text, { minLength: 1 }),
        fc.nat(),
        async (texts, at) => {
          const stored = texts.map((text, id) => ({
            id: String(id),
            text,
            tags: [text],
          }));
          const json = JSON.stringify(stored);
          const cut = json.slice(0, at % json.length);
          disk.reset();
          disk.set("first", cut);
          expect((await launch().read()).records).toEqual(
            stored.filter((record) => cut.includes(JSON.stringify(record))),
          );
        },
      ),
      { seed: 20270107, numRuns: 200 },
    );
  });

  test("that cannot be set aside is not written over", async () => {
    disk.set("first", "[{cut");
    const app = launch();
    disk.failWhen(({ name, key }) => name === "setItem" && key !== "first");
    await expect(app.write([])).rejects.toThrow("storageUnread");
    expect(disk.get("first")).toBe("[{cut");
  });
});

test("a part that is gone costs only that part, and the list can be changed", async () => {
  await launch().write(items(20));
  disk.values.delete("first.0");
  const app = launch();
  const { records, health } = await app.read();
  expect(health).toBe("damaged");
  await app.write(records);
  expect(await storedIds(launch(), 1)).toEqual([idsOf(items(20)).slice(5)]);
});

test("Replace removes set-aside text and unlisted parts, and nothing else", async () => {
  await launch().write(items(20), items(6, "other"));
  for (const key of ["first", "third-corrupt-2", "second.9", "second.0+0"])
    disk.set(key, "old");
  await launch().replace([]);
  expect([...disk.values.keys()].sort()).toEqual([
    "first",
    "second",
    "second.0",
    "second.1",
  ]);
});

describe("a record too large for one value", () => {
  const huge = (id) => [{ id, text: "猫😀".repeat(200_000) }];

  test("is stored whole or not at all, and leaves nothing when it goes", async () => {
    for (let count = 0, isSaved = false; !isSaved; count++) {
      disk.reset();
      const app = launch();
      await app.write(huge("old"));
      disk.stopAfter(count);
      isSaved = await succeeds(app.write(huge("new")));
      expect((await launch().read()).records).toEqual(
        huge(isSaved ? "new" : "old"),
      );
    }
    await launch().replace(huge("restored"));
    expect(await storedIds(launch(), 1)).toEqual([["restored"]]);
    await launch().write([]);
    expect([...disk.values.keys()]).toEqual(["first"]);
  });

  test("is set aside if a piece is gone, not shortened", async () => {
    await launch().write(huge("old"));
    disk.values.delete("first.0+1");
    expect(await launch().read()).toMatchObject({
      records: [],
      health: "damaged",
    });
  });

  test("opens as release 1.1 stored it", async () => {
    Object.entries(inPieces).forEach(([key, text]) => disk.set(key, text));
    expect(await launch().read(listNamed("todos"))).toMatchObject({
      records: [{ title: "Read", notes: "the first piece and the second" }],
      health: "sound",
    });
  });
});

describe("a failed read", () => {
  test("of the list of parts still gives the parts' records", async () => {
    await launch().write(items(20));
    const app = launch();
    disk.failWhen(({ key }) => key === "first");
    expect(idsOf((await app.read()).records)).toEqual(idsOf(items(20)));
  });

  test("is not made lasting by setting other text aside", async () => {
    await launch().write(items(1));
    disk.set("second", "[{cut");
    const app = launch();
    disk.failWhen(({ key }) => key === "first");
    await app.read();
    await app.read(storedLists[1]);
    expect(await storedIds(launch(), 1)).toEqual([["old0"]]);
  });

  test.each(["journal", "first", "first.1"])(
    "of %s is not written over",
    async (failing) => {
      await launch().write(items(20));
      const app = launch();
      disk.failWhen(({ key }) => key === failing);
      expect((await app.read()).health).toBe("unreadable");
      disk.failWhen(() => false);
      await expect(app.write([])).rejects.toThrow("storageUnread");
      expect(await storedIds(launch(), 1)).toEqual([idsOf(items(20))]);
    },
  );

  test.each([
    ["a value too large to read", JSON.stringify(items(100))],
    ["a later version's data", '{"version":2}'],
  ])("of %s gives way only to Replace", async (_, text) => {
    disk.set("first", text);
    const app = launch();
    await expect(app.write([])).rejects.toThrow("storageUnread");
    expect(disk.get("first")).toBe(text);
    await app.replace(items(1, "restored"));
    expect(await storedIds(launch(), 1)).toEqual([["restored0"]]);
  });

  test("stops other lists' writes only on iOS, where they share a file", async () => {
    const app = launch();
    disk.failWhen(({ key }) => key === "second");
    await app.read(storedLists[1]);
    expect(await succeeds(app.write(items(1)))).toBe(Platform.OS !== "ios");
  });
});
