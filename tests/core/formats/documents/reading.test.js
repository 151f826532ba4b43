import { readFileSync } from "node:fs";
import { gzipSync } from "node:zlib";
import fc from "fast-check";
import { readSources } from "@/core/formats/readSources";
import { checkSourceSizes } from "@/core/formats/sourceSizes";
import { MEGABYTE } from "@/utils/constants/limits";
import { Refusal } from "@/utils/functions/problem";
import { finish } from "@/utils/functions/work";
import { toBytes, zipOf } from "../../../fixtures/noteArchives";
import { DEFINITIONS } from "../../../fixtures/transfer";

const UUID = "019b8f3a-7c00-7000-8000-0123456789ab";
const PICTURE = Uint8Array.from([0x89, 0x50, 0x4e, 0x47, 13, 10, 26, 10]);

/** Reads picked files, given as contents by name. */
const pick = (files, options) => {
  const sources = Object.entries(files).map(([name, content]) => ({
    name,
    bytes: toBytes(content),
  }));
  const reading = finish(readSources(sources, DEFINITIONS.notes, options));
  const { lines, invalid } = reading.checked;
  return {
    ...reading.documents,
    isTable: !!reading.tabular,
    rows: lines.map(({ cells }) => cells),
    facts: lines.map(({ document }) => document),
    invalid: invalid.map(({ text, problem }) => [text, problem.code]),
  };
};

const pickZip = (files, options) => pick({ "a.zip": zipOf(files, options) });

const withFields = (yaml, body = "text") =>
  pick({ "Name.md": `---\n${yaml}\n---\n\n${body}` });

const refusalOf = (act) => {
  try {
    act();
    return undefined;
  } catch (error) {
    if (error instanceof Refusal) return error.problem.code;
    throw error;
  }
};

const keepNote = (fields) => ({
  isTrashed: false,
  title: "",
  userEditedTimestampUsec: 1_700_000_000_000_000,
  ...fields,
});

describe("front matter", () => {
  const local = (...parts) => new Date(...parts).toISOString();

  test.each([
    ["2023-12-06 11:11:37Z", "2023-12-06T11:11:37.000Z"],
    ["2023-12-06 11:11Z", "2023-12-06T11:11:00.000Z"],
    ["2023-12-06T11:11:37.123456+02:00", "2023-12-06T09:11:37.123Z"],
    ["2023-12-06 11:11:37 -0530", "2023-12-06T16:41:37.000Z"],
    ["1701861097000", "2023-12-06T11:11:37.000Z"],
    ["2023-12-06", local(2023, 11, 6)],
    ["2023/1/6 12:05 AM", local(2023, 0, 6, 0, 5)],
  ])("the date %s is read", (written, instant) => {
    expect(withFields(`Modified: ${written}`).facts[0].updatedAt).toBe(instant);
  });

  test("without a date that can be read, the file's own counts", () => {
    const mtime = new Date(2020, 4, 1, 8, 30);
    const read = pickZip(
      { "a.md": "---\ndate: 2023-02-30\n---\nx" },
      { mtime },
    );
    expect(read.facts[0].updatedAt).toBe(mtime.toISOString());
    expect(read.unknownFields).toEqual(["date"]);
  });

  test.each([
    ["tags: spy, cold war", "text\n\n#spy #cold_war"],
    ["tags:\n  - '#spy'\n  - 007\n  - spy", "text\n\n#spy #007"],
    ["category: [Films, Old]", "text\n\n#Old"],
    ["tags:", "text\n"],
  ])("%j ends the body as tags", (yaml, body) => {
    expect(withFields(yaml, "text\n").rows[0][2]).toBe(body);
  });

  test.each([
    ["id: intro", undefined, "files"],
    ["id: intro\ncreated: 2020-01-01", undefined, "files"],
    ["id: n1\ncreated: 2020-01-01T00:00:00.000Z", "n1", "own"],
    [`id: ${UUID}\ncreated: 1600000000000`, UUID, "files"],
  ])("%j gives the id %s and the source %s", (yaml, id, origin) => {
    const { facts, origins } = withFields(yaml);
    expect([facts[0].id, origins]).toEqual([id, [origin]]);
  });

  test("a blank title leaves the file's name, and other fields are counted", () => {
    expect(withFields("title:\npinned: true\nday: {{date}}")).toMatchObject({
      rows: [["", "Name", "text"]],
      leftOut: { fields: 2 },
      unknownFields: ["pinned", "day"],
    });
  });

  test.each([
    ["a list", "- one\n- two"],
    ["many aliases", `a: &a lol\ntags: [${Array(500).fill("*a")}]`],
    ["deep nesting", `a: ${"[".repeat(5000)}${"]".repeat(5000)}`],
  ])("%s between rules stays in the body", (_, yaml) => {
    expect(withFields(yaml).rows[0][2]).toBe(`---\n${yaml}\n---\n\ntext`);
  });

  test("a huge one is not parsed", () => {
    expect(withFields("a: b\n".repeat(100_000)).invalid).toEqual([
      ["Name.md", "tooLong"],
    ]);
  });

  test("a slip in an exported note's is named, and makes no second note", () => {
    expect(refusalOf(() => withFields(`id: ${UUID}\ntitle: Re: tea`))).toBe(
      "badFrontMatter",
    );
  });
});

