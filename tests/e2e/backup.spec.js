const { mkdir, writeFile } = require("node:fs/promises");
const { App, expect, table, test } = require("./app");

const SECTIONS = [
  ["Dictionary", ["apple", "fruit #food", "Plants"], "Keys: 1"],
  ["Memories", ["1999-07-14", "Fireworks"], "Memories: 1"],
  ["To-do", ["2099-03-01 09:00", "Dentist"], "Open: 1 · Total: 1"],
  ["Notes", ["Home", "Shopping", "milk"], "Notes: 1"],
];

const withoutTime = ({ text }) => ({ ...JSON.parse(text), exportedAt: "" });

test("a backup brings back every record after the data is deleted", async ({
  app,
  page,
  context,
  baseURL,
}) => {
  for (const [tab, cells] of SECTIONS) {
    await app.goTo(tab);
    await app.importText(table(cells));
  }
  await app.goTo("Settings");
  const backup = await app.download("Full backup");

  await page.goto("about:blank");
  const session = await context.newCDPSession(page);
  await session.send("Storage.clearDataForOrigin", {
    origin: baseURL,
    storageTypes: "all",
  });
  await app.open();
  await app.expectText("Keys: 0");
  await app.add({ Key: "stray", Value: "not in the backup" });

  await app.goTo("Settings");
  await app.pick("Restore", { [backup.name]: backup.text });
  await app.choose("Replace");
  await expect(app.button("Confirm")).toBeDisabled();
  await app.fill({ "Type REPLACE to confirm": "REPLACE" });
  await app.confirm();

  await app.open();
  for (const [tab, , count] of SECTIONS) {
    await app.goTo(tab);
    await app.expectText(count);
  }
  await app.goTo("Settings");
  expect(withoutTime(await app.download("Full backup"))).toEqual(
    withoutTime(backup),
  );
});

test("a file that is no backup changes nothing", async ({ app }) => {
  await app.add({ Key: "apple", Value: "fruit" });
  await app.goTo("Settings");
  await app.pick("Restore", {
    "backup.json": '{"format":"pk-backup","version":2}',
  });
  await app.expectText("Not a valid backup file");
  await app.open();
  await app.expectRows({ apple: "fruit" });
});

test.describe("where downloads are blocked", () => {
  test.use({ acceptDownloads: false });

  test("a backup does not count unless the user kept it", async ({
    app,
    page,
  }) => {
    await app.goTo("Settings");
    const [download] = await Promise.all([
      page.waitForEvent("download"),
      app.tap("Full backup"),
    ]);
    expect(await download.failure()).not.toBeNull();
    await app.expectText("Did you keep the backup?");
    await expect(app.text(/^No backup yet/)).toBeVisible();
    await app.tap("Yes, I kept it");
    await expect(app.text(/^Last backup/)).toBeVisible();
  });
});

test("a browser that blocks site data is named as the cause", async ({
  playwright,
  launchOptions,
}, { outputDir }) => {
  const blocked = {
    profile: { default_content_setting_values: { cookies: 2 } },
  };
  await mkdir(`${outputDir}/profile/Default`, { recursive: true });
  await writeFile(
    `${outputDir}/profile/Default/Preferences`,
    JSON.stringify(blocked),
  );
  // Playwright's headless shell has no such settings; the channel is its full Chromium.
  const context = await playwright.chromium.launchPersistentContext(
    `${outputDir}/profile`,
    { ...launchOptions, channel: "chromium" },
  );
  const app = new App(await context.newPage());
  await app.page.goto("/");
  await expect(app.text("The browser blocks this app’s storage")).toBeVisible({
    timeout: 20_000,
  });
  await app.answer("OK");
  await expect(app.button("Try again")).toBeVisible();
  await context.close();
});
