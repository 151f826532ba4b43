import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { memories } from "@/features/Memories/services/store";
import { todos } from "@/features/Todos/services/store";
import { disk } from "../standIns/asyncStorage";
import { agenda } from "../standIns/calendar";
import { picker } from "../standIns/documentPicker";
import { drive } from "../standIns/fileSystem";
import { phone } from "../standIns/phone";
import { shareDialog } from "../standIns/sharing";
import { fill, flip, launch, restart, tap, wait } from "./app";

const TOGGLE = "Add to device calendar";
const FAILED = "Could not update the device calendar";
const OTHER_PLATFORMS_ID = Platform.OS === "android" ? "5F2B-9C41" : "812";

const events = () => [...agenda.events.values()];
const titles = () =>
  events()
    .map(({ title }) => title)
    .sort();
const stored = () => todos.useStore.getState().records;

const addLinked = async (Title) => {
  await tap("Add");
  await fill({ Title, Date: "2027-03-05", Time: "10:00" });
  await flip(TOGGLE, true);
  await tap("Save");
};

const edit = async (name, fields) => {
  await tap(name);
  await fill(fields);
  await tap("Save");
};

const remove = async (name) => {
  await tap(name);
  await tap("Delete");
  await tap("Delete");
};

const backUp = (changes) =>
  JSON.stringify({
    format: "pk-backup",
    version: 1,
    exportedAt: new Date().toISOString(),
    dictionary: [],
    notes: [],
    memories: memories.useStore.getState().records,
    todos: stored().map((todo) => ({ ...todo, ...changes })),
  });

const restore = async (backup, mode) => {
  await tap("Settings", "tab");
  picker.choose("backup.json", backup);
  await tap("Restore");
  await tap(mode, "radio");
  if (mode === "Replace") await fill({ "Type REPLACE to confirm": "REPLACE" });
  await tap("Confirm");
  await tap("To-do", "tab");
};

const moveToNewPhone = async () => {
  await screen.unmount();
  [disk, drive, agenda].forEach((part) => part.reset());
  await launch();
};

const comeBack = async () => {
  await act(async () => {
    phone.leaveApp();
    phone.returnToApp();
  });
  await wait(500);
};

beforeEach(async () => {
  agenda.permission = "granted";
  await launch();
  await tap("To-do", "tab");
  await addLinked("Dentist");
});

test("an edit keeps what the user added to the event", async () => {
  const added = {
    alarms: [{ relativeOffset: -45 }],
    location: "High Street",
    availability: "free",
    endDate: new Date(2027, 2, 5, 12),
    recurrenceRule: { frequency: "yearly" },
  };
  Object.assign(events()[0], added);
  await edit(/^Dentist/, { Title: "Doctor" });
  expect(events()).toMatchObject([{ title: "Doctor", ...added }]);
  await edit(/^Doctor/, { Time: "16:00" });
  expect(events()).toMatchObject([
    { startDate: new Date(2027, 2, 5, 16), alarms: added.alarms },
  ]);
  await remove(/^Doctor/);
  expect(events()).toEqual([]);
});

test("turning the toggle off removes the event", async () => {
  await tap(/^Dentist/);
  await flip(TOGGLE, false);
  await tap("Save");
  expect(events()).toEqual([]);
  expect(stored()).toMatchObject([{ calendarEventId: null }]);
});

test("an event deleted outside comes back with an edit, and with nothing else", async () => {
  agenda.events.clear();
  await restart();
  await tap("To-do", "tab");
  await tap("Done: Dentist", "checkbox");
  expect(events()).toEqual([]);
  await tap(/^Dentist/);
  await tap("On time", "radio");
  await tap("Save");
  expect(events()).toMatchObject([{ id: stored()[0].calendarEventId }]);
});

