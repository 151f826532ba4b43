const { expect, recordsOf, table, test } = require("./app");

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

test("a large export and backup keep every character whole", async ({
  app,
}) => {
  // Keys of odd and even length, so that some step ends inside a character.
  const rows = Array.from({ length: 600 }, (_, at) => [
    keyAt(at) + "x".repeat(at % 3),
    "😀".repeat(2000),
    "General",
  ]);
  await app.importText(table(...rows));
  expect(recordsOf(await app.exportFile())).toEqual(rows);

  await app.goTo("Settings");
  const { dictionary } = JSON.parse((await app.download("Full backup")).text);
  expect(
    dictionary.map(({ key, value, category }) => [key, value, category]),
  ).toEqual(rows);
});
