import { createHash } from "node:crypto";
import fc from "fast-check";
import sortBy from "lodash/sortBy";
import { createDevice, exported } from "../../fixtures/device";

const RUNS = { seed: 20270107, numRuns: 150 };

// These make far more changes in a second than a real clock tells apart.
let time = Date.now();
jest.spyOn(Date, "now").mockImplementation(() => ++time);

/** A word that shares next to nothing with that of another name. */
const word = (name) =>
  `w${createHash("md5")
    .update(name)
    .digest("base64url")
    .replace(/[^a-z]/gi, "")
    .slice(0, 9)
    .toLowerCase()}`;

const SECTIONS = {
  dictionary: {
    category: 2,
    cellsOf: (at) => [
      word(`key${at}`),
      `${word(`a${at}`)} ${word(`b${at}`)}`,
      `C${at % 3}`,
    ],
  },
  notes: {
    category: 0,
    cellsOf: (at) => [
      `C${at % 3}`,
      ["", "List", word(`title${at}`)][at % 3],
      `${word(`a${at}`)} ${word(`b${at}`)}`,
    ],
  },
};

/** For each record: who edits each field, or who deletes or adds it; and its place in the file. */
const anyFates = fc.array(
  fc.record({
    fate: fc.oneof(
      {
        weight: 6,
        arbitrary: fc.array(fc.constantFrom("", "", "app", "file"), {
          minLength: 3,
          maxLength: 3,
        }),
      },
      ...["app deletes", "file deletes", "app adds", "file adds"].map((fate) =>
        fc.constant(fate),
      ),
    ),
    place: fc.nat(),
  }),
  { maxLength: 40, size: "max" },
);

describe.each(Object.entries(SECTIONS))(
  "any edits to %s on both sides",
  (section, { category, cellsOf }) => {
    /** A record's line as a side has it, with the edits of `sides`; nothing if it is not there. */
    const lineOf = ({ fate }, at, ...sides) => {
      if (Array.isArray(fate))
        return cellsOf(at)
          .map((cell, column) =>
            sides.includes(fate[column]) ? `${cell}x` : cell,
          )
          .join("\t");
      const [side, action] = fate.split(" ");
      return sides.includes(side) === (action === "adds")
        ? cellsOf(at).join("\t")
        : undefined;
    };
    const linesOf = (fates, ...sides) =>
      fates.flatMap((fate, at) => lineOf(fate, at, ...sides) ?? []);
    const act = async (app, fates, side) => {
      for (const [at, fate] of fates.entries()) {
        const [before, after] = [lineOf(fate, at), lineOf(fate, at, side)];
        if (before !== after)
          await (!before
            ? app.add(after)
            : !after
              ? app.delete(before)
              : app.edit(before, after));
      }
    };

    test("all survive an import unasked; a second changes nothing; Undo restores", () =>
      fc.assert(
        fc.asyncProperty(anyFates, async (some) => {
          const fates = [...some, { fate: "file adds", place: 0 }];
          const start = linesOf(fates);
          fc.pre(
            fates.filter(({ fate }) => fate === "app deletes").length * 2 <=
              start.length,
          );
          const { app, file } = await exported(section, start);
          await act(app, fates, "app");
          const before = await app.records();
          const shuffled = sortBy(
            fates.map((fate, at) => [
              fate.place,
              lineOf(fate, at, "file") ?? "",
            ]),
            0,
          );
          const edited = [
            ...file.split("\n", 2),
            ...shuffled.map(([, line]) => line),
          ].join("\n");
          const options = { decisions: { isRemovingMissing: true } };

          expect((await app.import(edited, options)).conflicts).toEqual([]);
          expect((await app.lines()).sort()).toEqual(
            linesOf(fates, "app", "file").sort(),
          );
          const after = await app.records();
          expect((await app.import(edited, options)).conflicts).toEqual([]);
          expect(await app.records()).toEqual(after);
          await app.undo();
          expect(await app.records()).toEqual(before);
        }),
        RUNS,
      ));

    test("survive a Merge, but for text that the other side edited later", () =>
      fc.assert(
        fc.asyncProperty(anyFates, async (fates) => {
          const [{ app }, other] = [
            await exported(section, linesOf(fates)),
            createDevice(section),
          ];
          await other.replace(await app.records());
          await act(app, fates, "app");
          await act(other, fates, "file");
          const before = await app.records();
          await app.merge(await other.records());

          const expected = fates.map(({ fate }, at) => {
            if (!Array.isArray(fate)) return cellsOf(at).join("\t");
            const isEditedLater = fate.some(
              (side, column) => side === "file" && column !== category,
            );
            const surviving = fate.map((side, column) =>
              isEditedLater && side === "app" && column !== category
                ? ""
                : side,
            );
            return lineOf({ fate: surviving }, at, "app", "file");
          });
          expect((await app.lines()).sort()).toEqual(expected.sort());
          await app.undo("merge");
          expect(await app.records()).toEqual(before);
        }),
        RUNS,
      ));
  },
);

test("whatever is edited and chosen, keys stay unique and Undo restores", () => {
  const anyLine = fc.tuple(
    fc.constantFrom(..."abcde"),
    fc.constantFrom("", "p", "q", "r", "s"),
    fc.constantFrom("X", "Y"),
  );
  const anyEntries = fc.uniqueArray(anyLine, {
    selector: ([key]) => key,
    minLength: 1,
  });
  const anyVerdict = fc.constantFrom("file", "mine", "both");
  const textOf = (lines) => lines.map((cells) => cells.join("\t"));
  return fc.assert(
    fc.asyncProperty(
      anyEntries,
      anyEntries,
      fc.array(anyLine),
      fc.func(anyVerdict),
      fc.boolean(),
      async (start, mine, theirs, get, isRemovingMissing) => {
        const { app, file } = await exported("dictionary", textOf(start));
        await app.change((records, updatedAt) => ({
          updated: records.slice(0, mine.length).map((record, at) => ({
            ...record,
            key: mine[at][0],
            value: mine[at][1],
            updatedAt,
          })),
          removed: records.slice(mine.length),
        }));
        await app.add(...textOf(mine.slice(start.length)));
        const before = await app.records();
        await app.import(
          [...file.split("\n", 2), ...textOf(theirs)].join("\n"),
          { decisions: { byRow: { get }, isRemovingMissing } },
        );
        const keys = (await app.records()).map(({ key }) => key);
        expect(keys).toEqual([...new Set(keys)].sort());
        await app.undo();
        expect(await app.records()).toEqual(before);
      },
    ),
    { ...RUNS, numRuns: 1500 },
  );
});
