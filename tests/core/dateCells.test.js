import { createDateReader } from "@/core/sections/dateCells";

const read = (clock) => createDateReader([])(`2090-01-01 ${clock}`);

test.each([
  ["12:05 am", "00:05"],
  ["0:05 am", "00:05"],
  ["12:05 PM", "12:05"],
  ["1:05:59 p. m.", "13:05"],
  ["13:05 pm", "13:05"],
  ["23:59+14:00", "23:59"],
])("%s is %s", (clock, time) => expect(read(clock)).toMatchObject({ time }));

test.each([
  "25:00 pm",
  "24:00 am",
  "13:00 am",
  "0:30 pm",
  "9:60 am",
  "09:00:99",
  "09:00+25:00",
  "09:00-03:75",
])("%s is no time", (clock) =>
  expect(read(clock)).toEqual({ code: "badTime", text: `2090-01-01 ${clock}` }),
);
