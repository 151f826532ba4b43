import { screen } from "@testing-library/react-native";
import { launch, tap } from "./app";

const coverable = () =>
  screen.container.queryAll(({ props }) => props["aria-hidden"] === false);

// React Native flattens a plain view unless it is hidden (ViewShadowNode.cpp).
test("a view that a sheet or dialog can cover keeps its native children", async () => {
  await launch();
  const around = (role) =>
    coverable().filter(
      (view) =>
        view.props.role === role ||
        view.queryAll(({ props }) => props.role === role).length > 0,
    );
  const [navigator] = around("tab");
  expect(navigator.props.collapsable).toBe(false);
  await tap("Import");
  expect(navigator.props["aria-hidden"]).toBe(true);
  expect(navigator.props.collapsable).toBe(false);
  expect(around("dialog").map(({ props }) => props.collapsable)).toEqual([
    false,
  ]);
});
