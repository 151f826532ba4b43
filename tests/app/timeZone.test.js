import { act, screen } from "@testing-library/react-native";
import { todos } from "@/features/Todos/services/store";
import { picker } from "../standIns/documentPicker";
import { system } from "../standIns/notifications";
import { phone } from "../standIns/phone";
import { add, fill, launch, rows, tap, wait } from "./app";

const travelTo = async (timeZone) => {
  await act(async () => phone.travelTo(timeZone));
  await wait(500);
};

const storedTimes = () =>
  todos.useStore.getState().records.map(({ due }) => due);
const shownTimes = () => rows().map(([, , due]) => due);

const chooseFile = async (text) => {
  picker.choose("todos.txt", text);
  await tap("Import");
  await tap("Choose file");
};

const CALL = "2027-03-20T20:00:00.000Z";

beforeEach(async () => {
  jest.setSystemTime(Date.parse("2027-03-01T20:00:00Z"));
  system.permission = "granted";
  await launch();
  await tap("To-do", "tab");
  await chooseFile(`${CALL}\tCall\t0`);
  await tap("Confirm");
});

test("after a journey, the list, its search and the reminder use the new clock", async () => {
  await travelTo("Asia/Tokyo");
  expect(shownTimes()).toEqual(["2027-03-21 05:00"]);
  await fill({ Search: "21 05:00" });
  expect(shownTimes()).toEqual(["2027-03-21 05:00"]);
  expect([...system.alarms.values()]).toMatchObject([
    {
      content: { body: "Due 2027-03-21 05:00" },
      trigger: { date: new Date(CALL) },
    },
  ]);
});

test("typed and imported times are saved in the new zone, with its summer time", async () => {
  await travelTo("America/St_Johns");
  await add({ Title: "Winter", Date: "2027-03-02", Time: "09:00" });
  await chooseFile("2027-07-01 09:00\tSummer");
  await tap("Confirm");
  expect(storedTimes()).toEqual([
    "2027-03-02T12:30:00.000Z",
    CALL,
    "2027-07-01T11:30:00.000Z",
  ]);
});

test("a zone that changes while the app is in front is followed within a minute", async () => {
  phone.timeZone = "Asia/Kathmandu";
  await wait(60_000);
  expect(shownTimes()).toEqual(["2027-03-21 01:45"]);
});

test("an editor left open over a journey does not move its to-do", async () => {
  await tap(/^Call/);
  await fill({ Title: "Call home" });
  await travelTo("Asia/Tokyo");
  expect(screen.getByDisplayValue("05:00")).toBeVisible();
  await tap("Save");
  expect(storedTimes()).toEqual([CALL]);
  expect(screen.getByText("Call home")).toBeVisible();
});

test("an open import outlasts a journey", async () => {
  await chooseFile("2027-07-01 09:00\tSummer");
  await travelTo("Asia/Tokyo");
  await tap("Confirm");
  expect(shownTimes()).toEqual(["2027-03-21 05:00", "2027-07-01 09:00"]);
});

test("a note's day and a new memory's follow too", async () => {
  await travelTo("America/Lima");
  await tap("Notes", "tab");
  await add({ Title: "Packing" });
  expect(screen.getByText("2027-03-01")).toBeVisible();
  await travelTo("Asia/Tokyo");
  expect(screen.getByText("2027-03-02")).toBeVisible();
  await tap("Memories", "tab");
  await add({ Text: "Landed" });
  expect(rows()).toContainEqual(["2027-03-02", "Landed"]);
});
