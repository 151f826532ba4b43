import { reminderOf, todoIdOf, withHeadings } from "@/core/sections/todo";
import { cellsOf, DEFINITIONS, importFile } from "../../fixtures/transfer";

const { todos } = DEFINITIONS;
const todosIn = (text, onto) => importFile(todos, text, { onto }).records;

test.each([
  ["2027-03-01 09:00", "2027-03-01 09:00"],
  ["2027/3/1 9:00", "2027-03-01 09:00"],
  ["2027-03-01T09:00:00", "2027-03-01 09:00"],
  ["01.03.2027 21:30", "2027-03-01 21:30"],
  ["3/15/2027 6:30 PM", "2027-03-15 18:30"],
  ["15/3/2027 12:05 am", "2027-03-15 00:05"],
  ["1 Mar 2027, 12:00 PM", "2027-03-01 12:00"],
  ["2028-02-29 23:59", "2028-02-29 23:59"],
  ["0099-06-01 12:00", "0099-06-01 12:00"],
])("%s is read on the device's clock", (cell, due) => {
  expect(cellsOf(todos, todosIn(`${cell}\tCall`))[0][0]).toBe(due);
});

test("a time that names its zone keeps its instant", () => {
  const [todo] = todosIn("2027-03-01T09:00+02:00\tCall");
  expect(todo.due).toBe("2027-03-01T07:00:00.000Z");
});

test.each([
  ["2027-03-01\tCall", "noTime"],
  ["2027-02-29 09:00\tCall", "badDate"],
  ["2027-03-01 24:00\tCall", "badTime"],
  ["03/01/2027 09:00\tCall", "ambiguousDate"],
  ["3/15/27 09:00\tCall", "shortYear"],
  ["2027-03-01 09:00\tCall\t15", "badOffset"],
  ["2027-03-01 09:00\tCall\t10\tmaybe", "badStatus"],
])("%j is invalid: %s", (line, code) => {
  expect(importFile(todos, line).plan.invalid).toMatchObject([
    { problem: { code } },
  ]);
});

test("another line settles the order of day and month", () => {
  const records = todosIn("03/01/2027 09:00\tA\n25/01/2027 09:00\tB");
  expect(cellsOf(todos, records)[0][0]).toBe("2027-01-03 09:00");
});

test("empty cells keep what is stored, and none and open clear it", () => {
  const line = "2027-03-01 09:00\tCall";
  const onto = [{ ...todosIn(`${line}\t10\tdone`)[0], notes: "ask first" }];
  expect(todosIn(line, onto)).toEqual(onto);
  expect(todosIn(`${line}\tnone\topen`, onto)).toMatchObject([
    {
      reminderOffsetMin: null,
      status: "open",
      doneAt: null,
      notes: "ask first",
    },
  ]);
});

test("a reminder fires its offset before an open to-do is due", () => {
  const [todo] = todosIn("2027-03-01T09:00Z\tCall\t10");
  const { id, at } = reminderOf(todo);
  expect(at).toBe(Date.parse("2027-03-01T08:50Z"));
  expect(todoIdOf(id)).toBe(todo.id);
  expect(reminderOf({ ...todo, status: "done" })).toBeUndefined();
  expect(reminderOf({ ...todo, reminderOffsetMin: null })).toBeUndefined();
});

test("to-dos are grouped by the device's day", () => {
  const records = todosIn(
    [
      "2027-03-02 00:00\tnext",
      "2027-03-01 23:59\tlate",
      "2027-03-01 11:59\tmissed",
      "2027-02-01 09:00\tfinished\t\tdone",
    ].join("\n"),
  );
  const rows = withHeadings(records, new Date(2027, 2, 1, 12));
  expect(rows.map((row) => row.title ?? row).join(" ")).toBe(
    "overdue missed today late upcoming next done finished",
  );
});
