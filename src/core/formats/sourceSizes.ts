import sumBy from "lodash/sumBy";
import { checkFileSize } from "@/core/formats/decode";
import type { SectionColumns } from "@/core/sections/types";

/** Refuses files that are too large for a section, before they are read. */
export const checkSourceSizes = (
  files: readonly { name: string; size: number }[],
  _definition: SectionColumns,
): void => checkFileSize(sumBy(files, "size"));
