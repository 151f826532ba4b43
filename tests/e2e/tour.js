const { expect, table } = require("./app");

const WORDS = table(
  ["apple", "a crisp #fruit", "Food"],
  ["barley", "a grain for bread and soup", "Food"],
  ["photosynthesis", "how plants turn light into sugar #exam", "Biology"],
);

const PLAIN_LINES = {
  Memories: table(["1999-07-14", "Fireworks by the river"]),
  "To-do": table(
    ["2090-03-01 09:00", "Dentist", "10"],
    ["2020-03-01 09:00", "Return the atlas", "none", "done"],
  ),
  Notes: table(
    ["Home", "Shopping list", "eggs, flour and milk"],
    ["School", "Revision plan", "cells first, then plants"],
  ),
};

const tourEntries = async (app, look) => {
  await look("empty list");
  await app.importText(WORDS);
  await look("list with a toast");
  await app.tap("Jump to a letter");
  await look("letter index");
  await app.answer("Cancel");
  await app.search("#");
  await look("tag suggestions");
  await app.search("zebra");
  await expect(app.rows).toHaveCount(0);
  await look("no match");
  await app.search("bar");
  await expect(app.rows).toHaveCount(1);
  await app.tap("Move to category");
  await look("move results");
  await app.answer("Cancel");
  await app.tap("Clear");
  await expect(app.rows).toHaveCount(3);
  await app.swipeLeft(app.row("apple"));
  await look("swiped row");
  await app.tap("Delete");
  await app.answer("Cancel");

  await app.tap("Add");
  await app.tap("Save");
  await look("editor with an error");
  await app.fill({ Key: "apple", Value: "a red #fruit" });
  await app.tap("Save");
  await look("overwrite question");
  await app.answer("Cancel");
  await app.tap("Back");
  await look("discard question");
  await app.answer("Discard");
  await app.row("apple").tap();
  await look("entry editor");
  await app.tap("Delete");
  await look("delete question");
  await app.answer("Cancel");
  await app.tap("Back");
};

const tourTransfer = async (app, look) => {
  await app.tap("Export");
  await app.choose("One category (1)");
  await look("export sheet");
  await app.answer("Cancel");
  const { text } = await app.exportFile();
  await app.edit("apple", { Value: "a green #fruit" });

  await app.tap("Import");
  await look("source chooser");
  await app.answer("Paste text");
  await app.fill({ "Pasted text": table(["1", "n.", "koer", "dog"]) });
  await look("pasted text");
  await app.answer("Preview");
  await app.choose("Column 3", "Key");
  await look("column chooser");
  await app.answer("Cancel");

  await app.preview(text.replace("soup", "beer") + "cedar\ta tree\nstray\n");
  await app.choose("Keep mine for all");
  await look("preview with overwrites");
  await app.confirm();
};

const tourSections = async (app, look) => {
  for (const [tab, lines] of Object.entries(PLAIN_LINES)) {
    await app.goTo(tab);
    await app.importText(lines);
    await look(`${tab} list`);
    await app.rows.first().getByRole("button").tap();
    await look(`${tab} editor`);
    await app.tap("Back");
  }
};

const tourSettings = async (app, look) => {
  await app.goTo("Settings");
  await look("settings");
  await app.pick("Restore", { "words.txt": WORDS });
  await look("notice");
  await app.answer("OK");
  const { text } = await app.download("Full backup");
  await app.pick("Restore", { "backup.json": text });
  await app.choose("Replace");
  await look("restore dialog");
  await app.answer("Cancel");
  await app.control("switch", "Monthly backup reminder").tap();
  await app.choose("28");
  await look("settings with the reminder on");
  await app.tap("Merge categories");
  await look("category editor");
};

/** From a fresh install, opens every screen, sheet and dialog, and calls `look` at each. */
const tour = async (app, look) => {
  await tourEntries(app, look);
  await tourTransfer(app, look);
  await tourSections(app, look);
  await tourSettings(app, look);
};

module.exports = { tour };
