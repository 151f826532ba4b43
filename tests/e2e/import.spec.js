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
  test(`an untouched file asks about an edit in the app: ${choice}`, async ({
    app,
  }) => {
    await app.importText(WORDS);
    const file = await app.exportFile();
    await app.edit("apple", { Value: "newer" });

    await app.preview(file.text);
    await expect(app.dialog).toContainText(
      "Changed in the app after this file was made.",
    );
    await expect(app.button("Confirm")).toBeDisabled();
    await app.choose(choice);
    await app.confirm();
    await app.expectRows({ ...STORED, apple });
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
  await expect(app.dialog).toContainText(
    /Undo the import of \d{4}-\d\d-\d\d \d\d:\d\d\?/,
  );
  await app.expectText(
    "1 that it added would be taken out. 1 would be changed back. 1 has changed since, and would be kept.",
  );
  await app.answer("Undo");
  await app.expectText(
    "1 taken out. 1 changed back. 1 kept, as it has changed since.",
  );
  await app.expectRows({ ...STORED, fig: "edited since" });
});

test("a file that is not UTF-8 is refused, with the way out", async ({
  app,
}) => {
  await app.preview(Buffer.from("café\tcoffee\n", "latin1"));
  await expect(app.dialog).toContainText("Save it again as UTF-8");
});

test("a choice for all replaces the choices of the conflicts, and no other", async ({
  app,
}) => {
  await app.importText(table(["ant", "small"], ["bee", "busy"]));
  const { text } = await app.exportFile();
  await app.edit("ant", { Value: "mine" });
  await app.preview(text.replace("busy", "idle").replace("small", "tiny"));
  await app.choose("Keep mine", "ant");
  await app.choose("Keep mine", "bee");
  await app.choose("Use the file’s for all");
  await app.confirm();
  await app.expectRows({ ant: "tiny", bee: "busy" });
});

test("the words come before the options, and a count leads to its group", async ({
  app,
}) => {
  const lines = Array.from({ length: 60 }, (_, at) => [
    `w${at % 30}`,
    `meaning ${at}`,
  ]);
  await app.preview(table(...lines));
  await expect(app.text("w0").first()).toBeInViewport();
  await app.button("Show all 30").first().tap();
  await app.answer("30 repeated");
  await expect(app.text("Repeated; a later line wins (30)")).toBeInViewport();
  await app.answer("Options");
  await expect(app.field("Category")).toBeInViewport();
});

test("a repeated word can keep every meaning", async ({ app }) => {
  await app.preview(table(["bank", "money house"], ["bank", "river side"]));
  await app.control("switch", "Keep every meaning").tap();
  await expect(app.dialog).not.toContainText("Repeated;");
  await app.confirm();
  await app.row("bank").tap();
  await expect(app.field("Value")).toHaveValue("money house\nriver side");
});

test("many like changes are one row", async ({ app }) => {
  const words = table(...[..."abcdef"].map((key) => [key, "x"]));
  await app.importText(words);
  await app.preview(words);
  await app.fill({ Category: "Verbs" });
  await app.expectSummary(0, 6, 0);
  await app.choose("Keep mine", "6 move from General to Verbs");
  await app.expectSummary(0, 0, 0);
});

test("a row can be left out, and a switch adds only what is new", async ({
  app,
}) => {
  await app.importText(WORDS);
  await app.preview(
    table(["apple", "pome"], ["date", "sweet"], ["fig", "soft"]),
  );
  await app.answer("Leave out date");
  await app.control("switch", "Add only what is new").tap();
  await app.expectSummary(1, 0, 0);
  await app.confirm();
  await app.expectRows({ ...STORED, fig: "soft" });
});

test("pasted text follows a refused file, can be corrected, and joins the chosen category", async ({
  app,
}) => {
  await app.importText(table(["go", "walk", "Verbs"], ["egg", "oval", "Food"]));
  await app.choose("Verbs · 1");
  await app.preview("%PDF-1.7");
  await expect(app.dialog.getByRole("alert")).toBeVisible();
  await app.answer("Paste text");
  await expect(app.dialog.getByRole("alert")).toHaveCount(0);
  await app.fill({ "Pasted text": "rnu\thurry" });
  await app.answer("Preview");
  await app.answer("Edit text");
  await expect(app.field("Pasted text")).toHaveValue("rnu\thurry");
  await app.fill({ "Pasted text": "run\thurry\n".repeat(200) });
  expect((await app.field("Pasted text").boundingBox()).height).toBeLessThan(
    300,
  );
  await app.answer("Preview");
  await app.confirm();
  await app.expectRows({ go: "walk", run: "hurry" });
});

test("a to-do's reminder and state are shown as in its editor", async ({
  app,
}) => {
  await app.goTo("To-do");
  await app.importText(table(["2090-03-01 09:00", "Dentist"]));
  await app.preview(table(["1 Mar 2090 9:00", "Dentist", "30", "x"]));
  await expect(app.dialog).toContainText(/None.*30 min before.*Not done.*Done/);
});
