import sumBy from "lodash/sumBy";
import { checkFileSize } from "@/core/formats/decode";
import type { SectionColumns } from "@/core/sections/types";
import { MAX_FILE_RECORDS } from "@/utils/constants/limits";
import { Refusal } from "@/utils/functions/problem";

/** Most of a large archive is pictures, which are never inflated. */
const MAX_ARCHIVE_MEGABYTES = 300;
const ARCHIVE_NAME = /\.(zip|bear2bk|textpack)$/i;

/** Refuses files that are too large for a section, before they are read. */
export const checkSourceSizes = (
  files: readonly { name: string; size: number }[],
  { fileKinds }: SectionColumns,
): void => {
  const others = fileKinds.includes("documents")
    ? files.filter(({ name }) => !ARCHIVE_NAME.test(name))
    : files;
  checkFileSize(sumBy(others, "size"));
  checkFileSize(sumBy(files, "size"), MAX_ARCHIVE_MEGABYTES);
};

/** Refuses a file that holds more records than one import takes. */
export const checkRecordCount = (count: number): void => {
  if (count > MAX_FILE_RECORDS) {
    throw new Refusal({ code: "tooManyRecords", limit: MAX_FILE_RECORDS });
  }
};
