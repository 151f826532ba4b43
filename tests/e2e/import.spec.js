const { expect, table, test } = require("./app");

const WORDS = table(
  ["apple", "fruit"],
  ["banana", "yellow"],
  ["cherry", "red"],
);
const STORED = { apple: "fruit", banana: "yellow", cherry: "red" };

test("the preview lists each kind of change, and Cancel makes none", async ({
  app,
}) => {
  await app.importText(WORDS);
  await app.preview(
    table(
      ["apple", "pome"],
      ["banana", "yellow"],
      ["lonely"],
      ["date", "sweet", "Palms"],
    ),
  );
  await app.expectSummary(1, 1, 1);
  for (const text of [
    "1 unchanged, 0 repeated.",
    "New categories: Palms",
    "Line 3",
    "Only one column.",
    "fruit",
    "pome",
  ]) {
    await expect(app.dialog).toContainText(text);
  }
  await app.answer("Cancel");
  await app.open();
  await app.expectRows(STORED);
});

test("one overwrite can be declined", async ({ app }) => {
  await app.importText(WORDS);
  await app.preview(table(["apple", "pome"], ["date", "sweet"]));
  await app.choose("Keep mine");
  await app.confirm();
  await app.expectRows({ ...STORED, date: "sweet" });
});

for (const [choice, apple] of [
  ["Keep mine for all", "newer"],
  ["Use the file’s for all", "fruit"],
]) {
  test(`an old file needs a choice: ${choice}`, async ({ app }) => {
    await app.importText(WORDS);
    const file = await app.exportFile();
    await app.edit("apple", { Value: "newer" });

    await app.preview(file.text + table(["date", "sweet"]));
    await expect(app.dialog).toContainText(
      "1 was changed in the app after this file was exported.",
    );
    await expect(app.button("Confirm")).toBeDisabled();
    await app.choose(choice);
    await app.confirm();
    await app.expectRows({ ...STORED, apple, date: "sweet" });
  });
}

test("a line deleted outside is removed only on request, and newer entries stay", async ({
  app,
}) => {
  await app.importText(WORDS);
  const { text } = await app.exportFile();
  await app.add({ Key: "date", Value: "sweet" });

  await app.preview(text.replace(/^banana.*\r?\n/m, ""));
  const removal = app.control(
    "switch",
    "Also remove the 1 entry no longer in this file",
  );
  await expect(removal).not.toBeChecked();
  await expect(app.dialog).toContainText("banana");
  await removal.tap();
  await app.confirm();
  await app.expectKeys(["apple", "cherry", "date"]);
});

test("the last import can be undone after a restart, sparing later edits", async ({
  app,
}) => {
  await app.importText(WORDS);
  await app.importText(
    table(["apple", "pome"], ["date", "sweet"], ["fig", "soft"]),
  );
  await app.edit("fig", { Value: "edited since" });

  await app.open();
  await app.tap("Import");
  await app.answer("Undo last import");
  await app.expectRows({ ...STORED, fig: "edited since" });
});

test("a file that is not UTF-8 is refused, with the way out", async ({
  app,
}) => {
  await app.preview(Buffer.from("café\tcoffee\n", "latin1"));
  await expect(app.dialog).toContainText("Save it again as UTF-8");
});

test("a choice for all replaces the choices of the rows in conflict, and no other", async ({
  app,
}) => {
  await app.importText(table(["ant", "small"], ["bee", "busy"]));
  const { text } = await app.exportFile();
  await app.edit("ant", { Value: "mine" });
  await app.preview(text.replace("busy", "idle"));
  await app.choose("Keep mine", "ant");
  await app.choose("Keep mine", "bee");
  await app.choose("Use the file’s for all");
  await app.confirm();
  await app.expectRows({ ant: "small", bee: "busy" });
});
