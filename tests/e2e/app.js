const { readFile } = require("node:fs/promises");
const { test: base, expect } = require("@playwright/test");

const DRAG_STEPS = 12;
/** A finger lifted in motion starts a fling, and Chromium spends the next tap on stopping it. */
const REST_MS = 200;

/** The app as its user meets it: by roles, names and touch. */
class App {
  constructor(page) {
    this.page = page;
  }

  control(role, name, within = this.page) {
    return within.getByRole(role, { name, exact: true });
  }

  button(name) {
    return this.control("button", name);
  }

  field(name) {
    return this.control("textbox", name);
  }

  get dialog() {
    return this.page.getByRole("dialog");
  }

  get rows() {
    return this.page.getByRole("listitem");
  }

  row(start) {
    const escaped = start.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");
    return this.rows.filter({ hasText: new RegExp(`^${escaped}`) });
  }

  text(text, within = this.page) {
    return within.getByText(text, { exact: true }).filter({ visible: true });
  }

  async open() {
    await this.page.goto("/");
    await expect(this.button("Add")).toBeVisible({ timeout: 20_000 });
  }

  tap(name) {
    return this.button(name).tap();
  }

  /** Taps a button of the dialog or sheet in front. */
  answer(name) {
    return this.control("button", name, this.dialog).tap();
  }

  choose(name, group) {
    const within = group && this.control("radiogroup", group);
    return this.control("radio", name, within).tap();
  }

  goTo(tab) {
    return this.control("tab", tab).tap();
  }

  search(query) {
    return this.field("Search").fill(query);
  }

  async fill(fields) {
    for (const [name, text] of Object.entries(fields)) {
      await this.field(name).fill(text);
    }
  }

  async save() {
    await this.tap("Save");
    await expect(this.button("Add")).toBeVisible();
  }

  async add(fields) {
    await this.tap("Add");
    await this.fill(fields);
    await this.save();
  }

  async edit(start, fields) {
    await this.row(start).tap();
    await this.fill(fields);
    await this.save();
  }

  /** The lines of each row on screen. Rows are recycled, so position decides the order. */
  readRows() {
    return this.rows.evaluateAll((rows) =>
      rows
        .map((row) => ({ row, box: row.getBoundingClientRect() }))
        .filter(({ box }) => box.bottom > 0 && box.top < window.innerHeight)
        .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
        .map(({ row }) => row.innerText.split("\n").filter(Boolean)),
    );
  }

  async readKeys() {
    return (await this.readRows()).map(([key]) => key);
  }

  expectKeys(keys) {
    return expect.poll(() => this.readKeys()).toEqual(keys);
  }

  /** Expects exactly these rows, in order, each as its first two lines. */
  expectRows(pairs) {
    return expect
      .poll(async () => (await this.readRows()).map((row) => row.slice(0, 2)))
      .toEqual(Object.entries(pairs));
  }

  expectText(text) {
    return expect(this.text(text)).toBeVisible();
  }

  /** Taps a button that opens the file picker, and picks `files`: texts by name. */
  async pick(button, files) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.tap(button),
    ]);
    await chooser.setFiles(
      Object.entries(files).map(([name, content]) => ({
        name,
        mimeType: "text/plain",
        buffer: Buffer.from(content),
      })),
    );
  }

  download(button) {
    return this.downloadBy(() => this.tap(button));
  }

  async downloadBy(act) {
    const [download] = await Promise.all([
      this.page.waitForEvent("download"),
      act(),
    ]);
    const bytes = await readFile(await download.path());
    return {
      name: download.suggestedFilename(),
      bytes,
      text: bytes.toString(),
    };
  }

  async preview(text, name = "import.txt") {
    await this.tap("Import");
    await this.pick("Choose file", { [name]: text });
  }

  expectSummary(added, overwritten, invalid) {
    return this.expectText(
      `${added} new, ${overwritten} will overwrite, ${invalid} invalid lines.`,
    );
  }

  async confirm() {
    await this.answer("Confirm");
    await expect(this.dialog).toHaveCount(0, { timeout: 20_000 });
  }

  async importText(text) {
    await this.preview(text);
    await expect(this.button("Confirm")).toBeEnabled({ timeout: 20_000 });
    await this.confirm();
  }

  async exportFile(scope) {
    await this.tap("Export");
    if (scope) await this.choose(scope);
    const file = await this.download("Export file");
    await expect(this.dialog).toHaveCount(0);
    return file;
  }

  /** Drags a finger, through the browser's own touch input. */
  async drag(from, by) {
    const session = await this.page.context().newCDPSession(this.page);
    const touch = (type, ...touchPoints) =>
      session.send("Input.dispatchTouchEvent", { type, touchPoints });
    await touch("touchStart", from);
    for (let step = 1; step <= DRAG_STEPS; step++) {
      await touch("touchMove", {
        x: from.x + (by.x * step) / DRAG_STEPS,
        y: from.y + (by.y * step) / DRAG_STEPS,
      });
    }
    await this.page.waitForTimeout(REST_MS);
    await touch("touchEnd");
    await session.detach();
  }

  async swipeLeft(row) {
    await row.tap({ trial: true });
    const { x, y, width, height } = await row.boundingBox();
    const start = { x: x + width * 0.8, y: y + height / 2 };
    await this.drag(start, { x: -width * 0.6, y: 0 });
  }
}

/** Every test also fails on an uncaught error, or a request to another origin. */
const test = base.extend({
  app: async ({ page, context, baseURL }, use) => {
    const faults = [];
    context.on("weberror", (event) => faults.push(event.error().stack));
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    const app = new App(page);
    await app.open();
    await use(app);
    expect(faults).toEqual([]);
  },
});

/** Tab-separated text from rows of cells. */
const table = (...rows) => rows.map((row) => `${row.join("\t")}\n`).join("");

/** An export's rows of cells, without its headers. */
const recordsOf = ({ text }) =>
  text
    .replace(/^\uFEFF/, "")
    .split(/\r?\n/)
    .filter((line) => line !== "" && !line.startsWith("#!"))
    .map((line) => line.split("\t"));

module.exports = { App, expect, recordsOf, table, test };
