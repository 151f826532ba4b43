import { dictionary } from "@/features/Dictionary/services/store";
import { createImportSession } from "@/features/Transfer/services/importStore";

test("a category typed while the file is read again keeps the new options", async () => {
  await dictionary.open();
  const session = createImportSession(dictionary);
  await session.paste("word\tmeaning\ncat\tpet\n");

  await Promise.all([
    session.setOptions({ isHeaderIgnored: true }),
    session.setTargetCategory("Mine"),
  ]);

  expect(session.store.getState().plan.added.map(({ cells }) => cells)).toEqual(
    [
      ["word", "meaning", "Mine"],
      ["cat", "pet", "Mine"],
    ],
  );
});

test("Confirm waits for a category that is still being typed", async () => {
  await dictionary.open();
  const session = createImportSession(dictionary);
  await session.paste("cat\tpet\n");

  const typing = ["P", "Pets"].map(session.setTargetCategory);
  expect(await session.confirm()).toBe(false);
  await Promise.all(typing);
  expect(await session.confirm()).toBe(true);

  expect(dictionary.useStore.getState().records).toMatchObject([
    { key: "cat", category: "Pets" },
  ]);
});
