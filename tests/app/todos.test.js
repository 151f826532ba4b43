import { fireEvent, screen } from "@testing-library/react-native";
import { add, launch, rows, tap, wait } from "./app";

const ROW_HEIGHT = 70;

/** Taps the checkbox that is at this place in the list just now. */
const tapPlace = async (place) => {
  const name = `Done: ${rows()[place][1]}`;
  await fireEvent.press(screen.getByRole("checkbox", { name }), {
    nativeEvent: { pageY: 250 + place * ROW_HEIGHT },
  });
};

const ticked = () =>
  screen
    .queryAllByRole("checkbox", { checked: true })
    .map(({ props }) => props.accessibilityLabel)
    .sort();

test("a double tap ticks one to-do, and a tap elsewhere or later ticks the next", async () => {
  await launch();
  await tap("To-do", "tab");
  for (const [at, Title] of ["Bank", "Call", "Dentist", "Exam"].entries()) {
    await add({ Title, Time: `1${at}:00` });
  }
  await tapPlace(0);
  await wait(150);
  await tapPlace(0);
  await wait(150);
  expect(ticked()).toEqual(["Done: Bank"]);

  await tapPlace(1);
  await wait(600);
  await tapPlace(1);
  await wait(150);
  expect(ticked()).toEqual(["Done: Bank", "Done: Dentist", "Done: Exam"]);
});
