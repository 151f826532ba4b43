import { render, screen } from "@testing-library/react-native";
import { App } from "@/app/App";
import { SECTIONS } from "@/features/Backup/services/sections";
import { disk } from "../standIns/asyncStorage";
import { picker } from "../standIns/documentPicker";
import { drive } from "../standIns/fileSystem";
import { shareDialog } from "../standIns/sharing";
import { fill, launch, restart, tap, wait } from "./app";
import {
  entry,
  pickBackup,
  replaceWith,
  savedFiles,
  storedKeys,
  TIMES,
} from "./backups";

// Three parts of five entries.
const KEYS = [..."abcdefghijklmno"];
const dictionary = KEYS.map((key) => entry(key, "old words ".repeat(1000)));
const NEVER = /^No backup yet/;

beforeEach(() => launch());

test("a shared backup counts only once the user says that it was kept", async () => {
  await tap("Settings", "tab");
  await tap("Share a backup");
  await tap("No");
  expect(screen.getByText(NEVER)).toBeVisible();
  await tap("Share a backup");
  await tap("Yes, I kept it");
  expect(screen.getByText("Last backup: 2027-03-01 09:00")).toBeVisible();
});

test("a refusal names the record and the cause", async () => {
  await pickBackup({
    dictionary: [entry("apple"), entry("pear", "x".repeat(10_001))],
  });
  expect(screen.getByText("Not a valid backup file")).toBeVisible();
  expect(
    screen.getByText(
      "Dictionary, record 2, “pear”: Value is too long: 10,001 characters, and the limit is 10,000. Nothing was changed.",
    ),
  ).toBeVisible();
});

test("a backup longer than a Hermes string is refused by its size", async () => {
  await tap("Settings", "tab");
  picker.chosen.push({ name: "backup.json", bytes: { length: 256_000_001 } });
  await tap("Restore");
  expect(screen.getByText(/^Too large: the limit is 200 MB/)).toBeVisible();
});

test.each([30_000, 400_000])(
  "a to-do with %i characters of notes is restored, edited and imported again",
  async (length) => {
    const notes = "猫".repeat(length);
    await replaceWith({
      todos: [
        {
          id: "1",
          title: "Read",
          notes,
          due: "2027-04-01",
          status: "open",
          ...TIMES,
        },
      ],
    });
    await restart();
    await tap("To-do", "tab");
    await tap(/Read/);
    await fill({ Notes: `${notes}!` });
    await tap("Save");
    await tap("Export");
    await tap("Export file");
    picker.choose(
      "todos.txt",
      shareDialog.offered[0].text.replace("\topen", "\tdone"),
    );
    await tap("Import");
    await tap("Choose file");
    await tap("Confirm");
    await restart();
    const [todo] = SECTIONS.todos.useStore.getState().records;
    expect([todo.status, todo.notes === `${notes}!`]).toEqual(["done", true]);
  },
);

test("text that was cut off costs one record, can be saved, and goes with Replace", async () => {
  await replaceWith({ dictionary });
  const cutOff = disk.get("dictionary.2").slice(0, -100);
  disk.set("dictionary.2", cutOff);
  disk.set("notes-undo", "old words");
  disk.set("todos.7", '[{"title":"old words"}]');
  drive.reset();
  await restart();
  await tap("OK");
  expect(storedKeys()).toEqual(KEYS.slice(0, -1));

  await tap("Settings", "tab");
  await tap("Full backup");
  expect(screen.getByText(/set aside is not in it/)).toBeVisible();
  await tap("Save the damaged text");
  expect(savedFiles()["damaged-text-2027-03-01.txt"]).toBe(
    `#! dictionary-corrupt\n${cutOff}\n`,
  );

  await replaceWith({ dictionary: [entry("plum")] });
  expect(
    [...disk.values.keys()].filter((key) =>
      disk.get(key).includes("old words"),
    ),
  ).toEqual([]);
  expect(screen.queryByText("Save the damaged text")).toBeNull();
});

test("Full backup saves what could be read, and says what is missing", async () => {
  await replaceWith({ dictionary });
  await screen.unmount();
  disk.failWhen(({ key }) => key === "dictionary.0");
  await launch();
  await tap("Settings", "tab");
  await tap("Full backup");
  expect(
    screen.getByText(
      "Dictionary could not be read in full. Records in this backup: 10.",
    ),
  ).toBeVisible();
  await tap("Continue");
  const saved = JSON.parse(savedFiles()["partial-backup-2027-03-01.json"]);
  expect(saved.dictionary.map(({ key }) => key)).toEqual(KEYS.slice(5));
  expect(screen.getByText(NEVER)).toBeVisible();
});

test("launching again in one process does not take an unread section for a lost one", async () => {
  await replaceWith({ dictionary });
  await screen.unmount();
  disk.failWhen(({ key }) => key === "dictionary.0");
  await launch();
  await screen.unmount();
  disk.failWhen(() => false);
  await render(<App />);
  await wait(500);
  await restart();
  expect(storedKeys()).toEqual(KEYS);
});
