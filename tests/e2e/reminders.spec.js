const { expect, table, test } = require("./app");

test.beforeEach(async ({ app, page }) => {
  await page.clock.install({ time: "2030-03-01T09:50:00Z" });
  await app.open();
});

test("the backup reminder asks about unsaved text, then shows Settings", async ({
  app,
  page,
}) => {
  await app.goTo("Settings");
  await page.getByLabel("Monthly backup reminder").tap();
  await app.goTo("Dictionary");
  await app.tap("Add");
  await app.fill({ Key: "apple" });
  await page.clock.fastForward("11:00");
  await app.answer("Open");
  await app.answer("Discard");
  await expect(app.button("Full backup")).toBeVisible();
  await expect(page.getByRole("tablist", { includeHidden: true })).toHaveCount(
    1,
  );
});

test("a to-do opens in front of the Import sheet, which comes back with its text", async ({
  app,
  page,
}) => {
  await app.goTo("To-do");
  await app.importText(table(["2030-03-01 10:00", "Call Ana", "0"]));
  await app.goTo("Dictionary");
  await app.tap("Import");
  await app.tap("Paste text");
  await app.fill({ "Pasted text": "apple - fruit" });
  await page.clock.fastForward("11:00");
  await app.answer("Open");
  await app.field("Title").tap();
  await app.fill({ Title: "Call Ana back" });
  for (const answer of ["Cancel", "Discard"]) {
    await expect(app.dialog).toHaveCount(0);
    await page.keyboard.press("Escape");
    await app.answer(answer);
  }
  await expect(app.field("Pasted text")).toHaveValue("apple - fruit");
  await page.keyboard.press("Escape");
  await expect(app.dialog).toHaveCount(0);
});

test("a double click on a checkbox ticks one to-do", async ({ app }) => {
  await app.goTo("To-do");
  await app.importText(
    table(["2090-01-01 09:00", "Bank"], ["2090-01-02 09:00", "Call"]),
  );
  await app.control("checkbox", "Done: Bank").dblclick({ delay: 60 });
  await expect(app.control("checkbox", "Done: Bank")).toBeChecked();
  await app.open();
  await app.goTo("To-do");
  await app.expectText("Open: 1 · Total: 2");
});

for (const timezoneId of ["America/Los_Angeles", "Asia/Tokyo"]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test("the calendar's first and last hours are listed as typed", async ({
      app,
    }) => {
      await app.goTo("To-do");
      await app.importText(table(["9999-12-31 23:00", "Some day"]));
      await app.expectText("Upcoming");
      await expect(app.text("Overdue")).toHaveCount(0);
      await app.add({ Title: "Long ago", Date: "0001-01-01", Time: "00:00" });
      await expect
        .poll(async () => (await app.readRows()).map(([, , due]) => due))
        .toEqual(["0001-01-01 00:00", "9999-12-31 23:00"]);
    });
  });
}
