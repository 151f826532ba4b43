import { readFileSync } from "node:fs";
import fc from "fast-check";
import mapKeys from "lodash/mapKeys";
import omit from "lodash/omit";
import pick from "lodash/pick";
import { listZip } from "@/core/formats/zip/readZip";
import { cleanAndTrim, cleanText } from "@/utils/functions/text";
import { finish } from "@/utils/functions/work";
import { describeProblem } from "@/utils/translates/i18n";
import cases from "../../../fixtures/cases/note-files.json";
import { filesIn, zipOf } from "../../../fixtures/noteArchives";
import {
  apply,
  cellsOf,
  DEFINITIONS,
  exportOf,
  importFile,
  recordsOf,
  sourceOf,
  tick,
} from "../../../fixtures/transfer";

const { notes } = DEFINITIONS;
const exportNotes = (records, scope = "all") =>
  exportOf(notes, records, { kind: "documents", scope });

describe.each(cases)("$name", ({ file, zip, fileName: name, ...item }) => {
  const { refusal, records, includes = [], count } = item.expect;
  const run = (onto) => importFile(notes, file ?? zipOf(zip), { name, onto });
  if (refusal) {
    return test("is refused", () => {
      expect.assertions(1);
      try {
        run();
      } catch (error) {
        expect(describeProblem(error.problem)).toContain(refusal);
      }
    });
  }

  test("is read, survives an archive, and adds nothing a second time", () => {
    const first = run();
    const rows = cellsOf(notes, first.records);
    expect(first.plan.invalid).toEqual([]);
    expect(rows).toEqual(records ?? expect.arrayContaining(includes));
    expect(rows).toHaveLength(records?.length ?? count[0]);
    expect(run(first.records).records).toEqual(first.records);
    const { content } = exportNotes(first.records);
    expect(importFile(notes, content).records).toEqual(first.records);
  });
});

