import { documentsKind } from "@/core/formats/documents/documentsKind";
import { textKind } from "@/core/formats/text/textKind";
import type { FileKind } from "@/core/formats/types";
import { workbookKind } from "@/core/formats/workbook/workbookKind";
import type { FileKindName } from "@/core/sections/types";

/** In the order in which their readers are asked. */
export const FILE_KINDS: Record<FileKindName, FileKind> = {
  documents: documentsKind,
  workbook: workbookKind,
  text: textKind,
};
