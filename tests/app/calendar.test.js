import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { agenda } from "../standIns/calendar";
import { fill, flip, launch, rows, tap } from "./app";

const TOGGLE = "Add to device calendar";

const draft = async (tab, fields) => {
  await launch();
  await tap(tab, "tab");
  await tap("Add");
  await fill(fields);
};

test.each([
  ["Memories", { Text: "Picnic" }],
  ["To-do", { Title: "Picnic" }],
])(
  "%s: the toggle adds the record to the device calendar",
  async (tab, fields) => {
    await draft(tab, fields);
    await flip(TOGGLE, true);
    await tap("Save");
    expect([...agenda.events.values()]).toMatchObject([{ title: "Picnic" }]);
  },
);

test("without calendar access the toggle turns off, with a message", async () => {
  agenda.userAllows = false;
  await draft("Memories", { Text: "Picnic" });
  await flip(TOGGLE, true);
  expect(screen.getByLabelText(TOGGLE)).toHaveProp(
    Platform.OS === "android" ? "on" : "value",
    false,
  );
  expect(screen.getByText(/^Calendar access is off/)).toBeVisible();
});

test("a memory's date can be picked instead of typed", async () => {
  const isAndroid = Platform.OS === "android";
  await draft("Memories", { Text: "Picnic" });
  await tap("Pick a day");
  const { onValueChange } = isAndroid
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.container.queryAll(({ type }) => type === "DateTimePicker")[0]
        .props;
  await act(async () => onValueChange({}, new Date(1999, 6, 14)));
  if (!isAndroid) await tap("OK");
  await tap("Save");
  expect(rows()).toEqual([["1999-07-14", "Picnic"]]);
});