test("an import that moves a to-do takes its event along, and Undo back", async () => {
  const [{ id }] = events();
  await tap("Export");
  await tap("Export file");
  const [{ text }] = shareDialog.offered;
  const edited = text.replace("03-05 10:00", "04-09 15:30");
  picker.choose("todos.txt", edited);
  await tap("Import");
  await tap("Choose file");
  await tap("Confirm");
  expect(events()).toMatchObject([
    { id, startDate: new Date(2027, 3, 9, 15, 30) },
  ]);
  await tap(/^Undo/);
  expect(events()).toMatchObject([{ id, startDate: new Date(2027, 2, 5, 10) }]);
});

test("Replace leaves exactly the backup's events", async () => {
  await addLinked("Bank");
  const backup = backUp();
  await edit(/^Dentist/, { Title: "Doctor", Date: "2027-06-01" });
  await remove(/^Bank/);
  await addLinked("Exam");
  await restore(backup, "Replace");
  expect(titles()).toEqual(["Bank", "Dentist"]);
  for (const { calendarEventId, title, due } of stored()) {
    expect(agenda.events.get(calendarEventId)).toMatchObject({
      title,
      startDate: new Date(due),
    });
  }
});

test("Merge changes and adds events, and its Undo takes both back", async () => {
  await addLinked("Bank");
  const updatedAt = new Date(Date.now() + 1000).toISOString();
  const backup = backUp({ title: "Doctor", updatedAt });
  await remove(/^Bank/);
  await restore(backup, "Merge");
  expect(titles()).toEqual(["Doctor", "Doctor"]);
  await tap(/^Undo/);
  expect(titles()).toEqual(["Dentist"]);
});

test("on a phone of the other kind, a restore asks once and edits work", async () => {
  await tap("Memories", "tab");
  await tap("Add");
  await fill({ Text: "Picnic" });
  await flip(TOGGLE, true);
  await tap("Save");
  const backup = backUp({ calendarEventId: OTHER_PLATFORMS_ID });
  await moveToNewPhone();
  let answer;
  agenda.userAllows = new Promise((resolve) => (answer = resolve));
  await restore(backup, "Replace");
  await act(async () => answer(true));
  await edit(/^Dentist/, { Title: "Doctor" });
  expect(titles()).toEqual(["Doctor", "Picnic"]);
  expect(agenda.promptCount).toBe(1);
  expect(screen.queryByText(FAILED)).toBeNull();
});

test("an event that an account brought to the new phone is taken over", async () => {
  const backup = backUp();
  const [synced] = events();
  await moveToNewPhone();
  agenda.add({ ...synced, title: "Wedding", notes: "" });
  agenda.add(synced);
  await restore(backup, "Replace");
  expect(titles()).toEqual(["Dentist", "Wedding"]);
  await remove(/^Dentist/);
  expect(titles()).toEqual(["Wedding"]);
});

test("changes made without access are caught up on, also after a restart", async () => {
  await addLinked("Bank");
  agenda.permission = "denied";
  await remove(/^Bank/);
  await edit(/^Dentist/, { Title: "Doctor" });
  expect(screen.getByText(/Calendar access is off/)).toBeVisible();
  await restart();
  expect(screen.queryByText(FAILED)).toBeNull();
  agenda.permission = "granted";
  await comeBack();
  expect(titles()).toEqual(["Doctor"]);
});

test("a calendar that never answers holds up no save, and gets no twin", async () => {
  agenda.hangsOnCreate = true;
  await addLinked("Bank");
  expect(screen.getByText("Open: 2 · Total: 2")).toBeVisible();
  await wait(15_000);
  await wait(500);
  expect(screen.getByText(/The calendar did not answer/)).toBeVisible();
  agenda.hangsOnCreate = false;
  await edit(/^Bank/, { Title: "Post", Date: "2027-09-01" });
  expect(titles()).toEqual(["Dentist", "Post"]);
});

test("an event that cannot be changed is reported, and stops no other", async () => {
  events()[0].calendarId = "holidays";
  await edit(/^Dentist/, { Title: "Doctor" });
  expect(screen.getByText(FAILED)).toBeVisible();
  await addLinked("Bank");
  expect(titles()).toEqual(["Bank", "Dentist"]);
  expect(screen.queryByText(FAILED)).toBeNull();
});
