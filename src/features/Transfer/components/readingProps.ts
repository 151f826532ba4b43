import type { Reading, ReadOptions } from "@/core/formats/types";
import type { SectionColumns } from "@/core/sections/types";

/** For the parts of the Import sheet that show or change how a file is read. */
export type ReadingProps = {
  definition: SectionColumns;
  reading: Reading;
  options: ReadOptions;
  /** Takes the options that change, and reads the file again. */
  onChange: (options: ReadOptions) => void;
};
