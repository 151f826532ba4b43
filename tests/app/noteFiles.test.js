import { screen } from "@testing-library/react-native";
import { notesDefinition } from "@/core/sections/notesDefinition";
import { readPicked } from "@/features/Transfer/services/readPicked";
import { MEGABYTE } from "@/utils/constants/limits";
import { filesIn, zipOf } from "../fixtures/noteArchives";
import { picker } from "../standIns/documentPicker";
import { shareDialog } from "../standIns/sharing";
import { add, launch, rows, tap } from "./app";

const titlesAndBodies = () => rows().map((lines) => lines.slice(0, 2));

const startWith = async (fields) => {
  await launch();
  await tap("Notes", "tab");
  await add(fields);
};

const preview = async (name, content) => {
  picker.choose(name, content);
  await tap("Import");
  await tap("Choose file");
};

test("an archive is shared, edited, and picked again", async () => {
  await startWith({ Category: "Home", Title: "List", Body: "eggs" });
  await tap("Export");
  await tap("Markdown files", "radio");
  await tap("Export file");
  const [{ name, mimeType, bytes }] = shareDialog.offered;
  expect([name, mimeType]).toEqual(["notes-2027-03-01.zip", "application/zip"]);

  const edited = filesIn(bytes)["Home/List.md"].replace("eggs", "figs");
  await preview(name, zipOf({ "Home/Shop.md": edited, "Home/a.png": "" }));
  expect(screen.getByText("Left out: 1 attachment.")).toBeOnTheScreen();
  await tap("Confirm");
  expect(titlesAndBodies()).toEqual([["Shop", "figs"]]);
});

test("a note that is shared twice comes back under its own title", async () => {
  await startWith({ Title: "List [old]", Body: "eggs" });
  await tap(/^List/);
  await tap("Share this note");
  await tap("Share this note");
  await tap("Back");
  const { name, text } = shareDialog.offered[1];
  await preview(name, text.replace("eggs", "figs"));
  await tap("Confirm");
  expect(titlesAndBodies()).toEqual([["List [old]", "figs"]]);
});

test("of several picked files, one that is too large or fails stops no other", async () => {
  const fileOf = (name, size, read) => ({ name, size, read, release() {} });
  const readFilm = jest.fn();
  const sources = await readPicked(
    [
      fileOf("film.mp4", 500 * MEGABYTE, readFilm),
      fileOf("gone.md", 1, () => Promise.reject(new Error("No such file"))),
      fileOf("fine.md", 1, async () => Uint8Array.of(97)),
    ],
    notesDefinition,
  );
  expect(readFilm).not.toHaveBeenCalled();
  expect(sources.map(({ problem }) => problem?.code)).toEqual([
    "fileTooLarge",
    "fileNotRead",
    undefined,
  ]);
});
