const { expect, table, test } = require("./app");

const TOTAL = 25_000;
const keyAt = (index) => `word${String(index).padStart(5, "0")}`;
const LAST = keyAt(TOTAL - 1);

const scrollToEnd = (app) =>
  expect
    .poll(async () => {
      await app.page.mouse.move(200, 500);
      await app.page.mouse.wheel(0, 10_000_000);
      return app.readKeys();
    })
    .toContain(LAST);

test("a long list reaches its end, and stays there through an edit", async ({
  app,
}) => {
  const rows = Array.from({ length: TOTAL }, (_, at) => [keyAt(at), "old"]);
  await app.importText(table(...rows));
  await scrollToEnd(app);
  await app.edit(LAST, { Value: "new" });
  await expect.poll(() => app.readRows()).toContainEqual([LAST, "new"]);

  await app.search(keyAt(7));
  await app.expectKeys([keyAt(7)]);
  await app.search("");
  await expect.poll(() => app.readKeys()).toContain(keyAt(0));
  await scrollToEnd(app);
  expect(await app.rows.count()).toBeLessThan(60);
});