describe("a lone text file", () => {
  test.each([
    ["Home\tList\teggs", true],
    ["Home;List;eggs\nWork;Plan;ship it", true],
    ['Home,List,"eggs, milk"\nWork,Plan,ship', true],
    ["title,body\nList,eggs", true],
    [`${"Home\tList\teggs\n".repeat(9)}stray`, true],
    ["red,green,blue", false],
    ["eggs; milk; tea\nsoap; salt; rice", false],
    ["flour\t200 g\nsugar\t50 g", false],
    ["\t\tindented\n\t\tlines", false],
    ["Sizes\nS\tM\tL\n1\t2\t3", false],
    ["#!/bin/sh\necho hello", false],
    ["#! ring the vet", false],
    ["[1] see page 3", false],
  ])("%j is a table: %s", (text, isTable) => {
    const read = pick({ "Name.txt": text });
    expect(read.isTable).toBe(isTable);
    if (!isTable) expect(read.rows).toEqual([["", "Name", text]]);
  });

  test("with front matter is one note, whatever its body", () => {
    const body = "title\tbody\nList\teggs";
    expect(
      pick({ "a.txt": `---\ntitle: Columns\n---\n\n${body}` }).rows,
    ).toEqual([["", "Columns", body]]);
  });

  test.each(["a.md", "a.txt"])("%s that is blank makes no note", (name) => {
    expect(pick({ [name]: "\ufeff \n" }).rows).toEqual([]);
  });

  test("is read the other way if the user says so", () => {
    const file = { "a.txt": "Home\tList\teggs\nstray" };
    expect(pick(file).canBeTable).toBe(true);
    expect(pick(file, { isDocument: false }).rows).toEqual([
      ["Home", "List", "eggs"],
    ]);
    expect(pick({ "a.txt": "S\tM\tL" }, { isDocument: true }).rows).toEqual([
      ["", "a", "S\tM\tL"],
    ]);
  });

  test("as version 1 shared it, or pasted, is one note", () => {
    expect(pick({ "Soup.txt": "\ufeffBoil.\r\nStir." }).rows).toEqual([
      ["", "Soup", "Boil.\nStir."],
    ]);
    expect(pick({ "": "Ring the vet" }).rows).toEqual([
      ["", "", "Ring the vet"],
    ]);
  });
});

test("of several files, one that cannot be read stops no other", () => {
  const read = pick({
    "Soup.md": "leek",
    "cat.png": PICTURE,
    "Old.txt": Buffer.from("café", "latin1"),
    "Long.md": "x".repeat(20_001),
    "export.txt": "#!pk-notes\tversion=1\n",
    "cut.zip": zipOf({ "a.md": "a" }).subarray(0, 40),
    "more.zip": zipOf({ "Work/Plan.md": "ship" }),
    "Letter.docx": zipOf({ "[Content_Types].xml": "" }),
  });
  expect(read.rows).toEqual([
    ["", "Soup", "leek"],
    ["Work", "Plan", "ship"],
  ]);
  expect(read.invalid).toEqual([
    ["cat.png", "isPicture"],
    ["Old.txt", "notUtf8"],
    ["Long.md", "tooLong"],
    ["export.txt", "exportAmongFiles"],
    ["cut.zip", "zipDamaged"],
    ["Letter.docx", "officeAmongFiles"],
  ]);
  expect(read.isArchive).toBe(false);
});

