import { planMerge } from "@/core/merge/mergeBackup";
import { finish } from "@/utils/functions/work";
import { createDevice } from "../../fixtures/device";
import { backup } from "../../fixtures/smallBackup";
import {
  apply,
  cellsOf,
  DEFINITIONS,
  recordsOf,
  tick,
} from "../../fixtures/transfer";

const { dictionary, memories } = DEFINITIONS;

describe("merging", () => {
  const merge = (format, mine, theirs) =>
    apply(format, mine, finish(planMerge(format, mine, theirs, tick())))
      .records;
  const edited = (record, fields) => ({
    ...record,
    ...fields,
    updatedAt: tick(),
  });

  test.each(Object.keys(DEFINITIONS))(
    "%s with themselves changes nothing",
    (name) => {
      expect(
        finish(
          planMerge(DEFINITIONS[name], backup[name], backup[name], tick()),
        ),
      ).toEqual({ added: [], updated: [], replaced: [], removed: [] });
    },
  );

  test("keeps the newer version, on whichever side it is", () => {
    const [apple, cat] = backup.dictionary;
    const mine = [edited(apple, { value: "mine" }), cat];
    const theirs = [apple, edited(cat, { value: "theirs" })];
    expect(merge(dictionary, mine, theirs)).toEqual([mine[0], theirs[1]]);
  });

  test("matches another device's entries by key and categories by name", () => {
    const theirs = recordsOf(dictionary, [
      ["apple", "newer", "FOOD"],
      ["bread", "loaf", "food"],
    ]);
    const merged = merge(dictionary, backup.dictionary, theirs);
    expect(cellsOf(dictionary, merged)).toEqual([
      ["apple", 'a "red"\nfruit #food\nnewer', "Food"],
      ["bread", "loaf", "Food"],
      ["猫", "", "General"],
    ]);
    expect(merged[0].id).toBe(backup.dictionary[0].id);
  });

  test("leaves one entry where a rename makes two keys equal", () => {
    const renamed = edited(backup.dictionary[1], {
      key: "apple",
      value: "pome",
    });
    expect(merge(dictionary, backup.dictionary, [renamed])).toMatchObject([
      { key: "apple", value: `${backup.dictionary[0].value}\npome` },
    ]);
  });

  test("keeps this device's calendar event", () => {
    const mine = { ...backup.memories[0], calendarEventId: "7" };
    const theirs = edited(mine, { text: "newer", calendarEventId: "99" });
    expect(merge(memories, [mine], [theirs])).toMatchObject([
      { text: "newer", calendarEventId: "7" },
    ]);
  });
});

const deviceWith = async (section, lines) => {
  const app = createDevice(section);
  await app.add(...lines);
  return app;
};

/** The lines after a merge, which a second merge must leave as they are. */
const afterMerge = async (app, records) => {
  await app.merge(records);
  expect(await app.merge(records)).toMatchObject({
    added: [],
    updated: [],
    removed: [],
  });
  return (await app.lines()).sort();
};

const CALL = "2090-03-01 09:00\tcall";

test.each([
  ["notes", "A\tIdeas\tone", "A\tIdeas\ttwo"],
  ["notes", "A\tFirst\tsame", "A\tSecond\tsame"],
  ["todos", `${CALL}\tnone\topen\tthe bank`, `${CALL}\tnone\topen\tthe school`],
  ["dictionary", "ant\tinsect\tA", "bee\tbuzz\tA"],
])(
  "%s %j and %j both stay, also with one id",
  async (section, mine, theirs) => {
    const app = await deviceWith(section, [mine]);
    const [{ id }] = await app.records();
    const [record] = await (await deviceWith(section, [theirs])).records();
    expect(await afterMerge(app, [{ ...record, id }])).toEqual([mine, theirs]);
    expect(new Set((await app.records()).map((one) => one.id)).size).toBe(2);
  },
);

test("a to-do's twin blanks neither its notes nor its reminder", async () => {
  const app = await deviceWith("todos", [`${CALL}\t10\topen\troom 4`]);
  const twin = await deviceWith("todos", [`${CALL}\tnone\tdone\t`]);
  expect(await afterMerge(app, await twin.records())).toEqual([
    `${CALL}\t10\tdone\troom 4`,
  ]);
});

test("two meanings that are too long together are two entries", async () => {
  const [mine, theirs] = ["x", "y"].map((letter) => letter.repeat(6000));
  const app = await deviceWith("dictionary", [`a\t${mine}\tA`]);
  const other = await deviceWith("dictionary", [`a\t${theirs}\tA`]);
  expect(await afterMerge(app, await other.records())).toEqual([
    `a\t${mine}\tA`,
    `a (2)\t${theirs}\tA`,
  ]);
});

describe.each([
  ["dictionary", "apple\told\tFood"],
  ["notes", "Food\tList\told"],
])("in %s", (section, line) => {
  test.each(["refile", "edit"])(
    "a text edit and a later %s of the category both survive, either way round",
    async (how) => {
      const [first, second] = [
        await deviceWith(section, [line]),
        createDevice(section),
      ];
      await second.replace(await first.records());
      await first.edit("old", "new");
      await second[how]("Food", "Meals");
      const [ofFirst, ofSecond] = [
        await first.records(),
        await second.records(),
      ];
      const both = [line.replace("old", "new").replace("Food", "Meals")];
      expect(await afterMerge(first, ofSecond)).toEqual(both);
      expect(await afterMerge(second, ofFirst)).toEqual(both);
    },
  );

  test("an edit on a clock that was set back is still the later one", async () => {
    const app = await deviceWith(section, [line]);
    const before = await app.records();
    const clock = jest.spyOn(Date, "now").mockReturnValue(0);
    await app.edit("old", "new");
    clock.mockRestore();
    expect(await afterMerge(app, before)).toEqual([line.replace("old", "new")]);
  });
});
