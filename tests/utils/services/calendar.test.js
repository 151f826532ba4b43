import { openURL } from "expo-linking";
import { Platform } from "react-native";
import { calendar } from "@/utils/services/calendar/calendar";
import { agenda } from "../../standIns/calendar";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));

const isAndroid = Platform.OS === "android";
const dentist = {
  title: "Dentist",
  notes: "Bring the card",
  when: { instant: "2027-03-01T09:00:00.000Z" },
};
const titles = () => [...agenda.events.values()].map(({ title }) => title);
const settle = (eventId, event) =>
  calendar.settle(
    "mine",
    [{ recordId: "mine", eventId, when: dentist.when }],
    event,
  );

beforeEach(() => void (agenda.permission = "granted"));

test("an event is created in a writable calendar, updated and removed", async () => {
  const id = await settle("unmade", dentist);
  expect(await settle(id, { ...dentist, title: "Doctor" })).toBe(id);
  expect(agenda.events.get(id)).toMatchObject({
    calendarId: "personal",
    title: "Doctor",
    notes: expect.stringContaining("Bring the card"),
    startDate: new Date(dentist.when.instant),
  });
  await settle(id, undefined);
  expect(titles()).toEqual([]);
});

test("an event deleted outside the app is recreated by an edit", async () => {
  const id = await settle("unmade", dentist);
  agenda.events.clear();
  await settle(id, undefined);
  expect(await settle(id, dentist)).not.toBe(id);
  expect(titles()).toEqual(["Dentist"]);
});

test("a restored id that names someone else's event leaves it alone", async () => {
  agenda.events.set("77", { id: "77", title: "Wedding" });
  await settle("77", undefined);
  await settle("77", dentist);
  expect(titles()).toEqual(["Wedding", "Dentist"]);
});

test("a whole day starts at the midnight that the platform expects", async () => {
  const when = { day: "2021-07-14" };
  const id = await settle("unmade", { ...dentist, when });
  expect(agenda.events.get(id)).toMatchObject({
    allDay: true,
    startDate: new Date(`2021-07-14T00:00:00${isAndroid ? "Z" : ""}`),
  });
});

test("the calendar app is opened by the platform's link", async () => {
  await calendar.open();
  expect(openURL.mock.lastCall[0]).toMatch(
    isAndroid ? /^content:\/\/com\.android\.calendar\/time\/\d+$/ : "calshow:",
  );
});
