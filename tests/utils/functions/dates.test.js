import { execFileSync } from "node:child_process";
import fc from "fast-check";
import {
  atLocalTime,
  checkDay,
  compareInstants,
  followZone,
  localDay,
  localDayAndTime,
} from "@/utils/functions/dates";

const ZONES = [
  "America/New_York",
  "America/St_Johns",
  "Australia/Lord_Howe",
  "Europe/Madrid",
  "Pacific/Apia",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
];
const [FIRST, LAST] = ["0001-01-01 00:00", "9999-12-31 23:59"];
/** Times that a change of the clocks skips or repeats in one of the zones. */
const CHANGES = [
  "2027-03-14 02:30",
  "2027-11-07 01:30",
  "2027-03-28 02:30",
  "2027-10-31 02:30",
  "2027-04-04 01:45",
  "2027-10-03 02:15",
  "2011-12-30 12:00",
];

const between = (min, max) =>
  fc.date({ min: new Date(min), max: new Date(max), noInvalidDate: true });
const TIMES = fc
  .sample(fc.oneof(between("0001", "9999"), between("1880", "2100")), {
    seed: 8,
    numRuns: 300,
  })
  .map((date) => date.toISOString().slice(0, 16).replace("T", " "))
  .concat(FIRST, LAST, CHANGES);

const toInstant = (text) => atLocalTime(...text.split(" ")).toISOString();

/** What Date makes of the times in a process that started in the zone. */
const askDate = (TZ) => {
  const program = `JSON.stringify(${JSON.stringify(TIMES)}.map((text) => new Date(text.replace(" ", "T"))))`;
  const env = { ...process.env, TZ };
  return JSON.parse(execFileSync(process.execPath, ["-p", program], { env }));
};

test.each(ZONES)(
  "a journey to %s gives the times that a launch there gives",
  (name) => {
    followZone(name);
    expect(TIMES.map(toInstant)).toEqual(askDate(name));
    const plain = TIMES.filter((text) => !CHANGES.includes(text));
    expect(
      plain.map(toInstant).sort(compareInstants).map(localDayAndTime),
    ).toEqual(plain.sort());
  },
);

test("the first and last minute of one zone are a valid day in every other", () => {
  const instants = ZONES.flatMap((name) => {
    followZone(name);
    return [FIRST, LAST].map(toInstant);
  });
  for (const name of ZONES) {
    followZone(name);
    const days = instants.map((instant) => localDay(new Date(instant)));
    expect(days.filter(checkDay)).toEqual([]);
  }
});

test("half-typed text is no time, in a new zone too", () => {
  followZone("Asia/Tokyo");
  expect(atLocalTime("2027-0", "9:").getTime()).toBeNaN();
});

// Hermes on Android writes every 24-hour clock with ICU's "k".
test("a phone that calls the hour after midnight 24 gives the right day", () => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, "DateTimeFormat")
    .mockImplementationOnce(
      (locale, options) =>
        new DateTimeFormat(locale, { ...options, hourCycle: "h24" }),
    );
  followZone("Europe/London");
  expect(localDayAndTime("2027-01-15T09:00:00Z")).toBe("2027-01-15 09:00");
});
