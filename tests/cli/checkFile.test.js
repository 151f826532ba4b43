import { runCommand } from "./command";

const resultOf = (line, files) => {
  const { status, stdout, stderr } = runCommand(`check-file ${line}`, files);
  expect({ status, stderr }).toEqual({ status: 0, stderr: "" });
  return JSON.parse(stdout);
};

test("prints what a file would do to what is held", () => {
  const files = {
    "held.txt": "apple\tfruit\tFood\ncat\tpet\n",
    "new.txt": "apple\tred fruit\nlonely\nbee\tbuzz\n",
  };
  expect(resultOf("dictionary new.txt --onto held.txt", files)).toEqual({
    new: 1,
    overwrite: 1,
    unchanged: 0,
    repeated: 0,
    invalid: [{ line: 2, reason: expect.any(String) }],
    records: [
      ["apple", "red fruit", "Food"],
      ["bee", "buzz", "General"],
      ["cat", "pet", "General"],
    ],
  });
});

test("--export writes a file that reads back the same", () => {
  resultOf("todos in.txt --export out.txt", {
    "in.txt": "2090-03-01 09:00\t=call\t10",
  });
  expect(resultOf("todos out.txt").records).toEqual([
    ["2090-03-01 09:00", "=call", 10, false],
  ]);
});

test.each([
  ["dictionary", /Usage/],
  ["recipes a.txt", /Usage/],
  ["dictionary missing.txt", /missing\.txt/],
  ["dictionary a.txt --columns 0", /--columns/],
  ["dictionary latin.txt", /UTF-8/],
  ["memories a.txt --export out.xlsx", /no \.xlsx export/],
])("check-file %s exits 1 with the cause", (line, cause) => {
  const { status, stdout, stderr } = runCommand(`check-file ${line}`, {
    "a.txt": "a\tb",
    "latin.txt": Buffer.from("café\tcoffee", "latin1"),
  });
  expect({ status, stdout }).toEqual({ status: 1, stdout: "" });
  expect(stderr).toMatch(cause);
});
