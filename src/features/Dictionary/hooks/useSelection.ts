import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { useOverlays } from "@/common/components/Overlay";
import { absorbSecondTap } from "@/context/TapGuard";
import type { DictEntry } from "@/core/sections/entry";
import { captureBack } from "@/utils/services/browser/page";

/** The selected entries, or none of `ids` and `entries` outside a selection. Back ends it. */
export const useSelection = (records: readonly DictEntry[]) => {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const entries = useMemo(
    () => ids && records.filter(({ id }) => ids.has(id)),
    [records, ids],
  );
  const toggle = useCallback(
    (id: string) =>
      setIds((before) => {
        const next = new Set(before);
        if (!next.delete(id)) next.add(id);
        return next;
      }),
    [],
  );
  const selectOnly = (chosen: readonly DictEntry[]) =>
    setIds(new Set(chosen.map(({ id }) => id)));
  const end = useCallback(() => {
    absorbSecondTap();
    setIds(undefined);
  }, []);
  // Back closes a sheet or dialog first.
  const isOn = useOverlays((overlays) => !!ids && overlays.ids.length === 0);
  useFocusEffect(
    useCallback(() => (isOn ? captureBack(end) : undefined), [isOn, end]),
  );
  return { ids, entries, toggle, selectOnly, end };
};
