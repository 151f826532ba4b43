const { expect, recordsOf, table, test } = require("./app");

test.beforeEach(({ app }) =>
  app.importText(
    table(
      ["apple", "tree fruit", "Fruit"],
      ["carrot", "root", "Vegetables"],
      ["pear", "tree fruit", "Fruit"],
      ["tomato", "vine", "Fruit"],
    ),
  ),
);

test("a chip filters the list, and its category exports alone", async ({
  app,
}) => {
  await app.choose("Vegetables · 1");
  await app.expectKeys(["carrot"]);
  await app.expectText("Keys: 4");
  const file = await app.exportFile();
  expect(recordsOf(file)).toEqual([["carrot", "root", "Vegetables"]]);
});

test("search results split off into a category of their own", async ({
  app,
}) => {
  await app.search("tree");
  await app.expectKeys(["apple", "pear"]);
  await app.tap("Move to category");
  await app.fill({ Category: "Orchard" });
  await app.answer("Move");
  await app.search("");
  await expect(app.control("radio", "Fruit · 1")).toBeVisible();
  await app.choose("Orchard · 2");
  await app.expectKeys(["apple", "pear"]);
});

test("two categories merge, and Undo parts them again", async ({ app }) => {
  await app.goTo("Settings");
  await app.tap("Merge categories");
  await app.fill({ Category: "Vegetables", "Merge into": "Fruit" });
  await app.tap("Merge");
  await app.goTo("Dictionary");
  await app.expectKeys(["apple", "carrot", "pear", "tomato"]);
  await expect(app.control("radio", "Fruit · 4")).toBeVisible();
  await app.expectText("Moved 1 to “Fruit”");
  await app.tap("Undo");
  await expect(app.control("radio", "Vegetables · 1")).toBeVisible();
  await expect(app.control("radio", "Fruit · 3")).toBeVisible();
});

test("a file is imported into a chosen category, beside its entries", async ({
  app,
}) => {
  await app.preview(table(["leek", "stem", "Soup"]));
  await app.control("radio", "Vegetables", app.dialog).tap();
  await app.confirm();
  await app.choose("Vegetables · 2");
  await app.expectKeys(["carrot", "leek"]);
});
