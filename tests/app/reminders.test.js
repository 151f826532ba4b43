import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { picker } from "../standIns/documentPicker";
import { AndroidImportance, system } from "../standIns/notifications";
import { phone } from "../standIns/phone";
import { fill, flip, launch, restart, tap, wait } from "./app";

const timeToday = (minutes, seconds = 0) =>
  new Date(2027, 2, 1, 9, minutes, seconds).getTime();
const waitUntil = (time) => wait(time - Date.now());

const draftTodo = async (time) => {
  await launch();
  await tap("To-do", "tab");
  await tap("Add");
  await fill({ Title: "Call Ana", Date: "2027-03-01", Time: time });
  await tap("10 min before", "radio");
};

const addTodo = async (time) => {
  await draftTodo(time);
  await tap("Save");
  expect(screen.getByText("Open: 1 · Total: 1")).toBeVisible();
};

test("due in 15 minutes, a 10-minute reminder arrives after 5", async () => {
  await addTodo("09:15");
  await waitUntil(timeToday(4, 59));
  expect(system.deliver()).toEqual([]);
  expect(screen.getByLabelText("Reminder set")).toBeVisible();
  await waitUntil(timeToday(5));
  expect(system.deliver()).toEqual(["Call Ana"]);
  expect(screen.queryByLabelText("Reminder set")).toBeNull();
});

test("due in 5 minutes, it is saved with a toast and no reminder", async () => {
  await addTodo("09:05");
  expect(screen.getByText("Reminder time has passed.")).toBeVisible();
  expect(screen.queryByLabelText("Reminder set")).toBeNull();
  expect(system.alarms.size).toBe(0);
});

test("an edit moves the reminder, and ticking the to-do cancels it", async () => {
  await addTodo("09:15");
  await tap(/^Call Ana/);
  await fill({ Time: "09:45" });
  await tap("Save");
  expect(
    [...system.alarms.values()].map(({ trigger }) => trigger.date.getTime()),
  ).toEqual([timeToday(35)]);
  await tap("Done: Call Ana", "checkbox");
  expect(system.alarms.size).toBe(0);
});

test("a restart sets a lost alarm again, and tapping it opens the to-do", async () => {
  await addTodo("09:15");
  system.alarms.clear();
  await restart();
  const [id] = system.alarms.keys();
  await act(async () => system.tap(id));
  expect(await screen.findByDisplayValue("Call Ana")).toBeOnTheScreen();
});

test("without permission the editor warns, and the to-do is still saved", async () => {
  system.userAllows = false;
  await draftTodo("09:15");
  expect(screen.getByText(/^Notifications are off/)).toBeVisible();
  await tap("Save");
  expect(screen.getByText("Open: 1 · Total: 1")).toBeVisible();
  expect(system.alarms.size).toBe(0);
});

test("each reminder choice sets the alarm that long before", async () => {
  await addTodo("12:00");
  for (const minutes of [0, 10, 30, 60, 120]) {
    await tap(/^Call Ana/);
    await tap(minutes ? `${minutes} min before` : "On time", "radio");
    await tap("Save");
    expect(
      [...system.alarms.values()].map(({ trigger }) => trigger.date.getTime()),
    ).toEqual([timeToday(180 - minutes)]);
  }
});

test("the backup reminder is set monthly on the chosen day, and turned off", async () => {
  await launch();
  await tap("Settings", "tab");
  await flip("Monthly backup reminder", true);
  await tap("15", "radio");
  expect([...system.alarms.values()]).toMatchObject([
    { trigger: { type: "monthly", day: 15, hour: 10, minute: 0 } },
  ]);
  await flip("Monthly backup reminder", false);
  expect(system.alarms.size).toBe(0);
});

test.each([
  ["spread over ten minutes", (at) => `09:1${at % 10}`],
  ["due in the same minute", () => "09:10"],
])("with the app left open, 150 reminders %s all arrive", async (_, timeOf) => {
  system.permission = "granted";
  const titles = Array.from({ length: 150 }, (_, at) => `Call ${at}`);
  const lines = titles.map((one, at) => `2027-03-01 ${timeOf(at)}\t${one}\t0`);
  picker.choose("todos.txt", lines.join("\n"));
  await launch();
  await tap("To-do", "tab");
  await tap("Import");
  await tap("Choose file");
  await tap("Confirm");
  const alarmClock = setInterval(() => system.deliver(), 1000);
  await waitUntil(timeToday(19, 5));
  clearInterval(alarmClock);
  expect([...system.shown].sort()).toEqual(titles.sort());
});

(Platform.OS === "android" ? test : test.skip).each([
  ["NONE", /^Notifications are off/],
  ["LOW", /^Notifications are silent/],
])(
  "a channel turned down to %s warns until it is turned up",
  async (importance, warning) => {
    const turnChannelTo = (name) =>
      act(async () => {
        phone.leaveApp();
        system.channels.get("reminders").importance = AndroidImportance[name];
        phone.returnToApp();
      });
    system.allowsExact = true;
    await draftTodo("09:15");
    await turnChannelTo(importance);
    expect(screen.getByText(warning)).toBeVisible();
    expect(screen.getByText("Open system settings")).toBeVisible();
    await turnChannelTo("HIGH");
    expect(screen.queryByText(warning)).toBeNull();
  },
);
