const { expect, test } = require("./app");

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
