const { table } = require("./app");
const { tourColumns } = require("./tourColumns");
const { tourEntries, WORDS } = require("./tourEntries");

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

const tourTransfer = async (app, look) => {
  await app.tap("Export");
  await app.choose("One category (1)");
  await look("export sheet");
  await app.answer("Cancel");
  const { text } = await app.exportFile();
  await app.edit("apple", { Value: "a green #fruit" });

  await tourColumns(app, look);
  await app.preview(
    text
      .replace("soup", "beer")
      .replace("crisp", "sour")
      .replace("photo", "Photo") + "cedar\ta tree\nstray\n",
  );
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
