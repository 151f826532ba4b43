const { expect, table } = require("./app");

const WORDS = table(
  ["apple", "a crisp #fruit", "Food"],
  ["barley", "a grain for bread and soup", "Food"],
  ["photosynthesis", "how plants turn light into sugar #exam", "Biology"],
);

const tourTidying = async (app, look) => {
  await app.tap("Sort and select");
  await look("sort and select");
  await app.answer("Select entries");
  await app.tap("Select all");
  await look("selection");
  await app.tap("Cancel selection");
  await app.goTo("Settings");
  await app.tap("Delete category");
  await app.choose("Biology · 1");
  await look("category to delete");
  await app.answer("Continue");
  await look("delete category question");
  await app.answer("Cancel");
  await app.goTo("Dictionary");
};

const tourEntries = async (app, look) => {
  await look("empty list");
  await app.importText(WORDS);
  await look("list with a toast");
  await app.tap("Jump to a letter");
  await look("letter index");
  await app.answer("Cancel");
  await tourTidying(app, look);
  await app.search("#");
  await look("tag suggestions");
  await app.search("zebra");
  await expect(app.rows).toHaveCount(0);
  await look("no match");
  await app.search("barely");
  await expect(app.rows).toHaveCount(1);
  await look("close matches");
  await app.choose("Biology · 1");
  await app.search("bar");
  await look("matches in other categories");
  await app.tap("1 more in another category");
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

module.exports = { tourEntries, WORDS };
