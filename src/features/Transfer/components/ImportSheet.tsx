import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { ActionButton } from "@/common/components/ActionButton";
import { Sheet } from "@/common/components/Sheet";
import type { RecordList } from "@/common/hooks/useRecordList";
import { verdictOn } from "@/core/merge/decide";
import type { StoredRecord } from "@/core/records/types";
import { ColumnChooser } from "@/features/Transfer/components/ColumnChooser";
import { ImportPreview } from "@/features/Transfer/components/ImportPreview";
import { SourceChooser } from "@/features/Transfer/components/SourceChooser";
import { createImportSession } from "@/features/Transfer/services/importStore";

type ImportSheetProps<Item extends StoredRecord> = {
  list: RecordList<Item>;
  onClose: () => void;
};

export const ImportSheet = <Item extends StoredRecord>({
  list,
  onClose,
}: ImportSheetProps<Item>) => {
  const { t } = useTranslation();
  const { section, records } = list;
  // As they were on opening, or saving would draw the preview once more.
  const [categories] = useState(list.categories);
  const [session] = useState(() => createImportSession(section, list.category));
  const {
    reading,
    options,
    plan,
    decisions,
    activity,
    targetCategory,
    pasted,
  } = useStore(session.store);
  const [isChoosingColumns, setIsChoosingColumns] = useState(false);
  useEffect(() => session.cancel, [session]);
  useEffect(() => session.refresh(), [session, records, activity]);
  const isDecided = useMemo(
    () => !!plan?.conflicts.every((one) => verdictOn(one, decisions)),
    [plan, decisions],
  );
  const tabular = (isChoosingColumns || !plan) && reading?.tabular;
  const categoryProblem = session.definition.checkCategory?.(targetCategory);
  const preview = useMemo(
    () =>
      plan && (
        <ImportPreview
          session={session}
          plan={plan}
          categories={categories}
          onChooseColumns={() => setIsChoosingColumns(true)}
        />
      ),
    [session, plan, categories],
  );
  return (
    <Sheet
      title={t("import.title", {
        section: t(`${section.definition.name}.title`),
      })}
      onClose={onClose}
      progress={
        activity && {
          label: t(`import.${activity}`),
          fraction: session.progress,
        }
      }
      actions={
        <>
          {reading && pasted !== undefined && (
            <ActionButton
              label={t("import.editPasted")}
              isDisabled={activity === "saving"}
              onPress={() => {
                setIsChoosingColumns(false);
                session.editPasted();
              }}
            />
          )}
          {plan && !tabular && (
            <ActionButton
              mode="contained"
              label={t("action.confirm")}
              isDisabled={!!activity || !isDecided || !!categoryProblem}
              onPress={async () => (await session.confirm()) && onClose()}
            />
          )}
        </>
      }
    >
      {tabular ? (
        <ColumnChooser
          definition={section.definition}
          reading={reading}
          options={options}
          onChange={(changed) => {
            setIsChoosingColumns(true);
            void session.setOptions(changed);
          }}
          onDone={() => setIsChoosingColumns(false)}
          {...tabular}
        />
      ) : (
        (preview ??
        (!activity && (
          <SourceChooser
            section={section}
            session={session}
            onUndone={onClose}
          />
        )))
      )}
    </Sheet>
  );
};
