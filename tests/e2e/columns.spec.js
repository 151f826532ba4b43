const { expect, table, test } = require("./app");

test("a file with unnamed extra columns asks which is which", async ({
  app,
}) => {
  await app.preview(
    table(["1", "n.", "koer", "dog"], ["2", "n.", "kass", "cat"]),
  );
  await app.expectText("Which column is which?");
  await app.choose("Column 3", "Key");
  await app.choose("Column 4", "Value");
  await app.choose("None", "Category");
  await app.answer("Continue");
  await app.expectSummary(2, 0, 0);
  await app.confirm();
  await app.expectRows({ kass: "cat", koer: "dog" });
});

test("Continue is in view on a small phone, and a toast covers no row", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const keys = ["a", "b", "c", "d", "e", "f"];
  await app.preview(table(...keys.map((key) => ["1", "n.", key, "x", "y"])));
  await expect(app.button("Continue")).toBeInViewport({ ratio: 1 });
  await app.choose("Column 3", "Key");
  await app.choose("Column 4", "Value");
  await app.answer("Continue");
  await app.confirm();
  const toast = await page.getByRole("status").boundingBox();
  const list = await page.getByRole("list").boundingBox();
  expect(list.y + list.height).toBeLessThanOrEqual(toast.y);
});
