const { expect, recordsOf, table, test } = require("./app");

test("a fresh install shows each empty state and a count of 0", async ({
  app,
}) => {
  for (const [tab, things, count] of [
    ["Dictionary", "words", "Keys: 0"],
    ["Memories", "memories", "Memories: 0"],
    ["To-do", "to-dos", "Open: 0 · Total: 0"],
    ["Notes", "notes", "Notes: 0"],
  ]) {
    await app.goTo(tab);
    await app.expectText(`No ${things} yet — tap Add or Import.`);
    await app.expectText(count);
  }
});

test("memories are found by part of their date", async ({ app }) => {
  await app.goTo("Memories");
  await app.add({ Date: "1999-07-14", Text: "Fireworks" });
  await app.add({ Date: "2021-07-14", Text: "Picnic" });
  await app.add({ Date: "2010-01-02", Text: "Snow" });
  await app.search("07-14");
  await app.expectRows({ "2021-07-14": "Picnic", "1999-07-14": "Fireworks" });
  await app.search("1999");
  await app.expectRows({ "1999-07-14": "Fireworks" });
  await app.expectText("Memories: 3");
});

test("a reminder whose time has passed is reported, and only the other one fires", async ({
  app,
  page,
}) => {
  await page.clock.install({ time: "2030-03-01T09:00:00Z" });
  await app.open();
  await app.goTo("To-do");
  const addTodo = async (Title, Time) => {
    await app.tap("Add");
    await app.fill({ Title, Date: "2030-03-01", Time });
    await app.choose("10 min before");
    await app.save();
  };
  await addTodo("Too late", "09:05");
  await app.expectText("Reminder time has passed.");
  await addTodo("In time", "09:15");
  await app.expectText("Open: 2 · Total: 2");
  await expect(app.dialog).toHaveCount(0);

  await page.clock.fastForward("06:00");
  await expect(app.dialog).toContainText("In time");
  await app.answer("Close");
  await expect(app.dialog).toHaveCount(0);
});

test("every list tab has the same toolbar", async ({ app }) => {
  const placesOn = async (tab) => {
    await app.goTo(tab);
    await expect(app.control("heading", tab)).toBeVisible();
    const buttons = ["Add", "Import", "Export"].map((one) => app.button(one));
    return Promise.all(
      [app.field("Search"), ...buttons].map((one) => one.boundingBox()),
    );
  };
  const first = await placesOn("Dictionary");
  for (const tab of ["Memories", "To-do", "Notes"]) {
    expect(await placesOn(tab)).toEqual(first);
  }
});

test("memories of any date are imported, edited, found by a word and exported", async ({
  app,
}) => {
  await app.goTo("Memories");
  await app.importText(table(["0099-01-02", "Rome"], ["2999-12-31", "Mars"]));
  await app.edit("2999-12-31", { Text: "Landing on Mars" });
  await app.search("landing");
  await app.expectKeys(["2999-12-31"]);
  const lines = recordsOf(await app.exportFile());
  expect(lines.map((cells) => cells.slice(0, 2))).toEqual([
    ["2999-12-31", "Landing on Mars"],
    ["0099-01-02", "Rome"],
  ]);
});

test("to-dos are added in any order, and found by part of a date or a word", async ({
  app,
}) => {
  await app.goTo("To-do");
  await app.add({ Title: "Dentist", Date: "2090-03-01" });
  await app.add({ Title: "Library", Date: "2020-07-14" });
  await app.add({ Title: "Exam", Date: "2080-07-14" });
  // A row's first line is its checkbox.
  const titles = async () => (await app.readRows()).map(([, title]) => title);
  await expect.poll(titles).toEqual(["Library", "Exam", "Dentist"]);
  await app.search("07-14");
  await expect.poll(titles).toEqual(["Library", "Exam"]);
  await app.search("dent");
  await expect.poll(titles).toEqual(["Dentist"]);
  await app.expectText("Open: 3 · Total: 3");
});
