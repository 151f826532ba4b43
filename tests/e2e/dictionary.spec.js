const { App, expect, recordsOf, table, test } = require("./app");

const WORDS = table(
  ["apple", "fruit"],
  ["banana", "yellow"],
  ["wine", "grape"],
);

test("keys that differ in case are two entries, and survive a restart", async ({
  app,
}) => {
  await app.add({ Key: "apple", Value: "fruit" });
  await app.add({ Key: "Apple", Value: "company" });
  await app.expectRows({ apple: "fruit", Apple: "company" });
  await app.expectText("Keys: 2");

  await app.open();
  await app.expectRows({ apple: "fruit", Apple: "company" });
});

test("adding an existing key asks, then overwrites its value", async ({
  app,
}) => {
  await app.add({ Key: "apple", Value: "fruit" });
  await app.tap("Add");
  await app.fill({ Key: "apple", Value: "red fruit" });
  await app.tap("Save");
  await app.expectText("Key exists — overwrite value?");
  await app.answer("Overwrite");
  await app.expectRows({ apple: "red fruit" });
  await app.expectText("Keys: 1");
});

test("leaving unsaved changes asks first", async ({ app }) => {
  await app.tap("Add");
  await app.fill({ Key: "apple" });
  await app.tap("Back");
  await app.answer("Cancel");
  await expect(app.field("Key")).toHaveValue("apple");
  await app.tap("Back");
  await app.answer("Discard");
  await app.expectText("Keys: 0");
});

test("the list narrows with each letter, and the count stays", async ({
  app,
}) => {
  await app.importText(WORDS);
  await app.field("Search").pressSequentially("a");
  await app.expectKeys(["apple", "banana", "wine"]);
  await app.field("Search").pressSequentially("p");
  await app.expectKeys(["apple", "wine"]);
  await app.field("Search").pressSequentially("p");
  await app.expectKeys(["apple"]);
  await app.expectText("Keys: 3");
});

test("a hashtag finds only the entries tagged with it", async ({ app }) => {
  await app.importText(
    table(["atom", "a unit #physics"], ["physics", "a science"]),
  );
  await app.search("#physics");
  await app.expectKeys(["atom"]);
});

test("a swipe offers Delete, which asks first and can be undone", async ({
  app,
}) => {
  await app.importText(WORDS);
  await app.swipeLeft(app.row("banana"));
  await app.tap("Delete");
  await app.answer("Cancel");
  await app.expectKeys(["apple", "banana", "wine"]);

  await app.swipeLeft(app.row("banana"));
  await app.tap("Delete");
  await app.answer("Delete");
  await app.expectKeys(["apple", "wine"]);
  await app.expectText("Keys: 2");

  await app.tap("Undo");
  await app.expectKeys(["apple", "banana", "wine"]);
});

test("a long list scrolls by touch and draws only the rows near the screen", async ({
  app,
}) => {
  const keyAt = (index) => `word${String(index).padStart(4, "0")}`;
  await app.importText(
    table(
      ...Array.from({ length: 5000 }, (_, index) => [keyAt(index), "a thing"]),
    ),
  );
  await expect(app.row(keyAt(0))).toBeInViewport();

  for (let drags = 0; drags < 3; drags++) {
    await app.drag({ x: 150, y: 650 }, { x: 0, y: -300 });
  }
  await expect
    .poll(async () => (await app.readKeys())[0] > keyAt(5))
    .toBe(true);
  expect(await app.rows.count()).toBeLessThan(100);

  await app.search(keyAt(4999));
  await app.expectKeys([keyAt(4999)]);
});

test("an export edited outside comes back with no duplicate", async ({
  app,
}) => {
  await app.importText(WORDS);
  const file = await app.exportFile();
  expect(file.name).toMatch(/^dictionary-\d{4}-\d\d-\d\d\.txt$/);
  expect(recordsOf(file)).toEqual([
    ["apple", "fruit", "General"],
    ["banana", "yellow", "General"],
    ["wine", "grape", "General"],
  ]);

  await app.preview(
    file.text + table(["zeta", "last"], ["apple", "red fruit"]),
  );
  await app.expectSummary(1, 1, 0);
  await app.confirm();
  await app.open();
  await app.expectRows({
    apple: "red fruit",
    banana: "yellow",
    wine: "grape",
    zeta: "last",
  });
  await app.expectText("Keys: 4");
});

test("a single entry is shared as a file", async ({ app }) => {
  await app.importText(WORDS);
  await app.row("banana").tap();
  const file = await app.download("Share this entry");
  expect(recordsOf(file)).toEqual([["banana", "yellow", "General"]]);
});

test("a second tab does not overwrite the first", async ({ app, context }) => {
  const second = new App(await context.newPage());
  await second.open();
  await second.tap("Add");
  await second.fill({ Key: "banana", Value: "from the second" });

  await app.page.bringToFront();
  await app.add({ Key: "apple", Value: "from the first" });
  await second.page.bringToFront();
  await second.save();

  const both = { apple: "from the first", banana: "from the second" };
  await second.expectRows(both);
  await app.page.bringToFront();
  await app.expectRows(both);
  await app.open();
  await app.expectRows(both);
});
