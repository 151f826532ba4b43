// Users keep these files for years. Add a folder for a new format version, and
// never regenerate an old one.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { readBackup } from "@/core/formats/backup/backupFile";
import { decodeFile } from "@/core/formats/decode";
import { finish } from "@/utils/functions/work";
import { cellsOf, DEFINITIONS, importFile } from "../../fixtures/transfer";

const bytesOf = (name) =>
  Uint8Array.from(readFileSync(join("tests/fixtures/version-1", name)));

const HELD = {
  dictionary: [
    ["-ing", '"doing" words', "Grammar"],
    ["007", "1/2", "General"],
    ["café", "coffee\nshop #food", "Food"],
    ["path", "C:\\new\tC:\\temp", "General"],
    ["猫", "", "General"],
  ],
  notes: [
    ["Home", "Shopping", "  milk\neggs\n"],
    ["Home", "Shopping", "nails"],
    ["Work", "", "#!not a header"],
  ],
  memories: [
    ["2021-07-14", "Fireworks\nby the river #summer"],
    ["0099-01-02", "=long ago"],
  ],
  todos: [
    ["2027-03-01 09:00", "Dentist", "10", "open", ""],
    ["2027-02-01 18:30", "Call Zoë", "none", "done", ""],
  ],
};

test.each(Object.entries(HELD))(
  "a version 1 export of %s opens",
  (section, rows) => {
    const format = DEFINITIONS[section];
    const { records } = importFile(format, bytesOf(`${section}.txt`));
    expect(cellsOf(format, records)).toEqual(rows);
  },
);

test("a version 1 backup opens", () => {
  const text = decodeFile(bytesOf("backup.json"));
  const backup = finish(readBackup(text));
  expect({ format: "pk-backup", version: 1, ...backup }).toEqual(
    JSON.parse(text),
  );
  expect(cellsOf(DEFINITIONS.dictionary, backup.dictionary)).toEqual(
    HELD.dictionary,
  );
});
