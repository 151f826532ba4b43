const { expect, table, test } = require("./app");
const { filesIn, zipOf } = require("../fixtures/noteArchives");

test.beforeEach(({ app }) => app.goTo("Notes"));

test("editing the older note moves it to the top, and opening it does not", async ({
  app,
}) => {
  await app.add({ Title: "Older", Body: "first" });
  await app.add({ Title: "Newer", Body: "second" });
  await app.row("Older").tap();
  await app.tap("Back");
  await app.expectKeys(["Newer", "Older"]);
  await app.edit("Older", { Body: "edited" });
  await app.expectKeys(["Older", "Newer"]);
});

test("an export edited outside updates its note and doubles none", async ({
  app,
}) => {
  const body = '- milk\n\t"eggs"\n  C:\\new';
  await app.add({ Title: "Shopping", Body: body });
  await app.add({ Title: "Trip", Body: "pack" });
  const { text } = await app.exportFile();
  const edited =
    text.replace("milk", "bread") + table(["Work", "Plan", "ship"]);

  await app.preview(edited);
  await app.expectSummary(1, 1, 0);
  await app.confirm();
  await app.expectText("Notes: 3");

  await app.preview(edited);
  await app.expectSummary(0, 0, 0);
  await app.answer("Cancel");
  await app.row("Shopping").tap();
  await expect(app.field("Body")).toHaveValue(body.replace("milk", "bread"));
});

test("a friend's note of the same title can be kept beside mine", async ({
  app,
}) => {
  await app.add({ Title: "Shopping", Body: "mine" });
  await app.preview(table(["General", "Shopping", "theirs"]));
  await app.expectSummary(0, 1, 0);
  await expect(app.button("Confirm")).toBeDisabled();
  await app.choose("Keep both for all");
  await app.confirm();
  await expect(app.row("Shopping")).toHaveCount(2);
});

test("text and Markdown files become one note each", async ({ app }) => {
  await app.tap("Import");
  await app.pick("Choose file", {
    "Soup.md": "# Soup\n\nBoil the water.",
    "Poem.txt": "Roses are red.",
  });
  await app.expectSummary(2, 0, 0);
  await app.confirm();
  await app.row("Soup").tap();
  await expect(app.field("Body")).toHaveValue("# Soup\n\nBoil the water.");
});

test("notes are filed by category, and found by title, body or category", async ({
  app,
}) => {
  await app.add({ Category: "School", Title: "Lab", Body: "goggles" });
  await app.add({ Category: "Home", Title: "Shopping", Body: "milk" });
  for (const [query, title] of [
    ["lab", "Lab"],
    ["milk", "Shopping"],
    ["school", "Lab"],
  ]) {
    await app.search(query);
    await app.expectKeys([title]);
  }
  await app.search("");
  await app.choose("Home · 1");
  await app.expectKeys(["Shopping"]);
});

test("Markdown files that were edited, renamed and moved update their own notes", async ({
  app,
}) => {
  await app.importText(
    table(
      ["Home", "List", "eggs\\nmilk\\ntea"],
      ["Home", "Why?", "because"],
      ["Work", "Plan", "ship"],
    ),
  );
  const { name, bytes } = await app.exportFile("Markdown files");
  const files = filesIn(bytes);
  await app.edit("List", { Body: "eggs\nmilk\nrice" });

  const archive = zipOf({
    "notes/Home/List.md": files["Home/List.md"].replace("eggs", "figs"),
    "notes/Home/Reasons.md": files["Home/Why.md"],
    "notes/Later/Plan.md": files["Work/Plan.md"],
    "__MACOSX/notes/Home/._List.md": "fork",
  });
  await app.preview(archive, name);
  await app.expectSummary(0, 3, 0);
  await app.confirm();
  await app.expectText("Notes: 3");

  await app.preview(archive, name);
  await app.expectText(/^0 new/);
  await app.answer("Cancel");
  await expect(app.row("Reasons")).toContainText("because");
  await app.row("List").tap();
  await expect(app.field("Body")).toHaveValue("figs\nmilk\nrice");
  await app.tap("Back");
  await app.choose("Later · 1");
  await app.expectKeys(["Plan"]);
});

test("a Takeout archive is named, with what is left out of it", async ({
  app,
}) => {
  const userEditedTimestampUsec = Date.parse("2020-09-13T12:00Z") * 1000;
  const note = { title: "Vet", textContent: "call", userEditedTimestampUsec };
  const archive = zipOf({
    "Takeout/Keep/Vet.json": note,
    "Takeout/Keep/Old.json": { ...note, isTrashed: true },
    "Takeout/Keep/cat.png": "picture",
  });
  await app.preview(archive, "takeout.zip");
  await app.expectText("Source: Google Keep");
  await app.expectText("Left out: 1 trashed note, 1 attachment.");
  await app.confirm();
  await expect(app.row("Vet")).toContainText("2020-09-1");
});
