import { countLines, keyOfRow } from "@/core/merge/decide";
import cases from "../../fixtures/cases/re-import.json";
import { createDevice, exported } from "../../fixtures/device";

const [APPLE, RECIEVE, TERN] = [
  "apple\tfruit\tFood",
  "recieve\tto get\tVerbs",
  "tern\tsea bird\tAnimals",
];
const WORDS = [APPLE, RECIEVE, TERN];
const RECEIVE = "receive\tto get\tVerbs";
const ZETA = "zeta\tlast\tGeneral";

const words = (lines = WORDS) => exported("dictionary", lines);
const without = (file, line) => file.replace(`${line}\n`, "");
const reasonsOf = ({ conflicts }) => conflicts.map(({ reason }) => reason);
const choosing = (rows, verdict) => ({
  decisions: { byRow: new Map(rows.map((row) => [keyOfRow(row), verdict])) },
});

/** Imports a file that must raise no question, and gives the lines afterwards. */
const merged = async (app, file, options) => {
  expect(reasonsOf(await app.import(file, options))).toEqual([]);
  return app.lines();
};

afterEach(() => jest.restoreAllMocks());

test.each(cases)(
  "$section: $name",
  async ({ section, onto = "", file, expect: wanted }) => {
    const app = createDevice(section);
    await app.import(onto);
    const { added, overwritten } = countLines(await app.import(file), {});
    const lines = await app.lines();
    const {
      records,
      includes = records ?? [],
      count: [count] = [records?.length ?? lines.length],
      ...counts
    } = wanted;
    expect({ new: added, overwrite: overwritten }).toMatchObject(counts);
    expect(lines).toHaveLength(count);
    for (const cells of includes)
      expect(lines).toContain(cells.join("\t").replace("\tfalse", "\topen"));
  },
);

describe("a key corrected in the file", () => {
  test("renames its entry, which keeps its id and its day of creation", async () => {
    const { app, file } = await words();
    const { id, createdAt } = (await app.records())[1];
    expect(await merged(app, file.replace("recieve", "receive"))).toEqual([
      APPLE,
      RECEIVE,
      TERN,
    ]);
    expect((await app.records())[1]).toMatchObject({ id, createdAt });
  });

  test("does so with its value edited too, on either side", async () => {
    const { app, file } = await words();
    await app.edit("sea bird", "gull");
    const edited = file
      .replace("recieve\tto get", "receive\tto get it")
      .replace("tern", "Tern");
    expect(await merged(app, edited)).toEqual([
      APPLE,
      "receive\tto get it\tVerbs",
      "Tern\tgull\tAnimals",
    ]);
  });

  test("can stay beside the old key", async () => {
    const { app, file } = await words();
    const edited = file.replace("recieve", "receive");
    const options = choosing((await app.preview(edited)).renamed, "both");
    expect(await merged(app, edited, options)).toEqual([
      APPLE,
      RECEIVE,
      RECIEVE,
      TERN,
    ]);
  });

  test("is found among many that share a value", async () => {
    const keys = Array.from({ length: 300 }, (_, at) =>
      (((at + 1) ** 5 * 48271) % 2147483647).toString(36).padEnd(6, "x"),
    );
    const { app, file } = await words(keys.map((key) => `k${key}\t\tA`));
    expect(await merged(app, file.replace(/\t\tA/g, "s\t\tA"))).toHaveLength(
      300,
    );
  });

  test("is not guessed between two equally close entries, or from unlike ones", async () => {
    const { app, file } = await words([
      ...WORDS,
      "big\tlarge\tA",
      "huge\tlarge\tA",
    ]);
    const plan = await app.preview(
      without(file, TERN).replace(/big.*\nhuge/, "vast") + ZETA,
    );
    expect([
      plan.renamed.length,
      plan.added.length,
      plan.missing.length,
    ]).toEqual([0, 2, 3]);
  });

  describe.each([
    ["in the file too", () => words([...WORDS, "receive\tobtain\tVerbs"])],
    [
      "added in the app",
      async () => {
        const made = await words();
        await made.app.add("receive\tobtain\tVerbs");
        return made;
      },
    ],
  ])("onto a key that is %s", (_, start) => {
    test.each([
      ["mine", ["receive\tobtain\tVerbs", RECIEVE]],
      ["file", [RECEIVE]],
      ["both", ["receive\tobtain\nto get\tVerbs"]],
    ])("is a conflict, settled once: %s", async (forAll, lines) => {
      const { app, file } = await start();
      const edited = file.replace("recieve", "receive");
      expect(
        reasonsOf(await app.import(edited, { decisions: { forAll } })),
      ).toEqual(["keyTaken"]);
      expect(await app.lines()).toEqual([APPLE, ...lines, TERN]);
      expect(await merged(app, edited)).toEqual([APPLE, ...lines, TERN]);
    });
  });

  test("twice to one spelling leaves one entry", async () => {
    const { app, file } = await words(["colr\thue\tA", "colur\ttint\tA"]);
    const plan = await app.import(file.replace(/colu?r/g, "colour"), {
      decisions: { forAll: "both" },
    });
    expect(reasonsOf(plan)).toEqual(["keyTaken"]);
    expect(await app.lines()).toEqual(["colour\thue\ntint\tA"]);
  });
});

