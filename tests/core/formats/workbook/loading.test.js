import { DEFINITIONS, exportOf, importFile } from "../../../fixtures/transfer";

function mockNoted(name) {
  (globalThis.loaded ??= []).push(name);
  return jest.requireActual(name);
}
jest.mock("fflate", () => mockNoted("fflate"));
jest.mock("numfmt", () => mockNoted("numfmt"));
jest.mock("saxen", () => mockNoted("saxen"));

test("the libraries are loaded for a workbook, and not for text", () => {
  const { dictionary } = DEFINITIONS;
  const { records } = importFile(dictionary, "sol\tsun\n");
  exportOf(dictionary, records);
  expect(globalThis.loaded).toBeUndefined();

  importFile(
    dictionary,
    exportOf(dictionary, records, { kind: "workbook" }).content,
  );
  expect(globalThis.loaded.sort()).toEqual(["fflate", "numfmt", "saxen"]);
});