describe("other apps", () => {
  test("Keep, in any language and beside Google's other products", () => {
    const folder = "Takeout/Google Notizen";
    const read = pickZip({
      "Takeout/Archiv_Übersicht.html": "<p>",
      "Takeout/Drive/readme.txt": "no note",
      "Takeout/Fotos/a.json": { title: "a.jpg" },
      [`${folder}/Broken.json`]: '{"title":',
      [`${folder}/Tea.json`]: keepNote({
        title: "Tea ",
        textContent: "green\n",
        labels: [{ name: "Food" }, { name: "to buy" }],
        createdTimestampUsec: 1_600_000_000_123_456,
      }),
      [`${folder}/Tea.html`]: "<p>green</p>",
      [`${folder}/Photo.json`]: keepNote({
        listContent: [{ text: "", isChecked: false }],
        labels: [{ name: "a" }, { name: "b" }],
        attachments: [{ filePath: "1.png" }],
      }),
      [`${folder}/1.png`]: PICTURE,
      [`${folder}/Old.json`]: keepNote({ title: "Old", isTrashed: true }),
      [`${folder}/Labels.txt`]: "Food\n",
    });
    expect(read).toMatchObject({
      origins: ["keep"],
      rows: [["Food", "Tea", "green\n\n#to_buy"]],
      facts: [
        {
          createdAt: "2020-09-13T12:26:40.123Z",
          updatedAt: "2023-11-14T22:13:20.000Z",
        },
      ],
      invalid: [[`${folder}/Broken.json`, "badJson"]],
      leftOut: { trashed: 1, empty: 1, attachments: 1, otherFiles: 2 },
    });
  });

  test("Keep's files, picked out of their folder", () => {
    const note = keepNote({ title: "Tea", attachments: [{}, {}] });
    const expected = {
      rows: [["", "Tea", ""]],
      invalid: [],
      leftOut: { attachments: 2 },
    };
    expect(pick({ "Tea.json": note })).toMatchObject(expected);
    expect(
      pick({ "Tea.json": note, "Tea.html": "<p>", "1.png": PICTURE }),
    ).toMatchObject(expected);
  });

  test("Simplenote, in a folder or as its JSON alone", () => {
    const long = "word ".repeat(50);
    const json = {
      activeNotes: [
        { content: `${long}\r\nmore` },
        { content: "List\r\n \r\n  indented" },
        { content: " \r\n" },
      ],
      trashedNotes: [{ content: "Old" }],
    };
    const expected = {
      origins: ["simplenote"],
      rows: [
        ["", "", `${long}\nmore`],
        ["", "List", "  indented"],
      ],
      leftOut: { trashed: 1, empty: 1, otherFiles: 0 },
    };
    expect(pick({ "simplenote.json": json })).toMatchObject(expected);
    expect(
      pickZip({
        "notes/source/notes.json": json,
        "notes/List.txt": "List",
        "notes/trash/Old.txt": "Old",
      }),
    ).toMatchObject(expected);
  });

  test("Notion, without its ids and its outer archive", () => {
    const id = "0123456789abcdef".repeat(2);
    const part = zipOf({
      [`Export-${UUID}/Trips ${id}.md`]: "# Trips: where next?\n\nRome",
      [`Export-${UUID}/Trips ${id}/Rome ${id}.md`]: "# Rome",
      [`Export-${UUID}/Trips ${id}/Costs ${id}.csv`]: "a,b",
    });
    expect(pickZip({ [`Export-${UUID}-Part-1.zip`]: part })).toMatchObject({
      origins: ["notion"],
      rows: [
        ["", "Trips: where next?", "# Trips: where next?\n\nRome"],
        ["Trips", "Rome", "# Rome"],
      ],
      leftOut: { otherFiles: 1 },
    });
  });

  test("Bear's text bundles", () => {
    const bundle = (name, state) => ({
      [`Bear.bear2bk/${name}.textbundle/text.md`]: `# ${name}`,
      [`Bear.bear2bk/${name}.textbundle/info.json`]: {
        "net.shinyfrog.bear": {
          creationDate: "2023-10-11T08:08:52Z",
          modificationDate: "2023-10-11T08:10:40Z",
          ...state,
        },
      },
    });
    const read = pickZip({
      ...bundle("Soup", { trashed: 0 }),
      "Bear.bear2bk/Soup.textbundle/assets/list.txt": "attached",
      ...bundle("Old", { trashed: 1 }),
      ...bundle("Secret", { encrypted: 1 }),
    });
    expect(read).toMatchObject({
      origins: ["bear"],
      rows: [["", "Soup", "# Soup"]],
      facts: [{ updatedAt: "2023-10-11T08:10:40.000Z" }],
      invalid: [["Bear.bear2bk/Secret.textbundle/text.md", "noteLocked"]],
      leftOut: { trashed: 1, attachments: 1, otherFiles: 0 },
    });
  });

  test("a folder as macOS, Windows or a terminal zips it", () => {
    const long = "A course with a very long name, in the second year of it";
    const read = pickZip({
      "../Vault/Cafe\u0301/Cre\u0300me.markdown": "whip",
      "Vault\\Work\\Plan.TXT": "ship",
      [`Vault/${long}/Week 1.md`]: "read",
      "Vault/Untitled 2.md": "\n",
      "Vault/.obsidian/app.json": {},
      "Vault/.DS_Store": "x",
      "Vault/Thumbs.db": "x",
    });
    expect(read).toMatchObject({
      rows: [
        ["Café", "Crème", "whip"],
        ["Work", "Plan", "ship"],
        ["", "Week 1", `read\n\n#${long.replaceAll(" ", "_")}`],
      ],
      leftOut: { empty: 1, otherFiles: 0 },
    });
  });
});