describe("what was done in the app", () => {
  const changed = async () => {
    const { app, file } = await words([...WORDS, ZETA]);
    await app.edit("recieve", "receive");
    await app.edit("fruit", "red fruit");
    await app.delete("tern");
    return { app, file, edited: file.replace("last", "the last") };
  };
  const KEPT = ["apple\tred fruit\tFood", RECEIVE, "zeta\tthe last\tGeneral"];

  test("stays beside an edit of another line, also on a second import", async () => {
    const { app, edited } = await changed();
    expect(await merged(app, edited)).toEqual(KEPT);
    expect(await merged(app, edited)).toEqual(KEPT);
  });

  test("stays on a clock that was set back", async () => {
    const { app, file } = await words();
    jest.spyOn(Date, "now").mockReturnValue(Date.UTC(2001, 0));
    await app.edit("fruit", "red fruit");
    expect(await merged(app, file + ZETA)).toContain("apple\tred fruit\tFood");
  });

  test("is listed, and gives way to the file on request", async () => {
    const { app, edited } = await changed();
    const { kept } = await app.preview(edited);
    expect(await merged(app, edited, choosing(kept, "file"))).toEqual([
      ...WORDS,
      KEPT[2],
    ]);
  });

  test("is asked about, and deletions return, if the file is untouched", async () => {
    const { app, file } = await changed();
    const plan = await app.preview(file);
    expect(reasonsOf(plan)).toEqual(["changedInApp", "changedInApp"]);
    expect(plan.added).toMatchObject([{ cells: TERN.split("\t") }]);
  });

  test.each([
    ["fruit", "green fruit", "changedOnBothSides"],
    ["recieve", "receeve", "changedOnBothSides"],
    ["sea bird", "gull", "deletedInApp"],
    ["tern", "Tern", "deletedInApp"],
    ["zeta", "receive\tobtain\nzeta", "keyTaken"],
  ])("conflicts with %j edited to %j", async (text, replacement, reason) => {
    const { app, file } = await changed();
    expect(
      reasonsOf(await app.preview(file.replace(text, replacement))),
    ).toEqual([reason]);
  });

  test("conflicts with the same key added to the file", async () => {
    const { app, file } = await words();
    await app.add(ZETA);
    expect(reasonsOf(await app.preview(`${file}zeta\tsixth`))).toEqual([
      "addedOnBothSides",
    ]);
  });

  test("is no conflict where the file has the same edit", async () => {
    const { app, edited } = await changed();
    expect(
      await merged(
        app,
        without(edited, TERN)
          .replace("recieve", "receive")
          .replace("fruit", "red fruit"),
      ),
    ).toEqual(KEPT);
  });

  test("wins a conflict without costing the line's other edits", async () => {
    const { app, file } = await changed();
    await app.import(file.replace("fruit\tFood", "pome\tPlants"), {
      decisions: { forAll: "mine" },
    });
    expect(await app.lines()).toContain("apple\tred fruit\tPlants");
  });
});

