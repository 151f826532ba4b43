import { act, render, screen } from "@testing-library/react-native";
import { App } from "@/app/App";
import { database } from "@/common/services/database";
import { dictionary } from "@/features/Dictionary/services/store";
import { add, launch, rows, tap, wait } from "./app";

beforeEach(() => jest.spyOn(console, "error").mockImplementation());
afterEach(() => jest.restoreAllMocks());

test("a screen that fails shows the details, and Try again brings the words back", async () => {
  await launch();
  await add({ Key: "apple", Value: "fruit" });
  await act(() => dictionary.useStore.setState({ records: null }));
  expect(screen.getByText("Something went wrong")).toBeVisible();
  await tap("Show details");
  expect(screen.getByText(/crash: TypeError/)).toBeVisible();

  await act(() => dictionary.useStore.setState({ records: [] }));
  await tap("Try again");
  expect(rows()).toEqual([["apple", "fruit"]]);
});

test("a launch that fails shows the crash screen with its cause", async () => {
  jest
    .spyOn(database, "reset")
    .mockRejectedValueOnce(new RangeError("private"));
  await render(<App />);
  await wait(500);
  await tap("Show details");
  expect(screen.getByText(/caused by RangeError/)).not.toHaveTextContent(
    /private/,
  );
});
