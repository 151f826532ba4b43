const { table } = require("./app");

const tourColumns = async (app, look) => {
  await app.tap("Import");
  await look("source chooser");
  await app.answer("Paste text");
  await app.fill({ "Pasted text": table(["1", "n.", "koer", "dog"]) });
  await look("pasted text");
  await app.answer("Preview");
  await app.choose("Column 3", "Key");
  await look("column chooser");
  await app.answer("Cancel");
};

module.exports = { tourColumns };
