import { Platform } from "react-native";
import { toFileName } from "@/utils/functions/fileNames";
import { files } from "@/utils/services/files/files";
import { DOWNLOADS, picker } from "../../standIns/documentPicker";
import { DOCUMENTS, drive } from "../../standIns/fileSystem";
import { shareDialog } from "../../standIns/sharing";

const words = {
  name: "words.txt",
  content: "猫\tcat\n",
  mimeType: "text/plain",
};

test("a cancelled pick gives no files", async () => {
  expect(await files.pick(true)).toEqual([]);
});

test("a picked file is read as its exact bytes, and only a copy is deleted", async () => {
  picker.choose("words.csv", [0xef, 0xbb, 0xbf, 0x61, 0xff]);
  const [file] = await files.pick(false);
  expect(file).toMatchObject({ name: "words.csv", size: 5 });
  expect([...(await file.read())]).toEqual([0xef, 0xbb, 0xbf, 0x61, 0xff]);
  file.release();
  expect([...drive.files.keys()]).toEqual(
    Platform.OS === "android" ? [`${DOWNLOADS}/0-words.csv`] : [],
  );
});

test("a file is shared under its name, whatever character the user typed", async () => {
  const names = Array.from(
    { length: 0x100 },
    (_, code) => `${toFileName(`${code}${String.fromCharCode(code)}猫`)}.txt`,
  );
  for (const name of names) await files.share({ ...words, name });
  expect(shareDialog.offered.map(({ name }) => name)).toEqual(names);
});

test("bytes are shared as they are", async () => {
  const content = new Uint8Array([0x50, 0x4b, 0, 0xff]);
  await files.share({ ...words, content });
  expect(shareDialog.offered[0].bytes).toEqual(content);
});

test("shared files stay as they were offered until they are cleared", async () => {
  await files.share(words);
  await files.share({ ...words, content: "second" });
  expect(shareDialog.offered.map(({ text }) => text)).toEqual([
    words.content,
    "second",
  ]);
  expect(drive.textOf(shareDialog.offered[0].uri)).toBe(words.content);
  files.clearShared();
  expect(drive.files.size).toBe(0);
});

test("nothing is offered if the file could not be written", async () => {
  drive.isFull = true;
  await expect(files.share(words)).rejects.toThrow();
  expect(shareDialog.offered).toEqual([]);
});

describe("saving to a folder", () => {
  test("never writes over a file", async () => {
    await files.saveToFolder(words);
    const name = await files.saveToFolder({ ...words, content: "a" });
    expect(name).toBe("words (2).txt");
    expect(drive.textOf(`${DOCUMENTS}/words.txt`)).toBe(words.content);
    expect(drive.textOf(`${DOCUMENTS}/${name}`)).toBe("a");
  });

  test("can be cancelled", async () => {
    drive.chosenFolder = undefined;
    expect(await files.saveToFolder(words)).toBeUndefined();
  });

  test.each([{ isFull: true }, { longestWrite: 3 }])(
    "fails and leaves no partial file with %j",
    async (fault) => {
      Object.assign(drive, fault);
      await expect(files.saveToFolder(words)).rejects.toThrow();
      expect(drive.files.size).toBe(0);
    },
  );
});
