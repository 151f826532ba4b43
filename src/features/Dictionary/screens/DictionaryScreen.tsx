import type { ListRenderItem } from "@shopify/flash-list";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/common/components/ActionButton";
import { ListScreen } from "@/common/components/ListScreen";
import type { RowTarget } from "@/common/components/LongList";
import { useNavigate } from "@/common/hooks/useNavigate";
import { useRecordList } from "@/common/hooks/useRecordList";
import type { DictEntry } from "@/core/sections/entry";
import { CloseMatches } from "@/features/Dictionary/components/CloseMatches";
import { EntryRow } from "@/features/Dictionary/components/EntryRow";
import { ListTools } from "@/features/Dictionary/components/ListTools";
import { SelectionBar } from "@/features/Dictionary/components/SelectionBar";
import { useSavedInSight } from "@/features/Dictionary/hooks/useSavedInSight";
import { useSelection } from "@/features/Dictionary/hooks/useSelection";
import { dictionary } from "@/features/Dictionary/services/store";
import { useTransferSheets } from "@/features/Transfer/hooks/useTransferSheets";
import { abridge } from "@/utils/functions/text";

/** The entries, or those that match the search. */
export const DictionaryScreen = () => {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const list = useRecordList(dictionary);
  const selection = useSelection(list.records);
  const transfer = useTransferSheets(list, selection.entries);
  const [target, setTarget] = useState<RowTarget>();
  useSavedInSight(list, setTarget);
  const { needle, results, category, isNewestFirst } = list;
  const { ids, toggle } = selection;
  const handlePress = useCallback(
    (id: string) => (ids ? toggle(id) : navigate("EntryEditor", { id })),
    [ids, toggle, navigate],
  );
  const renderRow = useCallback<ListRenderItem<DictEntry>>(
    ({ item }) => (
      <EntryRow
        entry={item}
        needle={needle}
        hasDay={isNewestFirst}
        isChecked={ids?.has(item.id)}
        onPress={handlePress}
        onLongPress={toggle}
      />
    ),
    [needle, isNewestFirst, ids, handlePress, toggle],
  );
  const handleAdd = useCallback(
    () => navigate("EntryEditor", { category }),
    [navigate, category],
  );
  const typedKey = list.query.trim();
  return (
    <ListScreen
      list={list}
      transfer={transfer}
      rows={results}
      renderRow={renderRow}
      target={target}
      tagged={list.records}
      count={t("dictionary.count", { total: list.records.length })}
      onAdd={handleAdd}
      tool={
        <ListTools
          list={list}
          onJump={(index) => setTarget({ index, place: "top" })}
          onSelect={() => selection.selectOnly(selection.entries ?? [])}
        />
      }
      noMatchAction={
        needle !== "" && (
          <>
            {!needle.startsWith("#") && (
              <ActionButton
                mode="outlined"
                label={t("dictionary.addQuery", {
                  query: abridge(typedKey, 16),
                })}
                onPress={() => navigate("EntryEditor", { typedKey, category })}
              />
            )}
            {list.elsewhere === 0 && (
              <CloseMatches
                index={list.index}
                needle={needle}
                selectedIds={ids}
                onPress={handlePress}
                onLongPress={toggle}
              />
            )}
          </>
        )
      }
      bar={
        selection.entries && (
          <SelectionBar
            entries={selection.entries}
            onSelectAll={() => selection.selectOnly(results)}
            onExport={transfer.onExport}
            onEnd={selection.end}
          />
        )
      }
    />
  );
};