describe("any valid notes", () => {
  const RUNS = { seed: 20270107, numRuns: 200 };
  // What means something to a file system, YAML or another app's export.
  const PIECES = [
    ...`/\\:*?"<>|.#%[]'- \t\n\u0085\u2028\ufeff\u0301aAßſςσé😀`,
    ...["---", "\n---\n", "title: x", "CON", "ss", " (2)", ".md", "007", "~"],
    ...["__MACOSX", "Untitled", "Takeout", ".textbundle", ".bear2bk", "text"],
    ...[` ${"0123456789abcdef".repeat(2)}`, "#!pk-notes", '{"a":1}'],
  ];
  const textOf = (maxLength) =>
    fc.oneof(
      fc.constantFrom(...PIECES),
      fc.string({ unit: fc.constantFrom(...PIECES), maxLength }),
      fc.string({ unit: "binary", maxLength: maxLength * 20, size: "max" }),
    );
  const upTo = (length) => (text) =>
    cleanAndTrim([...cleanText(text)].slice(0, length).join(""));
  const instant = fc
    .oneof(
      fc.constant(1.7e12),
      fc.integer({ min: -6e13, max: 2.5e14 }),
      fc.integer({ min: 1e12, max: 2e12 }),
    )
    .map((time) => new Date(time).toISOString());
  const anyNote = fc
    .record({
      id: fc.oneof(fc.uuid(), fc.string({ minLength: 1 })),
      // Lowercase, since categories that differ only in case are one category.
      category: textOf(2).map((text) =>
        text === "__MACOSX" ? text : upTo(50)(text.toLowerCase()) || "home",
      ),
      title: fc.oneof(
        fc.constantFrom("", "Plan", "plan", "Plan (2)"),
        textOf(6).map(upTo(200)),
      ),
      body: textOf(8).map(cleanText),
      createdAt: instant,
      updatedAt: instant,
    })
    .filter(({ title, body }) => (title + body).trim());
  const anyNotes = fc
    .uniqueArray(anyNote, { minLength: 1, selector: ({ id }) => id })
    .map((added) => apply(notes, [], { added }).records);

  test("survive the archive exactly, and a second import adds nothing", () => {
    const property = fc.property(anyNotes, (records) => {
      const { content, base } = exportNotes(records);
      const first = importFile(notes, content);
      expect(first.records).toEqual(records);
      for (const bases of [[], [base], [first.base]]) {
        const second = importFile(notes, content, { onto: records, bases });
        expect(second.records).toEqual(records);
        expect(second.counts.unchanged).toBe(records.length);
      }
    });
    fc.assert(property, RUNS);
  });

  test("get names that every system takes and tells apart", () => {
    const property = fc.property(anyNotes, (records) => {
      const paths = Object.keys(filesIn(exportNotes(records).content));
      const folded = paths.map((path) => path.normalize("NFD").toUpperCase());
      expect(new Set(folded).size).toBe(records.length);
      for (const path of paths) expect(path).toMatch(/^[^/]+\/[^/]+\.md$/);
      for (const name of paths.flatMap((path) => path.split("/"))) {
        expect(name).not.toMatch(/[\0-\x1f\\:*?"<>|]|^\.|[. ]$|^con(\.|$)/i);
        expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
      }
    });
    fc.assert(property, RUNS);
  });

  test("survive being shared one at a time", () => {
    const property = fc.property(anyNote, (note) => {
      const { content } = exportNotes([note], "entry");
      // Pasted, so that not even the file's name comes with it.
      expect(importFile(notes, content, { name: "" }).records).toEqual([note]);
    });
    fc.assert(property, RUNS);
  });
});

describe("an export", () => {
  const mine = recordsOf(notes, [
    ["Home", "List", "eggs\nmilk\ntea"],
    ["Home", "", "Ring the plumber about the tap today\nat nine"],
    ["In/Out", "Why?", "because"],
    ["In/Out", "Post", "stamps"],
    ["Work", "Plan", "ship"],
  ]);
  const { content, base } = exportNotes(mine);
  const files = filesIn(content);
  const UNTITLED = "Home/Ring the plumber about the tap.md";

  const bringBack = (source, name = "notes.zip", onto = mine) =>
    importFile(notes, source, { name, onto, bases: [base] });
  const moved = (from, to) => ({ ...omit(files, [from]), [to]: files[from] });
  /** The notes that differ from mine, each with the place of mine that it is. */
  const changesIn = ({ records }) =>
    records
      .filter((record) => !mine.includes(record))
      .map((record) => [
        mine.findIndex(({ id }) => id === record.id),
        ...notes.toCells(record),
      ]);

  test("has a file for each note, dated as the note is", () => {
    const [{ id, createdAt, updatedAt }] = mine;
    expect(Object.keys(files)).toEqual([
      "Home/List.md",
      UNTITLED,
      "In Out/Why.md",
      "In Out/Post.md",
      "Work/Plan.md",
    ]);
    expect(files["Home/List.md"]).toBe(
      `---\nid: "${id}"\ncreated: ${createdAt}\nupdated: ${updatedAt}\n---\n\neggs\nmilk\ntea`,
    );
    const [{ modifiedAt }] = finish(listZip(content));
    expect(Math.abs(modifiedAt - Date.parse(updatedAt))).toBeLessThan(2000);
  });

  test.each([
    ["Home/List.md", "Work/Shop.md", [0, "Work", "Shop"]],
    [UNTITLED, "Home/Tap.md", [1, "Home", "Tap"]],
    [UNTITLED, UNTITLED.replace("Home", "Work"), [1, "Work", ""]],
    ["In Out/Why.md", "In Out/How.md", [2, "In/Out", "How"]],
    ["In Out/Why.md", "Home/Why.md", [2, "Home", "Why?"]],
    ["Work/Plan.md", "In Out/Plan.md", [4, "In/Out", "Plan"]],
  ])("with %s moved to %s edits that note", (from, to, change) => {
    expect(changesIn(bringBack(zipOf(moved(from, to))))).toEqual([
      [...change, mine[change[0]].body],
    ]);
  });

  test("takes edits to the front matter, and to an untitled note's first words", () => {
    const edited = {
      ...files,
      "In Out/Why.md": files["In Out/Why.md"].replace("Why?", "How/when?"),
      [UNTITLED]: files[UNTITLED].replace("\nRing", "\nCall"),
    };
    expect(changesIn(bringBack(zipOf(edited)))).toEqual([
      [1, "Home", "", mine[1].body.replace("Ring", "Call")],
      [2, "In/Out", "How/when?", "because"],
    ]);
  });

  test("zipped with the folder around it gains no category by that", () => {
    const inside = { ...moved("Work/Plan.md", "Plan.md"), "Idea.md": "fly" };
    const wrapped = mapKeys(inside, (_, path) => `My notes/${path}`);
    expect(changesIn(bringBack(zipOf(wrapped)))).toEqual([
      [-1, "General", "Idea", "fly"],
    ]);
  });

  test("with a copy made to start a new note keeps both", () => {
    const copy = files["Home/List.md"].replace("eggs\nmilk\ntea", "nails");
    const result = bringBack(zipOf({ "Home/A copy.md": copy, ...files }));
    expect(changesIn(result)).toEqual([[-1, "Home", "A copy", "nails"]]);
  });

  test("merges a loose file with another line edited in the app", () => {
    const edited = { ...mine[0], body: "eggs\nmilk\nrice", updatedAt: tick() };
    const { records: onto } = apply(notes, mine, { updated: [edited] });
    const file = files["Home/List.md"].replace("eggs", "figs");
    const loose = [
      sourceOf(file.replace(/\n/g, "\r\n"), "List.md"),
      sourceOf(files["In Out/Why.md"], "Why (1).md"),
    ];
    for (const sources of [loose, loose.slice(0, 1)]) {
      const result = bringBack(sources, undefined, onto);
      expect(result.plan.conflicts).toEqual([]);
      expect(changesIn(result)).toEqual([
        [0, "Home", "List", "figs\nmilk\nrice"],
      ]);
    }
  });

  test("offers removal only if it comes back as a whole", () => {
    const missingFrom = (...given) =>
      bringBack(...given).plan.missing.map(({ record }) => record.title);
    const rest = omit(files, ["Work/Plan.md"]);
    const bare = mapKeys(rest, (_, path) => path.split("/")[1]);
    const loose = Object.entries(bare).map(([name, text]) =>
      sourceOf(text, name),
    );
    const home = pick(files, ["Home/List.md", UNTITLED]);
    expect(missingFrom(zipOf(rest))).toEqual(["Plan"]);
    expect(missingFrom(loose)).toEqual([]);
    expect(missingFrom(zipOf(bare))).toEqual([]);
    expect(missingFrom(zipOf(home), "Home 2.zip")).toEqual([]);
  });
});

test("the archive and the shared note of release 1.1 open whole", () => {
  const folder = "tests/fixtures/release-1.1";
  const open = (name) =>
    importFile(notes, Uint8Array.from(readFileSync(`${folder}/${name}`)), {
      name,
    }).records;
  const written = JSON.parse(readFileSync(`${folder}/note-files.json`, "utf8"));
  expect(open("notes.zip")).toEqual(written);
  expect(open("Soup.md")).toEqual(written.slice(0, 1));
});
