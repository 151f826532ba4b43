import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import type { RowTarget } from "@/common/components/LongList";
import type { RecordList } from "@/common/hooks/useRecordList";
import { findRecord } from "@/common/services/section/actions";
import type { DictEntry } from "@/core/sections/entry";
import { lastSave } from "@/features/Dictionary/services/store";

/** Back from the editor, scrolls to the saved entry and lifts any filter that hides it. */
export const useSavedInSight = (
  list: RecordList<DictEntry>,
  scrollTo: (target: RowTarget) => void,
): void => {
  const { records, results, isCurrent, category, setCategory, typed } = list;
  useFocusEffect(
    useCallback(() => {
      const saved = findRecord(records, lastSave.unshownId);
      if (!saved || !isCurrent) return;
      const index = results.indexOf(saved);
      if (index >= 0) {
        lastSave.unshownId = undefined;
        scrollTo({ index, place: "inSight" });
      } else if (category !== undefined && category !== saved.category) {
        setCategory(undefined);
      } else typed.setState("");
    }, [records, results, isCurrent, category, setCategory, typed, scrollTo]),
  );
};
