import { useState } from "react";
import { changeSettings, useSettings } from "@/common/services/settings";
import type { FileKindName, SectionColumns } from "@/core/sections/types";
import { logAs } from "@/utils/services/logger";

/** The kind of file that a section is exported as, which is remembered. */
export const useExportKind = ({ name, fileKinds }: SectionColumns) => {
  const exportKinds = useSettings((settings) => settings.exportKinds);
  // Held here too: when storage is full, an export matters most.
  const [picked, setKind] = useState<FileKindName>();
  const kind =
    picked ??
    fileKinds.find((offered) => offered === exportKinds[name]) ??
    "text";
  const choose = (chosen: FileKindName) => {
    setKind(chosen);
    changeSettings({ exportKinds: { ...exportKinds, [name]: chosen } }).catch(
      logAs("remember the kind of export"),
    );
  };
  return [kind, choose] as const;
};
