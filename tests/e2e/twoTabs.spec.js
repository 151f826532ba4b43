const { App, test } = require("./app");

test("saving a record that changed meanwhile asks before it overwrites", async ({
  app,
  context,
}) => {
  await app.add({ Key: "apple", Value: "fruit" });
  await app.row("apple").tap();
  await app.fill({ Value: "mine" });

  const other = new App(await context.newPage());
  await other.open();
  await other.edit("apple", { Value: "theirs" });

  await app.tap("Save");
  await app.expectText("This changed after you opened it — overwrite?");
  await app.answer("Cancel");
  await other.expectRows({ apple: "theirs" });
  await app.tap("Save");
  await app.answer("Overwrite");
  await other.expectRows({ apple: "mine" });
});
