import sortBy from "lodash/sortBy";
import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { Text } from "react-native-paper";
import { createStore } from "zustand";
import { ActionButton } from "@/common/components/ActionButton";
import { CategoryChips } from "@/common/components/CategoryChips";
import { Pills } from "@/common/components/Pills";
import { Sheet } from "@/common/components/Sheet";
import type { RecordList } from "@/common/hooks/useRecordList";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import type { StoredRecord } from "@/core/records/types";
import { useExportKind } from "@/features/Transfer/hooks/useExportKind";
import {
  createExport,
  type Selection,
} from "@/features/Transfer/services/createExport";
import { sendExport } from "@/features/Transfer/services/sendExport";
import { createProgressMeter } from "@/utils/functions/work";
import { files } from "@/utils/services/files/files";
import type { Destination } from "@/utils/services/files/handOver";

const SCOPES = ["selected", "all", "search", "category"] as const;

type ExportSheetProps<Item extends StoredRecord> = {
  list: RecordList<Item>;
  /** The records that the user has ticked, if any. */
  selected?: readonly Item[];
  onClose: () => void;
};

/** Writes everything, a selection, the search results or one category to a file. */
export const ExportSheet = <Item extends StoredRecord>({
  list,
  selected,
  onClose,
}: ExportSheetProps<Item>) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const { section, records, results, categories } = list;
  // Someone looking at one category would not expect to hand on all of them.
  const shown =
    list.category !== undefined && !list.needle ? "category" : "all";
  const [scope, setScope] = useState<(typeof SCOPES)[number]>(
    selected ? "selected" : shown,
  );
  const [category = "", setCategory] = useState(
    list.category ?? categories[0]?.name,
  );
  // The list's own category comes first, or it could be chosen out of sight.
  const offered = useMemo(
    () => sortBy(categories, ({ name }) => name !== list.category),
    [categories, list.category],
  );
  const { fileKinds } = section.definition;
  const [kind, chooseKind] = useExportKind(section.definition);
  const [isWriting, setIsWriting] = useState(false);
  const [fraction] = useState(() => createStore(() => 0));
  const [stop] = useState(() => new AbortController());
  useEffect(() => () => stop.abort(), [stop]);
  const totals = {
    selected: selected?.length ?? 0,
    all: records.length,
    search: results.length,
    category: categories.find(({ name }) => name === category)?.count ?? 0,
  };
  const isOffered = {
    selected: !!selected,
    all: true,
    search: !!list.needle,
    category: categories.length > 0,
  };
  const options = SCOPES.filter((value) => isOffered[value]).map((value) => ({
    value,
    label: t(`export.${value}`, { total: totals[value] }),
  }));

  const handleExport = async (destination: Destination) => {
    fraction.setState(0);
    setIsWriting(true);
    const selections: Record<typeof scope, Selection<Item>> = {
      selected: { scope: "search", records: selected ?? [] },
      all: { scope: "all" },
      search: { scope: "search", records: results },
      category: { scope: "category", category },
    };
    const isSent = await sendExport(
      createExport(
        section,
        { ...selections[scope], kind },
        {
          signal: stop.signal,
          onProgress: createProgressMeter(fraction.setState),
        },
      ),
      destination,
    );
    if (isSent) onClose();
    else setIsWriting(false);
  };
  const isDisabled = isWriting || totals[scope] === 0;
  return (
    <Sheet
      title={t("export.title", {
        section: t(`${section.definition.name}.title`),
      })}
      onClose={onClose}
      progress={
        isWriting ? { label: t("export.writing"), fraction } : undefined
      }
      actions={
        <>
          {files.saveToFolder && (
            <ActionButton
              mode="outlined"
              label={t("export.toFolder")}
              isDisabled={isDisabled}
              onPress={() => handleExport("folder")}
            />
          )}
          <ActionButton
            mode="contained"
            label={t("export.share")}
            isDisabled={isDisabled}
            onPress={() => handleExport("share")}
          />
        </>
      }
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={base.gutter}
      >
        <Text variant="titleMedium">{t("export.scope")}</Text>
        <Pills
          label={t("export.scope")}
          options={options}
          chosen={scope}
          onChoose={setScope}
        />
        {scope === "category" && (
          <CategoryChips
            categories={offered}
            chosen={category}
            onChoose={setCategory}
          />
        )}
        {totals[scope] === 0 && (
          <Text style={base.text}>{t("export.nothing")}</Text>
        )}
        {fileKinds.length > 1 && (
          <>
            <Text variant="titleMedium" style={base.titledForm}>
              {t("export.kind")}
            </Text>
            <Pills
              label={t("export.kind")}
              options={fileKinds.map((value) => ({
                value,
                label: t(`export.kinds.${value}`),
              }))}
              chosen={kind}
              onChoose={chooseKind}
            />
          </>
        )}
        <Text style={base.muted}>{t(`export.howToEdit.${kind}`)}</Text>
        <Text style={base.muted}>{t("export.howToReturn")}</Text>
      </ScrollView>
    </Sheet>
  );
};
