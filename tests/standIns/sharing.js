import { drive, File } from "./fileSystem";

/** What was offered in the share dialog, as it was at that moment. */
export const shareDialog = {
  reset() {
    this.offered = [];
  },
};
shareDialog.reset();

/** Resolves alike whether the user saves or cancels. */
export const shareAsync = async (uri, { mimeType }) => {
  const file = new File(uri);
  shareDialog.offered.push({
    uri,
    mimeType,
    name: file.name,
    text: drive.textOf(uri),
    bytes: await file.bytes(),
  });
};
