import { screen } from "@testing-library/react-native";
import { fill, launch, rows, tap } from "./app";

// An Expo Go without the native module.
jest.mock("expo", () => {
  const expo = jest.requireActual("expo");
  return Object.create(expo, {
    requireOptionalNativeModule: {
      value: (name) =>
        name === "ExpoCalendar" ? null : expo.requireOptionalNativeModule(name),
    },
  });
});
// Metro reports this as fatal, whoever catches it (guardedLoadModule).
const mockCrash = jest.fn();
jest.mock("expo-calendar/legacy", () => mockCrash());

test("without the calendar module, the editor says so and saves", async () => {
  await launch();
  await tap("Memories", "tab");
  await tap("Add");
  await fill({ Text: "Picnic" });
  expect(screen.queryByLabelText("Add to device calendar")).toBeNull();
  expect(screen.getByText(/needs the installed phone app/)).toBeVisible();
  await tap("Save");
  expect(rows()).toEqual([["2027-03-01", "Picnic"]]);
  expect(mockCrash).not.toHaveBeenCalled();
});
