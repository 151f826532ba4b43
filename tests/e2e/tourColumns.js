const { table } = require("./app");

const tourColumns = async (app, look) => {
  await app.tap("Import");
  await look("source chooser");
  await app.answer("Paste text");
  await app.fill({
    "Pasted text": table(
      ["1", "n.", "koer", "dog"],
      ["2", "n.", "kass", "cat"],
    ),
  });
  await look("pasted text");
  await app.answer("Preview");
  await app.answer("Choose columns");
  await look("column chooser");
  await app.tap("Column 2: Leave out");
  await look("a column's roles");
  await app.choose("Tags");
  await app.tap("Separator: Tab");
  await look("separators");
  await app.choose("Words only", "Separator");
  await look("words only");
  await app.answer("Cancel");
};

module.exports = { tourColumns };
