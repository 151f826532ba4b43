import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { Overlay } from "@/common/components/Overlay";
import { add, field, fill, keys, launchWith, rows, tap, wait } from "./app";

jest.mock("@/common/components/Overlay", () => {
  const real = jest.requireActual("@/common/components/Overlay");
  return { ...real, Overlay: jest.fn(real.Overlay) };
});

const WORDS = ["ant|small|Unit 2", "bee|small|Unit 10", "cow|big|Unit 2"];

const chips = () =>
  screen.getAllByRole("radio").map(({ props }) => props.accessibilityLabel);

test("the first letter narrows the list at once, and quick ones wait for a pause", async () => {
  await launchWith(...WORDS);
  await fireEvent.changeText(field("Search"), "b");
  expect(keys()).toEqual(["bee", "cow"]);
  await fireEvent.changeText(field("Search"), "bi");
  expect(keys()).toEqual(["bee", "cow"]);
  await wait(150);
  expect(keys()).toEqual(["cow"]);
});

test("matches that a chip hides are counted, and one tap away", async () => {
  await launchWith(...WORDS);
  expect(chips()).toEqual(["All", "Unit 2 · 2", "Unit 10 · 1"]);
  await tap("Unit 2 · 2", "radio");
  await fill({ Search: "small" });
  expect(keys()).toEqual(["ant"]);
  await tap("1 more in another category");
  expect(keys()).toEqual(["ant", "bee"]);
});

test("newest first orders the list and a search, and shows the day", async () => {
  await launchWith(...WORDS);
  await add({ Key: "fly", Value: "small" });
  await tap("Sort and select");
  await tap("Newest first", "radio");
  expect(rows()[0]).toEqual(["fly", "small", "2027-03-01"]);
  await fill({ Search: "small" });
  expect(keys()).toEqual(["fly", "ant", "bee"]);
});

test("Select all takes only the results, and their deletion is undone in one", async () => {
  await launchWith(...WORDS);
  await userEvent.longPress(screen.getByRole("button", { name: /^cow/ }));
  await fill({ Search: "small" });
  await tap("Select all");
  await tap("Delete");
  expect(screen.getByText("Delete 2 entries?")).toBeOnTheScreen();
  await tap("Cancel");
  expect(screen.getByText("2 selected")).toBeOnTheScreen();
  await tap("Delete");
  await tap("Delete");
  await fill({ Search: "" });
  expect(keys()).toEqual(["cow"]);
  await tap("Undo");
  expect(keys()).toEqual(["ant", "bee", "cow"]);
});

test("a screen reader starts a selection, and Move's field types inside its portal", async () => {
  await launchWith(...WORDS);
  await fireEvent(
    screen.getByRole("button", { name: /^ant/ }),
    "accessibilityAction",
    {
      nativeEvent: { actionName: "longpress" },
    },
  );
  await tap(/^bee/, "checkbox");
  await tap("Move");
  // Text that passes through the portal reaches its field late, and the cursor jumps.
  expect(Overlay).toHaveBeenCalled();
  Overlay.mockClear();
  await fill({ Category: "Insects" });
  expect(Overlay).not.toHaveBeenCalled();
  await tap("Move");
  expect(chips()).toEqual(["All", "Insects · 2", "Unit 2 · 1"]);
  expect(screen.queryAllByRole("checkbox")).toEqual([]);
});

test("the chip and the category last used follow a rename", async () => {
  await launchWith(...WORDS);
  await add({ Key: "run", Value: "go fast", Category: "Verbs" });
  await tap("Verbs · 1", "radio");
  await tap("Settings", "tab");
  await tap("Rename category");
  await fill({ Category: "Verbs", "New name": "Doing" });
  await tap("Rename");
  await tap("Dictionary", "tab");
  expect(screen.getByRole("radio", { name: "Doing · 1" })).toBeChecked();
  await tap("All", "radio");
  await tap("Add");
  expect(field("Category")).toHaveDisplayValue("Doing");
});

test("a merge without a target asks for one", async () => {
  await launchWith(...WORDS);
  await tap("Settings", "tab");
  await tap("Merge categories");
  await fill({ Category: "Unit 2" });
  await tap("Merge");
  expect(screen.getByRole("alert")).toHaveTextContent(
    "Pick another category to merge into.",
  );
});

test.each([
  ["Move to General", ["All", "General · 2", "Unit 10 · 1"]],
  ["Delete the entries too", ["All", "Unit 10 · 1"]],
])("a category is deleted by %s, with Undo", async (answer, left) => {
  await launchWith(...WORDS);
  await tap("Settings", "tab");
  await tap("Delete category");
  await tap("Unit 2 · 2", "radio");
  await tap("Continue");
  await tap(answer);
  await tap("Dictionary", "tab");
  expect(chips()).toEqual(left);
  await tap("Undo");
  expect(chips()).toEqual(["All", "Unit 2 · 2", "Unit 10 · 1"]);
});

test("the place of the tap that closes a dialog is covered for a moment", async () => {
  await launchWith(...WORDS);
  await tap("Sort and select");
  const [guard] = screen.container.queryAll(
    ({ props }) => props.onStartShouldSetResponderCapture,
  );
  guard.props.onStartShouldSetResponderCapture({
    nativeEvent: { pageX: 232, pageY: 532 },
  });
  await userEvent.press(screen.getByRole("button", { name: "Cancel" }));
  expect(screen.getByTestId("tap-shield")).toHaveStyle({
    left: 200,
    top: 500,
    width: 64,
  });
  await wait(500);
  expect(screen.queryByTestId("tap-shield")).toBeNull();
});
