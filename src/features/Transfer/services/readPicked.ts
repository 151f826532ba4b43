import sumBy from "lodash/sumBy";
import { problemOf } from "@/utils/functions/problem";
import { checkFileSize, decodeFile } from "@/utils/functions/textFile/decode";
import type { Source } from "@/utils/functions/textFile/read";
import type { PickedFile } from "@/utils/services/fileTypes";

const toSource = async ({ name, read }: PickedFile): Promise<Source> => {
  try {
    return { name, text: decodeFile(await read()) };
  } catch (error) {
    return { name, problem: problemOf(error, "fileNotRead") };
  }
};

/** Reads picked files as text. Refuses them unread if they are too large. */
export const readPicked = async (
  picked: readonly PickedFile[],
): Promise<Source[]> => {
  try {
    checkFileSize(sumBy(picked, "size"));
    const sources: Source[] = [];
    for (const file of picked) sources.push(await toSource(file));
    return sources;
  } finally {
    picked.forEach((file) => file.release());
  }
};
