import { openURL } from "expo-linking";
import { Platform } from "react-native";
import { saveTodo, todos } from "@/features/Todos/services/store";
import { calendar } from "@/utils/services/calendar/calendar";
import { useFeedback } from "@/utils/services/feedback";
import { agenda } from "../../standIns/calendar";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));

const isAndroid = Platform.OS === "android";
const dentist = {
  recordId: "mine",
  title: "Dentist",
  notes: "Bring the card",
  when: { instant: "2027-03-01T09:00:00.000Z" },
};
const titles = () => [...agenda.events.values()].map(({ title }) => title);

test("an event is created in a writable calendar, updated and removed", async () => {
  const id = await calendar.put(null, dentist);
  expect(await calendar.put(id, { ...dentist, title: "Doctor" })).toBe(id);
  expect(agenda.events.get(id)).toMatchObject({
    calendarId: "personal",
    title: "Doctor",
    notes: expect.stringContaining("Bring the card"),
    startDate: new Date(dentist.when.instant),
  });
  await calendar.remove(id, "mine");
  expect(titles()).toEqual([]);
});

test("an event deleted outside the app is recreated by an edit", async () => {
  const id = await calendar.put(null, dentist);
  agenda.events.clear();
  await calendar.remove(id, "mine");
  expect(await calendar.put(id, dentist)).not.toBe(id);
  expect(titles()).toEqual(["Dentist"]);
});

test("a restored id that names someone else's event leaves it alone", async () => {
  agenda.events.set("77", { id: "77", title: "Wedding" });
  await calendar.remove("77", "mine");
  await calendar.put("77", dentist);
  expect(titles()).toEqual(["Wedding", "Dentist"]);
});

test("a whole day starts at the midnight that the platform expects", async () => {
  const when = { day: "2021-07-14" };
  const id = await calendar.put(null, { ...dentist, when });
  expect(agenda.events.get(id)).toMatchObject({
    allDay: true,
    startDate: new Date(`2021-07-14T00:00:00${isAndroid ? "Z" : ""}`),
  });
});

test("a calendar error is shown, and the to-do is saved all the same", async () => {
  agenda.isAllowed = false;
  expect(await calendar.requestAccess()).toBe(false);
  await saveTodo({
    title: "Dentist",
    notes: "",
    date: "2027-03-01",
    time: "09:00",
    reminderOffsetMin: null,
    isInCalendar: true,
  });
  expect(todos.useStore.getState().records).toMatchObject([
    { title: "Dentist", calendarEventId: null },
  ]);
  expect(useFeedback.getState().toast.message).toBe(
    "Could not update the device calendar",
  );
});

test("the calendar app is opened by the platform's link", async () => {
  await calendar.open();
  expect(openURL.mock.lastCall[0]).toMatch(
    isAndroid ? /^content:\/\/com\.android\.calendar\/time\/\d+$/ : "calshow:",
  );
});
