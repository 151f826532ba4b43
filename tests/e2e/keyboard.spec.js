const { expect, recordsOf, table, test } = require("./app");

const MOST_STOPS = 25;

const press = async ({ page }, ...keys) => {
  for (const key of keys) await page.keyboard.press(key);
};

/** Presses `key` until `target` has the focus. */
const reach = async (app, target, key = "Tab") => {
  await expect(target).toBeVisible();
  const hasFocus = () => target.evaluate((one) => one.matches(":focus"));
  for (let stop = 0; stop < MOST_STOPS && !(await hasFocus()); stop++) {
    await press(app, key);
  }
  await expect(target).toBeFocused();
};

const activate = async (app, name, within) => {
  await reach(app, app.control("button", name, within));
  await press(app, "Enter");
};

const type = async (app, name, text) => {
  await reach(app, app.field(name));
  await app.page.keyboard.type(text);
};

const goTo = async (app, tab) => {
  await reach(app, app.page.getByRole("tab", { selected: true }));
  await reach(app, app.control("tab", tab), "ArrowRight");
  await press(app, "Space");
};

const pick = async (app, button, text) => {
  const chooser = app.page.waitForEvent("filechooser");
  await activate(app, button);
  await (
    await chooser
  ).setFiles({ name: "a.txt", mimeType: "", buffer: Buffer.from(text) });
};

const rowButton = (app, start) => app.row(start).getByRole("button");

test("keys alone add, find, edit and delete a word", async ({ app }) => {
  await activate(app, "Add");
  await expect(app.field("Key")).toBeFocused();
  await type(app, "Key", "apple");
  await type(app, "Value", "fruit");
  await activate(app, "Save");
  await expect(app.button("Add")).toBeFocused();
  await expect(app.button("Add")).toHaveCSS("outline-style", "solid");

  await type(app, "Search", "fru");
  await reach(app, rowButton(app, "apple"));
  await press(app, "Enter");
  await expect(app.page.getByRole("main")).toBeFocused();
  await type(app, "Value", "red ");
  await press(app, "Escape");
  await expect(app.dialog).toBeFocused();
  await press(app, "Escape");
  await expect(app.field("Value")).toBeFocused();
  await activate(app, "Save");
  await expect(app.row("apple")).toContainText("red");
  await expect(rowButton(app, "apple")).toBeFocused();

  await press(app, "Space");
  await activate(app, "Delete");
  await activate(app, "Delete", app.dialog);
  await app.expectText("Keys: 0");
  await activate(app, "Undo");
  await app.expectText("Keys: 1");
});

test("arrows walk a long list in order, and Tab leaves it", async ({ app }) => {
  const keys = Array.from({ length: 200 }, (_, at) => `w${100 + at}`);
  await app.importText(table(...keys.map((key) => [key, "word"])));
  await reach(app, rowButton(app, "w100"));
  for (const key of keys.slice(1, 41)) {
    await expect(app.row(key)).toBeAttached();
    await press(app, "ArrowDown");
    await expect(rowButton(app, key)).toBeFocused();
  }
  await expect(app.row("w140")).toBeInViewport();
  await press(app, "Tab");
  await expect(app.page.locator('[role="list"] :focus')).toHaveCount(0);
});

test("keys alone select entries and move them, and Escape ends a selection", async ({
  app,
}) => {
  await app.importText(table(["ant", "a"], ["bee", "b"], ["cow", "c"]));
  const startSelection = async () => {
    await activate(app, "Sort and select");
    await activate(app, "Select entries");
    await app.expectText("0 selected");
  };
  await startSelection();
  await press(app, "Escape");
  await expect(app.page.getByRole("checkbox")).toHaveCount(0);

  await startSelection();
  await reach(app, app.row("ant").getByRole("checkbox"));
  await press(app, "Space", "ArrowDown", "ArrowDown", "Space");
  await activate(app, "Move");
  await type(app, "Category", "Farm");
  await activate(app, "Move", app.dialog);
  await app.choose("Farm · 2");
  await app.expectKeys(["ant", "cow"]);
});

test("keys alone import with a choice, and export a category", async ({
  app,
}) => {
  await app.importText(table(["apple", "fruit", "Food"], ["ox", "a", "Zoo"]));
  await activate(app, "Import");
  await expect(app.dialog).toBeFocused();
  await pick(app, "Choose file", table(["apple", "red"], ["ox", "b"]));
  const choices = app.control("radiogroup", "apple");
  await reach(app, choices.getByRole("radio", { checked: true }));
  await press(app, "ArrowRight", "Space");
  await activate(app, "Confirm");
  await app.expectRows({ apple: "fruit", ox: "b" });
  await expect(app.button("Import")).toBeFocused();

  await activate(app, "Export");
  await reach(app, app.control("radio", "All (2)"));
  await press(app, "ArrowRight", "Space");
  await expect(app.control("radio", "One category (1)")).toBeChecked();
  const file = await app.downloadBy(() => activate(app, "Export file"));
  expect(recordsOf(file)).toEqual([["apple", "fruit", "Food"]]);
});

test("keys alone tick a to-do, set the reminder and restore", async ({
  app,
}) => {
  await goTo(app, "To-do");
  await activate(app, "Add");
  await type(app, "Title", "Dentist");
  await activate(app, "Save");
  await reach(app, app.control("checkbox", "Done: Dentist"));
  await press(app, "Space");
  await app.expectText("Open: 0 · Total: 1");

  await goTo(app, "Settings");
  await reach(app, app.control("switch", "Monthly backup reminder"));
  await press(app, "Space");
  await reach(app, app.control("radio", "1"));
  await press(app, "ArrowRight", "Space");
  await app.expectText("At 10:00 on day 2 of each month.");
  const { text } = await app.downloadBy(() => activate(app, "Full backup"));
  await pick(app, "Restore", text);
  await reach(app, app.control("radio", "Merge"));
  await press(app, "ArrowRight", "Space");
  await type(app, "Type REPLACE to confirm", "REPLACE");
  await activate(app, "Confirm");
  await app.expectText("Backup restored");
  await expect(app.button("Restore")).toBeFocused();
});

test("the browser's Back closes what is in front before it leaves the page", async ({
  app,
  page,
}) => {
  const back = () => page.evaluate(() => history.back());
  await app.tap("Import");
  await expect(app.dialog).toBeVisible();
  await back();
  await expect(app.dialog).toHaveCount(0);

  await app.tap("Add");
  await app.fill({ Key: "apple" });
  await back();
  await app.answer("Cancel");
  await expect(app.field("Key")).toHaveValue("apple");
  await back();
  await app.answer("Discard");
  await app.expectText("Keys: 0");
  await back();
  await expect(page).toHaveURL("about:blank");
});
