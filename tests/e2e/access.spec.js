const { AxeBuilder } = require("@axe-core/playwright");
const { expect, test } = require("./app");
const { tour } = require("./tour");

const TOUR_MS = 300_000;
const FADE_MS = 300;
const SLOW_FADE_MS = 1500;

/** Every breach of WCAG, and any other that axe calls serious. */
const findViolations = async (page) => {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(
      ({ impact, tags }) =>
        ["serious", "critical"].includes(impact) ||
        tags.some((tag) => tag.startsWith("wcag")),
    )
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
};

/** Buttons whose label is cut, or that stick out where nothing scrolls to them. */
const findClipped = (page) =>
  page.getByRole("button").evaluateAll((buttons) =>
    buttons
      .filter((button) => !button.closest('[role="listitem"], [role="group"]'))
      .filter((button) => {
        button.scrollIntoView({ block: "nearest" });
        const { left, right, top, bottom } = button.getBoundingClientRect();
        const isOutside =
          Math.min(left, top, innerWidth - right, innerHeight - bottom) < -1;
        const isCut = [...button.querySelectorAll("[dir]")].some(
          (text) => text.scrollWidth > text.clientWidth + 1,
        );
        return isOutside || isCut || document.scrollingElement.scrollTop > 0;
      })
      .map((button) => button.ariaLabel),
  );

const expectNoneOnTour = (app, find) => {
  test.setTimeout(TOUR_MS);
  return tour(app, async (place) => {
    const findAfter = (ms) =>
      app.page.waitForTimeout(ms).then(() => find(app.page));
    let faults = await findAfter(FADE_MS);
    // Polling for longer would outlast a toast, and so miss its faults.
    if (faults.length > 0) faults = await findAfter(SLOW_FADE_MS);
    expect.soft(faults, place).toEqual([]);
  });
};

for (const colorScheme of ["light", "dark"]) {
  test(`axe finds no fault on any screen, sheet or dialog in ${colorScheme}`, async ({
    app,
  }) => {
    await app.page.emulateMedia({ colorScheme });
    await expectNoneOnTour(app, findViolations);
  });
}

test("no button is cut or out of reach on a phone at 200% zoom", async ({
  app,
}) => {
  await app.page.setViewportSize({ width: 195, height: 422 });
  await expectNoneOnTour(app, findClipped);
});
