import { act, fireEvent, screen } from "@testing-library/react-native";
import { disk } from "../standIns/asyncStorage";
import { picker } from "../standIns/documentPicker";
import { phone } from "../standIns/phone";
import { launch, tap, wait } from "./app";

const isStored = (word) =>
  [...disk.values.values()].some(({ text }) => text.includes(word));

test("an import is saved to its end after the user leaves the app", async () => {
  await launch();
  const lines = Array.from({ length: 600 }, (_, at) => `word${at}\tmeaning`);
  picker.choose("words.txt", lines.join("\n"));
  await tap("Import");
  await tap("Choose file");

  // A slow phone, on which every step of the work ends a slice.
  let time = performance.now();
  jest.spyOn(performance, "now").mockImplementation(() => (time += 20));
  await act(async () => phone.leaveApp());
  await fireEvent(screen.getByRole("button", { name: "Confirm" }), "click", {});
  await wait(5000);
  const wasStored = isStored("word599");
  await act(async () => phone.returnToApp());
  expect(wasStored).toBe(true);
});