describe("cells", () => {
  test.each([
    ["an emptied value is emptied", "apple\t\tFood", "apple\t\tFood"],
    ["an emptied category is no change", "apple\tpome\t", "apple\tpome\tFood"],
  ])("%s", async (_, line, result) => {
    const { app, file } = await words();
    expect(await merged(app, file.replace(APPLE, line))).toEqual([
      result,
      RECIEVE,
      TERN,
    ]);
  });

  test("that were guarded lose their apostrophe, edit after edit", async () => {
    const { app, file } = await words([
      "1/2\thalf\tA",
      "bond\t007\tA",
      "tis\tit is\tA",
    ]);
    for (const tail of [" agent", " spy"]) {
      const edited = file
        .replace(/'(007|1\/2)/g, `$&${tail}`)
        .replace("it is", "'tis");
      expect(await merged(app, edited)).toEqual([
        `1/2${tail}\thalf\tA`,
        `bond\t007${tail}\tA`,
        "tis\t'tis\tA",
      ]);
    }
  });

  test("that a list left empty can be filled in later", async () => {
    const app = createDevice("dictionary");
    await app.import("a\t1\nb\t2\nc\t");
    expect(await merged(app, "a\t1\tOdd\nb\t2\nc\t3")).toEqual([
      "a\t1\tOdd",
      "b\t2\tGeneral",
      "c\t3\tGeneral",
    ]);
  });
});

describe("a line that is gone", () => {
  const missingKeys = async (app, file) =>
    (await app.preview(file)).missing.map(({ record }) => record.key);

  test("is offered for removal, also on the file's second import", async () => {
    const { app, file } = await words();
    await app.import(file.replace("fruit", "red fruit"));
    const again = without(file, TERN).replace("fruit", "crisp fruit");
    expect(await missingKeys(app, again)).toEqual(["tern"]);
    expect(
      await merged(app, again, { decisions: { isRemovingMissing: true } }),
    ).toEqual(["apple\tcrisp fruit\tFood", RECIEVE]);
  });

  test("removes nothing unasked", async () => {
    const { app, file } = await words();
    expect(await merged(app, without(file, TERN))).toEqual(WORDS);
  });

  test("is offered whatever the export's scope", async () => {
    const { app } = await words();
    const file = await app.export({ only: "s", scope: "search" });
    expect(await missingKeys(app, without(file, TERN))).toEqual(["tern"]);
  });

  test("is not offered if the app changed it, or beside an invalid line", async () => {
    const { app, file } = await words();
    expect(
      await app.preview(file.replace(TERN, "tern sea bird")),
    ).toMatchObject({ missing: [], withheldRemovals: 1 });
    await app.edit("sea bird", "gull");
    expect(await missingKeys(app, without(file, TERN))).toEqual([]);
  });
});

test("adding only what is new puts the other changes off", async () => {
  const { app, file } = await words();
  const edited = file.replace("fruit", "pome") + ZETA;
  expect(
    await merged(app, edited, { decisions: { isAddingOnly: true } }),
  ).toEqual([...WORDS, ZETA]);
  expect(await merged(app, edited)).toContain("apple\tpome\tFood");
});

describe("notes", () => {
  const NOTES = [
    "Home\t\tring the plumber about the tap",
    "Home\tList\teggs",
    "Home\tList\tnails",
    "Work\tIdeas\tshorter meetings on Mondays",
  ];
  const edit = (text, edits) =>
    Object.entries(edits).reduce(
      (edited, pair) => edited.replace(...pair),
      text,
    );

  test.each([
    ["an untitled one", { tap: "tap today" }],
    ["both of one title", { eggs: "eggs, milk", nails: "glue, nails" }],
    ["a title with its body", { Ideas: "Plans", Mondays: "Fridays" }],
  ])("are updated by an edit of %s", async (_, edits) => {
    const { app, file } = await exported("notes", NOTES);
    expect((await merged(app, edit(file, edits))).sort()).toEqual(
      NOTES.map((line) => edit(line, edits)).sort(),
    );
  });

  test("gain nothing from an export pasted twice, edited or not", async () => {
    const { app, file } = await exported("notes", NOTES);
    expect(await merged(app, file + file)).toEqual(NOTES);
    expect(
      await merged(app, file.replace("tap", "tap today").repeat(2)),
    ).toHaveLength(4);
    expect(await merged(createDevice("notes"), file + file)).toEqual(NOTES);
  });

  test("of like length and language are not taken for each other", async () => {
    const prose = (step) =>
      Array.from({ length: 400 }, (_, at) =>
        ((at * at * step) % 9973).toString(26),
      ).join(" the ");
    const { app, file } = await exported("notes", [
      ...NOTES,
      `A\tOld\t${prose(7)}`,
    ]);
    const plan = await app.preview(
      file.replace(`Old\t${prose(7)}`, `New\t${prose(11)}`),
    );
    expect([plan.added.length, plan.missing.length]).toEqual([1, 1]);
  });

  describe("with a body edited on both sides", () => {
    const bothEdit = async (mine, theirs, forAll) => {
      const { app, file } = await exported("notes", ["A\tT\ta\nb\nc\nd"]);
      await app.edit("a\nb\nc\nd", [...mine].join("\n"));
      const plan = await app.import(
        file.replace("a\\nb\\nc\\nd", [...theirs].join("\\n")),
        { decisions: { forAll } },
      );
      return {
        reasons: reasonsOf(plan),
        bodies: (await app.records()).map(({ body }) =>
          body.replaceAll("\n", ""),
        ),
      };
    };

    test.each([
      ["Abcd", "abcD", "AbcD"],
      ["aBcd", "abCd", "aBCd"],
      ["acd", "abCd", "aCd"],
      ["abcdx", "abcdy", "abcdxy"],
      ["abcD", "abcdy", "abcDy"],
      ["aBcdx", "aBcd", "aBcdx"],
    ])("keep the lines of %s and %s as %s", async (mine, theirs, body) => {
      expect(await bothEdit(mine, theirs)).toEqual({
        reasons: [],
        bodies: [body],
      });
    });

    test.each([
      ["aXcd", "aYcd"],
      ["acd", "aYcd"],
    ])(
      "conflict over %s and %s, and both can be kept",
      async (mine, theirs) => {
        expect(await bothEdit(mine, theirs, "both")).toEqual({
          reasons: ["changedOnBothSides"],
          bodies: [theirs, mine],
        });
      },
    );
  });
});

describe("to-dos", () => {
  const TODOS = [
    "2090-03-01 09:00\tcall\tnone\topen\tthe school\nroom 4",
    "2090-03-01 09:00\tcall\t10\topen\t",
    "2090-03-01 09:00\tcall\t10\topen\t",
    "2090-03-02 18:00\tswim\tnone\topen\t",
  ];

  test("are handed on whole", async () => {
    const { file } = await exported("todos", TODOS);
    expect(await merged(createDevice("todos"), file)).toEqual(TODOS);
  });

  test("moved in the file, or reworded in the app, are not doubled", async () => {
    const { app, file } = await exported("todos", TODOS);
    await app.edit("swim", "sail");
    const moved = (text) => text.replaceAll("2090", "2091");
    expect(await merged(app, moved(file))).toEqual(
      TODOS.map((line) => moved(line).replace("swim", "sail")),
    );
  });

  test("stay as they are after a change of time zone", async () => {
    const { app, file } = await exported("todos", TODOS);
    const before = await app.records();
    const { getHours } = Date.prototype;
    jest.spyOn(Date.prototype, "getHours").mockImplementation(function () {
      return getHours.call(this) + 2;
    });
    expect(await merged(app, file)).toContain(
      "2090-03-02 20:00\tswim\tnone\topen\t",
    );
    expect(await app.records()).toEqual(before);
    await merged(app, file.replace("swim", "swim far"));
    expect((await app.records()).map(({ due }) => due)).toEqual(
      before.map(({ due }) => due),
    );
  });
});

test.each([2, 2400])(
  "%i corrected keys, in pairs that share a long value, each keep their record",
  async (count) => {
    const meaning = Array.from({ length: 60 }, (_, at) =>
      (at * 7919 + 1e6).toString(36),
    ).join(" ");
    const { app, file } = await exported(
      "dictionary",
      Array.from(
        { length: count },
        (_, at) =>
          `${at % 2 ? "Sofa" : "Kanapee"} ${at} (m)\t${at >> 1}: ${meaning}\tHome`,
      ),
    );
    const keysById = async () =>
      new Map((await app.records()).map(({ id, key }) => [id, key]));
    const before = await keysById();

    await app.import(file.replaceAll("(m)", "(n)"));

    expect([...(await keysById())]).toEqual(
      [...before].map(([id, key]) => [id, key.replace("(m)", "(n)")]),
    );
  },
);
