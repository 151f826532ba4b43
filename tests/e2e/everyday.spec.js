const { expect, recordsOf, table, test } = require("./app");

const HOLD_MS = 800;
const numbered = (count, toRow) =>
  table(...Array.from({ length: count }, (_, at) => toRow(at)));
const MANY = numbered(3000, (at) => [`w${1000 + at}`, "word"]);

const centreOf = async (target) => {
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

const hold = async ({ page }, target) => {
  const touchPoints = [await centreOf(target)];
  const session = await page.context().newCDPSession(page);
  await session.send("Input.dispatchTouchEvent", {
    type: "touchStart",
    touchPoints,
  });
  await page.waitForTimeout(HOLD_MS);
  await session.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
  });
};

const doubleTap = async ({ page }, target) => {
  const { x, y } = await centreOf(target);
  await page.touchscreen.tap(x, y);
  await page.touchscreen.tap(x, y);
};

const scrollBy = async ({ page }, distance) => {
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, distance);
};

test("a long press starts a selection, which is exported and deleted", async ({
  app,
}) => {
  await app.importText(table(["ant", "a"], ["bee", "b"], ["cow", "c"]));
  await hold(app, app.row("ant"));
  await app.expectText("1 selected");
  await app.row("cow").tap();
  await expect(app.page.getByRole("checkbox", { checked: true })).toHaveCount(
    2,
  );
  const bar = app.control("toolbar", "Selection");
  await app.control("button", "Export", bar).tap();
  const file = await app.download("Export file");
  expect(recordsOf(file).map(([key]) => key)).toEqual(["ant", "cow"]);
  await app.tap("Delete");
  await app.answer("Delete");
  await app.expectKeys(["bee"]);
  await expect(bar).toHaveCount(0);
  await app.swipeLeft(app.row("bee"));
  await expect(app.button("Delete")).toBeVisible();
});

test("a double tap acts once, where it opens a dialog and where it closes one", async ({
  app,
}) => {
  await app.importText(MANY);
  await doubleTap(app, app.button("Jump to a letter"));
  await doubleTap(app, app.button("Cancel"));
  await app.tap("Export");
  await doubleTap(app, app.button("Cancel"));
  await expect(app.dialog).toHaveCount(0);
  await app.row("w1000").tap();
  await expect(app.field("Key")).toHaveValue("w1000");
});

test("words are typed one after another without losing a letter", async ({
  app,
  page,
}) => {
  await app.tap("Add");
  await expect(app.field("Key")).toBeFocused();
  for (const word of ["ant", "bee", "cow"]) {
    await page.keyboard.type(`${word}\nthe ${word}`);
    await app.tap("Save and add another");
  }
  await app.expectText("Saved “cow”");
  await app.tap("Back");
  await app.expectRows({ ant: "the ant", bee: "the bee", cow: "the cow" });
});

test("a # in a value suggests the tags in use", async ({ app, page }) => {
  await app.importText(table(["atom", "#physics #exam"]));
  await app.tap("Add");
  await app.field("Value").pressSequentially("push #");
  const tags = app.control("group", "Tags in use").getByRole("button");
  await expect(tags).toHaveText(["#exam · 1", "#physics · 1"]);
  await page.keyboard.type("p");
  await tags.tap();
  await page.keyboard.type("hard");
  await expect(app.field("Value")).toHaveValue("push #physics hard");
});

test("after Save, the list shows the saved entry", async ({ app }) => {
  await app.importText(MANY);
  await app.add({ Key: "w2500 and a half", Value: "far down" });
  await expect(app.row("w2500 and")).toBeInViewport({ ratio: 1 });
  await app.search("nothing");
  await app.add({ Key: "zebra", Value: "hidden by the search" });
  await expect(app.row("zebra")).toBeInViewport({ ratio: 1 });
  await expect(app.field("Search")).toHaveValue("");
});

test("fields wrap and grow with their text", async ({ app }) => {
  const expectWhole = async (fields) => {
    await app.tap("Add");
    await app.fill(fields);
    for (const name of Object.keys(fields)) {
      const hidden = await app
        .field(name)
        .evaluate(
          (one) =>
            one.scrollHeight -
            one.clientHeight +
            one.scrollWidth -
            one.clientWidth,
        );
      expect(hidden, name).toBe(0);
    }
    await app.save();
  };
  await expectWhole({
    Key: "long key ".repeat(20),
    Value: "line\n".repeat(20),
  });
  await app.goTo("To-do");
  await expectWhole({ Title: "long title ".repeat(20) });
});

test("a chosen chip far along its row is in sight", async ({ app }) => {
  await app.importText(
    numbered(80, (at) => [`w${at}!`, "word", `Unit ${at}`]).replace(
      /^/,
      "key\tvalue\tcategory\n",
    ),
  );
  await app.tap("Find a category");
  await app.fill({ "Find a category": "61" });
  await app.choose("Unit 61 · 1");
  await app.tap("Close");
  const chip = app.control("radio", "Unit 61 · 1");
  await expect(chip).toBeInViewport({ ratio: 1 });
  await expect(app.text("Unit 61 · 1")).toHaveCSS(
    "color",
    "rgb(255, 255, 255)",
  );
  await app.row("w61!").tap();
  await expect(app.control("radio", "Unit 61")).toBeInViewport({ ratio: 1 });
});

test("as the list scrolls, the title gives way and the rows are read in the order shown", async ({
  app,
}) => {
  await app.importText(MANY);
  const top = async () => (await app.field("Search").boundingBox()).y;
  const atRest = await top();
  for (const distance of [2000, -700]) {
    const [first] = await app.readKeys();
    await scrollBy(app, distance);
    await expect.poll(async () => (await app.readKeys())[0]).not.toBe(first);
    await expect(async () => {
      const texts = await app.rows.allInnerTexts();
      expect(texts).toEqual([...texts].sort());
    }).toPass({ timeout: 5000 });
  }
  await expect.poll(top).toBeLessThan(atRest - 50);
  await scrollBy(app, -5000);
  await expect.poll(top).toBe(atRest);
});
