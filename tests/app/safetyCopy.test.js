import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { disk } from "../standIns/asyncStorage";
import { drive } from "../standIns/fileSystem";
import { phone } from "../standIns/phone";
import { add, launch, restart, tap, wait } from "./app";
import { entry, replaceWith, savedFiles, storedKeys } from "./backups";

const pause = () => wait(6000);
const offer = () => screen.queryByText("Restore lost records?");
const ownFiles = () =>
  [...drive.files.keys()].filter((uri) => uri.startsWith("file:"));
const copiedText = () =>
  ownFiles()
    .map((uri) => drive.textOf(uri))
    .join();

const loseStorage = () => {
  disk.failToOpen();
  return restart();
};

beforeEach(async () => {
  await launch();
  await add({ Key: "apple", Value: "a secret" });
  await pause();
});

test("storage that comes back empty is restored from a copy that no cloud sees", async () => {
  expect(ownFiles()).toEqual([
    expect.stringContaining(
      Platform.OS === "ios" ? "file:///cache/" : "file:///documents/",
    ),
  ]);
  await loseStorage();
  expect(screen.getByText(/Records to bring back: 1\./)).toBeVisible();
  await tap("Restore");
  await restart();
  expect(offer()).toBeNull();
  expect(storedKeys()).toEqual(["apple"]);
});

test("leaving the app renews the copy at once", async () => {
  await add({ Key: "pear", Value: "fruit" });
  expect(copiedText()).not.toContain("pear");
  phone.leaveApp();
  await wait(0);
  expect(copiedText()).toContain("pear");
  await act(() => phone.returnToApp());
});

test("Not now keeps the copy through new entries and restarts", async () => {
  await loseStorage();
  await tap("Not now");
  await add({ Key: "pear", Value: "fruit" });
  await pause();
  await restart();
  await tap("Not now");
  await tap("Settings", "tab");
  await tap("Restore the safety copy");
  await tap("Restore");
  expect(storedKeys()).toEqual(["apple", "pear"]);
  expect(screen.queryByText("Restore the safety copy")).toBeNull();
});

test("a copy that full storage cannot take back stays, until it is deleted", async () => {
  await loseStorage();
  disk.capacity = disk.bytesStored();
  await tap("Restore");
  await pause();
  expect(copiedText()).toContain("a secret");
  await tap("Settings", "tab");
  await tap("Delete the safety copy");
  await tap("Delete");
  expect(ownFiles()).toEqual([]);
});

test.each([
  ["damaged", () => disk.set("dictionary", "[{cut")],
  ["gone", () => disk.values.delete("dictionary")],
])("one section that is %s is restored too", async (_, spoil) => {
  spoil();
  await restart();
  await pause();
  await restart();
  await tap("Restore");
  expect(storedKeys()).toEqual(["apple"]);
});

test("a section that was not read leaves the copy alone, to be saved as a backup", async () => {
  await screen.unmount();
  disk.failWhen(({ key }) => key === "dictionary");
  await launch();
  await pause();
  await tap("Settings", "tab");
  await tap("Save the safety copy");
  const [saved] = Object.values(savedFiles());
  expect(JSON.parse(saved).dictionary).toMatchObject([{ key: "apple" }]);
});

test("what the user deleted is not offered, and leaves the copy", async () => {
  await tap(/^apple/);
  await tap("Delete");
  await tap("Delete");
  await restart();
  expect(storedKeys()).toEqual([]);
  expect(offer()).toBeNull();
  await pause();
  expect(ownFiles()).toEqual([]);
});

test.each([
  [0, ["apple"]],
  [1, ["apple"]],
  [2, ["apple"]],
  [3, ["apple", "pear"]],
])(
  "a renewal that is killed after %i steps leaves a whole copy",
  async (steps, keys) => {
    await add({ Key: "pear", Value: "fruit" });
    drive.changesLeft = steps;
    await pause();
    expect(drive.changesLeft).toBeLessThan(0);
    drive.changesLeft = Infinity;
    await loseStorage();
    await tap("Restore");
    expect(storedKeys()).toEqual(keys);
    expect(ownFiles()).toHaveLength(1);
  },
);

test("Replace leaves no old text in any copy", async () => {
  await loseStorage();
  await tap("Not now");
  await add({ Key: "pear", Value: "another secret" });
  await pause();
  await replaceWith({ dictionary: [entry("plum")] });
  expect(copiedText()).not.toContain("secret");
  expect(copiedText()).toContain("plum");
});
