import type { FileKind } from "@/core/formats/types";

// On first use, since most launches need neither js-yaml nor fflate.
/* eslint-disable @typescript-eslint/no-require-imports */
const reader = (): typeof import("@/core/formats/documents/readDocuments") =>
  require("@/core/formats/documents/readDocuments");
const writer = (): typeof import("@/core/formats/documents/writeNotes") =>
  require("@/core/formats/documents/writeNotes");
/* eslint-enable @typescript-eslint/no-require-imports */

/** One note a file: loose, in an archive, or as another app exports them. */
export const documentsKind: FileKind = {
  *read(sources, definition, options) {
    if (!definition.fileKinds.includes("documents")) return undefined;
    return yield* reader().readDocuments(sources, definition, options);
  },
  write: (definition, notes, mark) =>
    writer().writeNotes(definition, notes, mark),
};
