/* global jest, beforeEach, afterEach */
import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from "@testing-library/react-native";
import { Animated } from "react-native";
import { App } from "@/app/App";
import { SECTIONS } from "@/features/Backup/services/sections";
import { useFeedback } from "@/utils/services/feedback";
import { DEFINITIONS, recordsOf } from "../fixtures/transfer";
import { disk } from "../standIns/asyncStorage";

// No native side runs a fade here, so a toast would stay transparent.
const { timing } = Animated;
Animated.timing = (value, config) =>
  timing(value, { ...config, useNativeDriver: false });

// Every test starts at 09:00 local time, on a clock that only it moves.
beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 1, 9) }));
afterEach(() => jest.useRealTimers());

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Long enough for the search's debounce and a screen's transition. */
const settle = () => wait(500);

/** Starts the app with nothing but what the device has stored. */
export const launch = async () => {
  useFeedback.setState(useFeedback.getInitialState());
  for (const { useStore } of Object.values(SECTIONS)) {
    useStore.setState(useStore.getInitialState());
  }
  await render(<App />);
  await settle();
  // The tab bar ignores touches until it has been measured.
  const bar = screen.getByTestId("bottom-navigation-bar", {
    includeHiddenElements: true,
  });
  await fireEvent(bar, "layout", {
    nativeEvent: { layout: { width: 400, height: 80 } },
  });
};

/** Starts the app with these entries stored, each as "key|value|category". */
export const launchWith = (...lines) => {
  const cells = lines.map((line) => line.split("|"));
  const stored = recordsOf(DEFINITIONS.dictionary, cells);
  disk.set("dictionary", JSON.stringify(stored));
  return launch();
};

export const restart = async () => {
  await screen.unmount();
  disk.restart();
  await launch();
};

export const tap = async (name, role = "button") => {
  // fireEvent would wait for the handler, which may be waiting for a dialog.
  await userEvent.press(screen.getByRole(role, { name }));
  await settle();
};

export const flip = async (name, isOn) => {
  await fireEvent(screen.getByLabelText(name), "valueChange", isOn);
  await settle();
};

export const field = (label) =>
  screen.getAllByLabelText(label).find(({ type }) => type === "TextInput");

export const fill = async (fields) => {
  for (const [label, text] of Object.entries(fields)) {
    await fireEvent.changeText(field(label), text);
  }
  await settle();
};

export const add = async (fields) => {
  await tap("Add");
  await fill(fields);
  await tap("Save");
};

const textOf = (node) =>
  typeof node === "string" ? node : node.children.map(textOf).join("");

/** The lines of text in each row of the list, from the top. */
export const rows = () => {
  const linesOf = (node) =>
    node.type === "Text" ? [textOf(node)] : node.children.flatMap(linesOf);
  const topOf = (node) =>
    node.props.index === undefined ? topOf(node.parent) : node.props.index;
  return screen.container
    .queryAll(({ props }) => props.role === "listitem")
    .sort((a, b) => topOf(a) - topOf(b))
    .map(linesOf);
};

export const keys = () => rows().map(([key]) => key);
