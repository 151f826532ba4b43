const { expect, table, test } = require("./app");

const CHINESE = table(
  ["猫", "貓", "mao1", "māo", "cat"],
  ["马", "馬", "ma3", "mǎ", "horse"],
);

const sampleOf = (app) => app.control("figure", "How it will look");

test("a typed list needs only Confirm", async ({ app }) => {
  await app.preview("1. casa - house, home\n2. mesa - table\n");
  await app.confirm();
  await app.expectRows({ casa: "house, home", mesa: "table" });
});

test("the preview names what is left out, and the table brings it in", async ({
  app,
}) => {
  await app.preview(
    table(["1", "noun", "koer", "dog"], ["2", "noun", "kass", "cat"]),
  );
  await app.expectText("Left out: column 1 (“1”), column 2 (“noun”).");
  await app.answer("Choose columns");
  await app.tap("Column 2: Leave out");
  await app.choose("Tags");
  await app.tap("Column 4: Value");
  await app.choose("Key");
  await expect(sampleOf(app)).toHaveText(/dog.*koer\s#noun/);
  await app.answer("Continue");
  await app.expectText("Left out: column 1 (“1”).");
  await app.confirm();
  await app.expectKeys(["cat", "dog"]);
});

test("a small phone shows every column, and the meaning can go first", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.preview(CHINESE);
  await app.answer("Choose columns");
  await expect(app.button("Continue")).toBeInViewport({ ratio: 1 });
  await expect(app.button("Column 5: Value")).toBeInViewport({ ratio: 0.9 });
  await app.tap("Column 5: Value");
  await app.tap("Put on the first line");
  await expect(sampleOf(app)).toHaveText(/猫cat\s貓/);
  await app.answer("Continue");
  await app.confirm();
  await expect(app.row("马")).toContainText("horse");
});

test("a file of one column asks what its lines hold", async ({ app }) => {
  await app.preview("sol\nsun\nluna\nmoon\n");
  await expect(app.button("Continue")).toBeDisabled();
  await app.choose("Words only");
  await expect(sampleOf(app)).toHaveText("sol");
  await app.choose("Meaning on the next line");
  await expect(sampleOf(app)).toHaveText("solsun");
  await app.answer("Continue");
  await app.confirm();
  await app.expectRows({ luna: "moon", sol: "sun" });
});

test("a separator of one's own, and a header that the app does not know", async ({
  app,
}) => {
  await app.preview("Ord>>Betyr\nsol>>sun\n");
  await app.tap("Separator: None");
  await app.fill({ "Another separator": ">>" });
  await app.tap("Use it");
  await app.control("switch", "First row names the columns").tap();
  await expect(sampleOf(app)).toHaveText("solsun");
  await app.answer("Continue");
  await app.confirm();
  await app.expectRows({ sol: "sun" });
});

test("memories ask which column is which, and a toast covers no row", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.goTo("Memories");
  await app.preview(
    table(...[..."123456"].map((n) => [n, `1999-07-0${n}`, "rain"])),
  );
  await expect(app.button("Continue")).toBeDisabled();
  await app.tap("Column 2: Leave out");
  await app.choose("Date");
  await app.tap("Column 3: Leave out");
  await app.choose("Text");
  await app.answer("Continue");
  await app.confirm();
  const toast = await page.getByRole("status").boundingBox();
  const list = await page.getByRole("list").boundingBox();
  expect(list.y + list.height).toBeLessThanOrEqual(toast.y);
});
