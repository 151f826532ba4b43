const cases = require("../fixtures/cases/both-sides.json");
const { expect, recordsOf, table, test } = require("./app");

for (const {
  name,
  section = "Dictionary",
  start,
  steps,
  expect: wanted,
} of cases) {
  test(name, async ({ app }) => {
    await app.goTo(section);
    await app.importText(start.join("\n"));
    let { text } = await app.exportFile();
    for (const step of steps) {
      if (step.edit) await app.edit(step.edit, step.to);
      if (step.fileEdit) text = text.replace(step.fileEdit, step.to);
      if (step.fileAdd) text += `${step.fileAdd}\n`;
      if (step.delete) {
        await app.row(step.delete).tap();
        await app.tap("Delete");
        await app.answer("Delete");
        await expect(app.button("Add")).toBeVisible();
      }
      if (step === "restart") await app.open();
      if (step === "import")
        await (wanted === "asks" ? app.preview(text) : app.importText(text));
    }
    if (wanted === "asks") {
      await app.expectText("Your choice (1)");
      await expect(app.button("Confirm")).toBeDisabled();
    } else {
      expect(
        recordsOf(await app.exportFile()).map((cells) => cells.join("\t")),
      ).toEqual(wanted);
    }
  });
}

test("what the app deleted is listed as kept, and one tap brings it back", async ({
  app,
}) => {
  await app.importText(
    table(["ant", "small"], ["bee", "busy"], ["cod", "fish"]),
  );
  const { text } = await app.exportFile();
  await app.row("cod").tap();
  await app.tap("Delete");
  await app.answer("Delete");
  await app.preview(text.replace("busy", "idle"));
  await app.expectText("Kept as it is in the app (1)");
  await app.choose("Bring back");
  await app.confirm();
  await app.expectRows({ ant: "small", bee: "idle", cod: "fish" });
});

test("Merge lists what it would change, and is undone after a restart", async ({
  app,
}) => {
  await app.add({ Key: "bank", Value: "money house" });
  await app.goTo("Settings");
  const backup = JSON.parse((await app.download("Full backup")).text);
  const [entry] = backup.dictionary;
  backup.dictionary = [
    { ...entry, id: "a", value: "river side" },
    { ...entry, id: "b", key: "fig" },
  ];
  await app.pick("Restore", { "backup.json": JSON.stringify(backup) });
  await expect(app.dialog).toContainText(
    /bank.*money house.*money house\s*river side/,
  );
  await app.confirm();
  await app.expectText("1 added, 1 changed.");

  await app.open();
  await app.goTo("Settings");
  await app.tap("Undo last merge");
  await app.answer("Undo");
  await app.expectText("1 taken out. 1 changed back.");
  await expect(app.button("Undo last merge")).toHaveCount(0);
  await app.goTo("Dictionary");
  await app.expectRows({ bank: "money house" });
});
