import type { FlashListRef, ListRenderItem } from "@shopify/flash-list";
import { useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/common/components/ActionButton";
import { ListScreen } from "@/common/components/ListScreen";
import { useNavigate } from "@/common/hooks/useNavigate";
import { useRecordList } from "@/common/hooks/useRecordList";
import type { DictEntry } from "@/core/sections/entry";
import { EntryRow } from "@/features/Dictionary/components/EntryRow";
import { LetterIndex } from "@/features/Dictionary/components/LetterIndex";
import { MoveResults } from "@/features/Dictionary/components/MoveResults";
import { dictionary } from "@/features/Dictionary/services/store";
import { useTransferSheets } from "@/features/Transfer/hooks/useTransferSheets";
import { abridge } from "@/utils/functions/text";

/** The entries from A to Z, or those that match the search. */
export const DictionaryScreen = () => {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const list = useRecordList(dictionary);
  const transfer = useTransferSheets(list);
  const listRef = useRef<FlashListRef<DictEntry>>(null);
  const { needle, results, category } = list;
  const renderRow = useCallback<ListRenderItem<DictEntry>>(
    ({ item }) => (
      <EntryRow
        entry={item}
        needle={needle}
        onOpen={(id) => navigate("EntryEditor", { id })}
      />
    ),
    [needle, navigate],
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
      listRef={listRef}
      tagged={list.records}
      count={t("dictionary.count", { total: list.records.length })}
      onAdd={handleAdd}
      tool={
        needle ? (
          <MoveResults entries={results} categories={list.categories} />
        ) : (
          <LetterIndex
            entries={results}
            onJump={(index) =>
              listRef.current?.scrollToIndex({ index, animated: false })
            }
          />
        )
      }
      noMatchAction={
        needle && !needle.startsWith("#") ? (
          <ActionButton
            mode="outlined"
            label={t("dictionary.addQuery", { query: abridge(typedKey, 16) })}
            onPress={() => navigate("EntryEditor", { typedKey, category })}
          />
        ) : null
      }
    />
  );
};
