import { render, screen } from "@testing-library/react-native";
import { PixelRatio } from "react-native";
import { Field } from "@/common/components/Field";

test.each([
  [1, 246],
  [2, 466],
])(
  "at a font scale of %d, ten lines end at a height of %d",
  async (scale, maxHeight) => {
    jest.useFakeTimers();
    jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(scale);
    await render(<Field multiline label="Text" value="typed" maxLines={10} />);
    expect(screen.getByDisplayValue("typed")).toHaveStyle({ maxHeight });
  },
);
