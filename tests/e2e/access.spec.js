const { AxeBuilder } = require("@axe-core/playwright");
const { expect, table, test } = require("./app");

const FADE_MS = 300;

const expectNothingSerious = async ({ page }) => {
  await page.waitForTimeout(FADE_MS);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) =>
    ["serious", "critical"].includes(impact),
  );
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
};

const LINES = {
  Dictionary: ["apple", "fruit", "Food"],
  Memories: ["1999-07-14", "born"],
  "To-do": ["2090-03-01 09:00", "dentist", "10"],
  Notes: ["Home", "List", "eggs"],
};

for (const colorScheme of ["light", "dark"]) {
  test(`axe finds nothing serious in ${colorScheme}`, async ({ app }) => {
    test.slow();
    await app.page.emulateMedia({ colorScheme });
    for (const [tab, cells] of Object.entries(LINES)) {
      await app.goTo(tab);
      await app.preview(table(cells));
      await app.expectSummary(1, 0, 0);
      await expectNothingSerious(app);
      await app.confirm();
      await expectNothingSerious(app);
      await app.rows.first().getByRole("button").tap();
      await expectNothingSerious(app);
      await app.tap("Back");
    }
    await app.goTo("Settings");
    await expectNothingSerious(app);
  });
}
