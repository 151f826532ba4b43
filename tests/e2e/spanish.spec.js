const { expect, test } = require("@playwright/test");
const { App } = require("./app");

test.use({ locale: "es-MX" });

test("a Spanish device gets the app, its messages and its alphabet in Spanish", async ({
  page,
}) => {
  const app = new App(page);
  await page.goto("/");
  await expect(app.button("Añadir")).toBeVisible({ timeout: 20_000 });
  await expect(page.locator("html")).toHaveAttribute("lang", "es");
  for (const key of ["ñandú", "nube"]) {
    await app.tap("Añadir");
    await app.fill({ Clave: key });
    await app.tap("Guardar");
  }
  await app.expectKeys(["nube", "ñandú"]);
  await app.expectText("Claves: 2");
  await app.tap("Añadir");
  await app.tap("Guardar");
  await expect(page.getByRole("alert")).toContainText("Clave");
});
