const ExcelJS = require("exceljs");
const { expect, table, test } = require("./app");

test("a workbook goes out, is edited, and comes back with just its edits", async ({
  app,
}) => {
  await app.importText(
    table(["agent", "007"], ["apple", "fruit"], ["pear", "soft"]),
  );
  const file = await app.exportFile("Excel workbook");
  expect(file.name).toMatch(/^dictionary-[\d-]+\.xlsx$/);

  const workbook = await new ExcelJS.Workbook().xlsx.load(file.bytes);
  const [sheet] = workbook.worksheets;
  sheet.getCell("B3").value = "red fruit";
  sheet.addRow(["half", "1/2"]);
  await app.edit("pear", { Value: "sweet" });

  await app.preview(await workbook.xlsx.writeBuffer(), file.name);
  await app.expectSummary(1, 1, 0);
  await app.confirm();
  await app.expectRows({
    agent: "007",
    apple: "red fruit",
    half: "1/2",
    pear: "sweet",
  });

  await app.open();
  expect((await app.exportFile()).name).toBe(file.name);
});