describe("refusals", () => {
  const note = () => zipOf({ "a.md": "some text" }, { level: 0 });
  const withStatedSize = (bytes, size) => {
    const entry = Buffer.from(bytes).indexOf("PK\x01\x02");
    new DataView(bytes.buffer).setUint32(entry + 24, size, true);
    return bytes;
  };

  test.each([
    ["noNotes", () => zipOf({ "a.png": PICTURE, "b.html": "<p>" })],
    ["noNotes", () => zipOf({})],
    ["noNotes", () => zipOf({ "a.zip": zipOf({ "b.zip": note() }) })],
    ["tooManyRecords", () => ({ activeNotes: Array(1_000_001).fill(0) })],
    ["notZip", () => gzipSync("notes")],
    ["zipDamaged", () => note().subarray(0, 60)],
    ["zipDamaged", () => note().fill(33, 35, 36)],
    [
      "zipEncrypted",
      () => readFileSync("tests/fixtures/archives/password.zip"),
    ],
    ["zipTooLarge", () => withStatedSize(note(), 101 * MEGABYTE)],
  ])("%s", (code, make) => {
    expect(refusalOf(() => pick({ "a.zip": make() }))).toBe(code);
  });

  test("pictures are never inflated, whatever their size", () => {
    const archive = zipOf({ "film.mp4": "x", "a.md": "text" });
    const read = pick({ "a.zip": withStatedSize(archive, 900 * MEGABYTE) });
    expect(read.rows).toEqual([["", "a", "text"]]);
  });

  test("a file that is far too long for a note is invalid without being inflated", () => {
    const archive = zipOf({ "log.txt": "x", "a.md": "text" });
    expect(
      pick({ "a.zip": withStatedSize(archive, 90 * MEGABYTE) }),
    ).toMatchObject({
      rows: [["", "a", "text"]],
      invalid: [["log.txt", "noteTooLong"]],
    });
  });

  test.each([
    ["notes", "takeout.zip", 300, undefined],
    ["notes", "takeout.zip", 301, "fileTooLarge"],
    ["notes", "notes.txt", 101, "fileTooLarge"],
    ["dictionary", "words.zip", 101, "fileTooLarge"],
  ])("in %s, %s of %d MB gives %s", (section, name, megabytes, code) => {
    const files = [{ name, size: megabytes * MEGABYTE }];
    const check = () => checkSourceSizes(files, DEFINITIONS[section]);
    expect(refusalOf(check)).toBe(code);
  });

  test("each file in an archive is a note, invalid or counted, and no note is empty", () => {
    const piece = fc.constantFrom(
      ...["---\n", "\n", " ", "title:", "tags: ", "category: ", "date: "],
      ...[`id: ${UUID}\n`, "exported_as: ", '""', "[", "]", "{", "}", "a"],
      ...['"activeNotes":', '"userEditedTimestampUsec":', "null", "1e99", "*a"],
    );
    const file = fc.tuple(
      fc.constantFrom("md", "txt"),
      fc.string({ unit: piece, maxLength: 12 }),
      fc.boolean(),
    );
    const property = fc.property(fc.array(file, { minLength: 1 }), (files) => {
      const entries = files.map(([extension, text, isRuled], at) => [
        `${at}.${extension}`,
        isRuled ? `---\n${text}\n---\n` : text,
      ]);
      const { rows, invalid, leftOut } = pickZip(Object.fromEntries(entries));
      expect(rows.length + invalid.length + leftOut.empty).toBe(files.length);
      for (const [, title, body] of rows) expect(title + body).toMatch(/\S/);
    });
    fc.assert(property, { seed: 20270107, numRuns: 200 });
  });
});
