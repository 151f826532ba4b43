import attempt from "lodash/attempt";
import isError from "lodash/isError";
import type { PickedSource } from "@/core/formats/documents/openSources";
import { checkSourceSizes } from "@/core/formats/sourceSizes";
import type { SectionColumns } from "@/core/sections/types";
import { problemOf } from "@/utils/functions/problem";
import type { PickedFile } from "@/utils/services/files/types";
import { logError } from "@/utils/services/logger";

/**
 * Reads picked files, and refuses them unread if they are too large. Of
 * several, one that is too large or cannot be read stops no other.
 */
export const readPicked = async (
  picked: readonly PickedFile[],
  definition: SectionColumns,
): Promise<PickedSource[]> => {
  const fitsAlone = (file: PickedFile) =>
    !isError(attempt(checkSourceSizes, [file], definition));
  const toSource = async (file: PickedFile): Promise<PickedSource> => {
    const { name, modifiedAt } = file;
    try {
      checkSourceSizes([file], definition);
      return { name, modifiedAt, bytes: await file.read() };
    } catch (error) {
      if (picked.length === 1) throw error;
      logError("read a picked file", error);
      const problem = problemOf(error, "fileNotRead");
      return { name, bytes: new Uint8Array(0), problem };
    }
  };
  try {
    checkSourceSizes(picked.filter(fitsAlone), definition);
    const sources: PickedSource[] = [];
    for (const file of picked) sources.push(await toSource(file));
    return sources;
  } finally {
    picked.forEach((file) => file.release());
  }
};
