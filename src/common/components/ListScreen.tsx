import type { FlashListRef, ListRenderItem } from "@shopify/flash-list";
import { type ReactNode, type RefObject, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform, ScrollView, View } from "react-native";
import { ActivityIndicator, Text } from "react-native-paper";
import { CategoryChips } from "@/common/components/CategoryChips";
import { LongList } from "@/common/components/LongList";
import { ScreenFrame } from "@/common/components/ScreenFrame";
import { Toolbar, type ToolbarProps } from "@/common/components/Toolbar";
import type { RecordList } from "@/common/hooks/useRecordList";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import type { StoredRecord } from "@/core/records/types";

type ListScreenProps<Item extends StoredRecord, Row> = Pick<
  ToolbarProps,
  "onAdd" | "tagged"
> & {
  list: RecordList<Item>;
  count: string;
  transfer: { onImport: () => void; onExport: () => void; sheet: ReactNode };
  rows: readonly Row[];
  renderRow: ListRenderItem<Row>;
  listRef?: RefObject<FlashListRef<Row> | null>;
  columns?: number;
  /** Stands beside the category chips. */
  tool?: ReactNode;
  noMatchAction?: ReactNode;
};

const keyOfRow = (row: StoredRecord | string) =>
  typeof row === "string" ? row : row.id;
const typeOfRow = (row: unknown) => typeof row;

/** A list tab: toolbar, category chips and a virtualised list. */
export const ListScreen = <
  Item extends StoredRecord,
  Row extends StoredRecord | string,
>({
  list,
  transfer,
  rows,
  renderRow,
  listRef,
  columns,
  tool,
  noMatchAction,
  ...toolbar
}: ListScreenProps<Item, Row>) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const ownRef = useRef<FlashListRef<Row>>(null);
  const ref = listRef ?? ownRef;
  const { name } = list.section.definition;
  useEffect(
    () => ref.current?.scrollToOffset({ offset: 0, animated: false }),
    [ref, list.needle, list.category],
  );
  const isUnreadable = list.status === "unreadable";
  return (
    <ScreenFrame>
      <Toolbar
        title={t(`${name}.title`)}
        onSearch={list.searchSoon}
        onImport={transfer.onImport}
        onExport={transfer.onExport}
        {...toolbar}
      />
      <View style={[base.listRow, base.row]}>
        {list.categories.length > 0 && (
          <View style={base.fill}>
            <CategoryChips
              hasAll
              categories={list.categories}
              chosen={list.category}
              onChoose={list.setCategory}
            />
          </View>
        )}
        {rows.length > 0 && tool}
      </View>
      {isUnreadable && (
        <Text role="alert" style={[base.error, base.listRow]}>
          {t("storage.unreadable")}
        </Text>
      )}
      {rows.length > 0 ? (
        <View role="list" style={base.fill}>
          <LongList
            key={columns}
            ref={ref}
            data={rows}
            renderItem={renderRow}
            keyExtractor={keyOfRow}
            getItemType={typeOfRow}
            numColumns={columns}
            keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
          />
        </View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={base.empty}
        >
          {list.isLoading ? (
            <ActivityIndicator aria-label={t("list.loading")} />
          ) : (
            !isUnreadable && (
              <Text style={base.muted}>
                {t(
                  list.records.length === 0 ? `${name}.empty` : "list.noMatch",
                )}
              </Text>
            )
          )}
          {!list.isLoading && noMatchAction}
        </ScrollView>
      )}
      {transfer.sheet}
    </ScreenFrame>
  );
};
