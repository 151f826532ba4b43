import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useStore } from "zustand";
import { CategoryField } from "@/common/components/CategoryField";
import { Pills } from "@/common/components/Pills";
import { SwitchRow } from "@/common/components/SwitchRow";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import type { Verdict } from "@/core/merge/decide";
import type { ImportPlan } from "@/core/merge/plan";
import type { CategoryCount } from "@/core/records/categories";
import type { StoredRecord } from "@/core/records/types";
import { DocumentsSummary } from "@/features/Transfer/components/DocumentsSummary";
import { TableSummary } from "@/features/Transfer/components/TableSummary";
import type { ImportSession } from "@/features/Transfer/services/importStore";
import { verdictsFor } from "@/features/Transfer/services/previewRows";
import { abridge, cleanAndTrim } from "@/utils/functions/text";
import { describeProblem } from "@/utils/translates/i18n";

export type PreviewProps<Item extends StoredRecord> = {
  session: ImportSession<Item>;
  plan: ImportPlan<Item>;
  categories: readonly CategoryCount[];
  onChooseColumns: () => void;
};

/** The preview's counts, and the choices that apply to the whole file. */
export const PreviewOptions = <Item extends StoredRecord>({
  session,
  plan,
  categories,
  onChooseColumns,
}: PreviewProps<Item>) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const { definition } = session;
  const { reading, sources, options, decisions } = useStore(session.store);
  const [typed, setTyped] = useState(session.store.getState().targetCategory);
  const conflicts = useMemo(
    () => plan.overwrites.filter(({ conflict }) => conflict),
    [plan],
  );
  const conflict = conflicts[0]?.conflict;
  const problem = definition.checkCategory?.(cleanAndTrim(typed));
  const handleCategory = (text: string) => {
    setTyped(text);
    void session.setTargetCategory(cleanAndTrim(text));
  };
  // A row that is not in conflict keeps its own choice.
  const handleForAll = (forAll: Verdict) => {
    const inConflict = new Set(conflicts.map(({ record }) => record.id));
    const kept = Object.entries(decisions.byId ?? {}).filter(
      ([id]) => !inConflict.has(id),
    );
    session.decide({ forAll, byId: Object.fromEntries(kept) });
  };
  return (
    <View style={base.gutter}>
      <Text role="status" style={base.heading}>
        {t("import.summary", {
          added: plan.added.length,
          overwritten: plan.overwrites.length,
          invalid: plan.invalid.length,
        })}
      </Text>
      <Text style={base.muted}>
        {t("import.details", {
          unchanged: plan.unchanged,
          repeated: plan.repeated.length,
        })}
      </Text>
      {plan.newCategories.length > 0 && (
        <Text style={base.muted}>
          {t("import.newCategories", {
            names: abridge(plan.newCategories.join(", "), 300),
          })}
        </Text>
      )}
      {conflict && (
        <View style={base.card}>
          <Text style={base.text}>
            {t(`import.${conflict}`, { count: conflicts.length })}
          </Text>
          <Pills
            label={t("import.forAll")}
            options={verdictsFor(definition).map((value) => ({
              value,
              label: t(`import.all.${value}`),
            }))}
            chosen={decisions.forAll}
            onChoose={handleForAll}
          />
        </View>
      )}
      {plan.missing.length > 0 && (
        <SwitchRow
          label={t("import.removeMissing", { count: plan.missing.length })}
          isOn={!!decisions.isRemovingMissing}
          onChange={(isRemovingMissing) =>
            session.decide({ isRemovingMissing })
          }
        />
      )}
      {definition.categoryColumn !== undefined && (
        <CategoryField
          label={t("field.category")}
          categories={categories}
          value={typed}
          onChangeText={handleCategory}
          error={problem && describeProblem(problem)}
          hint={t(
            reading?.tabular
              ? "import.categoryHint"
              : "import.documentCategoryHint",
          )}
        />
      )}
      {reading && (
        <TableSummary
          definition={definition}
          reading={reading}
          options={options}
          onChange={session.setOptions}
          onChooseColumns={onChooseColumns}
        />
      )}
      {reading && (
        <DocumentsSummary
          definition={definition}
          reading={reading}
          options={options}
          onChange={session.setOptions}
          sources={sources}
        />
      )}
    </View>
  );
};
