import { useCallback, useState } from "react";
import type { RecordList } from "@/common/hooks/useRecordList";
import type { StoredRecord } from "@/core/records/types";
import { ExportSheet } from "@/features/Transfer/components/ExportSheet";
import { ImportSheet } from "@/features/Transfer/components/ImportSheet";

/** The Import and Export sheets of a list tab. */
export const useTransferSheets = <Item extends StoredRecord>(
  list: RecordList<Item>,
  selected?: readonly Item[],
) => {
  const [shown, setShown] = useState<"import" | "export">();
  const handleClose = () => setShown(undefined);
  return {
    onImport: useCallback(() => setShown("import"), []),
    onExport: useCallback(() => setShown("export"), []),
    sheet:
      shown === "import" ? (
        <ImportSheet list={list} onClose={handleClose} />
      ) : (
        shown && (
          <ExportSheet list={list} selected={selected} onClose={handleClose} />
        )
      ),
  };
};
