import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { breakpointsOf } from "@/context/breakpoints";
import { add, launch, rows, tap } from "./app";

const phoneAt = (fontScale) => ({
  width: 390,
  height: 844,
  scale: 3,
  fontScale,
});

const launchAt = (fontScale) => {
  Dimensions.set({ window: phoneAt(fontScale), screen: phoneAt(fontScale) });
  return launch();
};

test.each([
  [1, { isNarrow: false, isCramped: false, isShort: false, columns: 2 }],
  [1.15, { isNarrow: true, isCramped: false, isShort: false, columns: 2 }],
  [1.5, { isNarrow: true, isCramped: true, isShort: false, columns: 1 }],
  [2, { isNarrow: true, isCramped: true, isShort: true, columns: 1 }],
])("a phone's layout follows a font scale of %d", (fontScale, fit) => {
  expect(breakpointsOf(phoneAt(fontScale))).toEqual(fit);
});

test("at the usual size, the toolbar's buttons show their labels", async () => {
  await launchAt(1);
  expect(screen.getByText("Import")).toBeVisible();
});

test("at twice the size, the toolbar has icons, labels wrap and a word is still added", async () => {
  await launchAt(2);
  expect(screen.queryByText("Import")).toBeNull();
  expect(screen.getByRole("button", { name: "Import" })).toBeVisible();
  await add({ Key: "apple", Value: "fruit" });
  expect(rows()).toEqual([["apple", "fruit"]]);
  await tap("Add");
  expect(screen.getByText("Save and add another")).not.toHaveProp(
    "numberOfLines",
  );
});
