import { checkSourceSizes } from "@/core/formats/sourceSizes";
import type { Source } from "@/core/formats/types";
import type { SectionColumns } from "@/core/sections/types";
import type { PickedFile } from "@/utils/services/files/types";

/** Reads picked files. Refuses them unread if they are too large. */
export const readPicked = async (
  picked: readonly PickedFile[],
  definition: SectionColumns,
): Promise<Source[]> => {
  try {
    checkSourceSizes(picked, definition);
    const sources: Source[] = [];
    for (const { name, modifiedAt, read } of picked) {
      sources.push({ name, modifiedAt, bytes: await read() });
    }
    return sources;
  } finally {
    picked.forEach((file) => file.release());
  }
};
