import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { Pills } from "@/common/components/Pills";
import { type Verdict, verdictOn } from "@/core/merge/decide";
import type { PlanRow } from "@/core/merge/types";
import type { StoredRecord } from "@/core/records/types";
import type { ImportSession } from "@/features/Transfer/services/importStore";

type ChoiceForAllProps<Item extends StoredRecord> = {
  session: ImportSession<Item>;
  rows: readonly PlanRow<Item>[];
};

/** One choice for every row of a group. */
export const ChoiceForAll = <Item extends StoredRecord>({
  session,
  rows,
}: ChoiceForAllProps<Item>) => {
  const { t } = useTranslation();
  const decisions = useStore(session.store, (state) => state.decisions);
  const chosen = useMemo(() => {
    const first = rows[0] && verdictOn(rows[0], decisions);
    return rows.every((row) => verdictOn(row, decisions) === first)
      ? first
      : undefined;
  }, [rows, decisions]);
  const verdicts: Verdict[] = rows.some(({ ifBoth }) => ifBoth)
    ? ["file", "mine", "both"]
    : ["file", "mine"];
  return (
    <Pills
      label={t("import.forAll")}
      options={verdicts.map((value) => ({
        value,
        label: t(`import.all.${value}`),
      }))}
      chosen={chosen}
      onChoose={(verdict) => session.choose(rows, verdict)}
    />
  );
};
