import { Platform } from "react-native";
import { notifier } from "@/utils/services/notifier/notifier";
import {
  requestReminderPermission,
  syncReminders,
  useReminderPermission,
} from "@/utils/services/notifier/reminders";
import { system } from "../../standIns/notifications";

const NOW = Date.parse("2027-03-01T09:00:00Z");
const inMinutes = (minutes) => ({
  id: `in ${minutes}`,
  title: `In ${minutes}`,
  body: "",
  at: NOW + minutes * 60_000,
});
const monthly = { id: "backup", title: "Backup", body: "", dayOfMonth: 28 };
const alarmIds = () => [...system.alarms.keys()];

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  await syncReminders([], true);
});
afterEach(() => jest.useRealTimers());

test("nothing is scheduled without permission, and all of it after a grant", async () => {
  await syncReminders([inMinutes(5)], false);
  expect(alarmIds()).toEqual([]);
  await requestReminderPermission();
  await syncReminders([inMinutes(5)], false);
  expect(alarmIds()).toEqual(["in 5"]);
});

test("a refusal is kept for the warning", async () => {
  system.userAllows = false;
  await requestReminderPermission();
  expect(useReminderPermission.getState().isGranted).toBe(false);
});

test("only Android needs leave for exact timing", async () => {
  expect((await notifier.permission()).isExact).toBe(Platform.OS === "ios");
  if (Platform.OS === "android") await notifier.requestExactTiming();
  expect((await notifier.permission()).isExact).toBe(true);
});

test("a tap is reported once, also one that launched the app", () => {
  const opened = [];
  system.tap("at launch");
  const stop = notifier.onOpen((id) => opened.push(id));
  system.tap("while open");
  stop();
  notifier.onOpen((id) => opened.push(id));
  expect(opened).toEqual(["at launch", "while open"]);
});

describe("with permission", () => {
  beforeEach(requestReminderPermission);

  test("the monthly reminder repeats at 10:00", async () => {
    await syncReminders([monthly], false);
    expect(system.alarms.get("backup").trigger).toMatchObject({
      type: "monthly",
      day: 28,
      hour: 10,
      minute: 0,
    });
  });

  test("of 600 the soonest are set, and the next follow as those fire", async () => {
    const all = Array.from({ length: 600 }, (_, at) => inMinutes(600 - at));
    const idsFrom = (first) =>
      Array.from({ length: 59 }, (_, at) => `in ${first + at}`);
    await syncReminders([...all, monthly], false);
    expect(alarmIds()).toEqual(["backup", ...idsFrom(1)]);

    jest.setSystemTime(inMinutes(10).at);
    expect(system.deliver()).toHaveLength(10);
    await syncReminders([...all, monthly], false);
    expect(alarmIds()).toEqual(["backup", ...idsFrom(11)]);
  });

  test("a removed reminder is cancelled, and an edited one replaced", async () => {
    await syncReminders([inMinutes(5), inMinutes(6)], false);
    await syncReminders([{ ...inMinutes(6), title: "Edited" }], false);
    expect(system.deliver(inMinutes(10).at)).toEqual(["Edited"]);
  });

  test("a late alarm is left to arrive, and a past one is never set", async () => {
    await syncReminders([inMinutes(5)], false);
    jest.setSystemTime(inMinutes(6).at);
    await syncReminders([inMinutes(4), inMinutes(5)], true);
    expect(system.deliver()).toEqual(["In 5"]);
  });

  test("renewal sets alarms that the system dropped but still lists", async () => {
    await syncReminders([inMinutes(5)], false);
    system.alarms.clear();
    await syncReminders([inMinutes(5)], true);
    expect(alarmIds()).toEqual(["in 5"]);
  });
});
