const { expect, table, test } = require("./app");

test("the letter index jumps to a letter's first word", async ({ app }) => {
  const keys = [..."abéz"].flatMap((letter) =>
    Array.from({ length: 30 }, (_, at) => [`${letter}${at + 10}`, "x"]),
  );
  await app.importText(table(...keys));
  await app.tap("Jump to a letter");
  await expect(app.dialog.getByRole("group").getByRole("button")).toHaveText([
    "A",
    "B",
    "E",
    "Z",
  ]);
  await app.answer("E");
  await expect(app.row("é10")).toBeInViewport();
  await expect(app.row("b37")).not.toBeInViewport();
});
