import type { ListRenderItem } from "@shopify/flash-list";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, ScrollView, View } from "react-native";
import { ActivityIndicator, Text } from "react-native-paper";
import { ActionButton } from "@/common/components/ActionButton";
import { CategoryChips } from "@/common/components/CategoryChips";
import { LongList, type RowTarget } from "@/common/components/LongList";
import { ScreenFrame } from "@/common/components/ScreenFrame";
import { Toolbar, type ToolbarProps } from "@/common/components/Toolbar";
import type { RecordList } from "@/common/hooks/useRecordList";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { TITLE_ROOM } from "@/common/styles/useToolbarStyles";
import { useAppearance } from "@/context/AppearanceProvider";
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
  target?: RowTarget;
  columns?: number;
  /** Stands beside the category chips. */
  tool?: ReactNode;
  noMatchAction?: ReactNode;
  /** Stands under the list. In a short window, the toolbar makes room for it. */
  bar?: ReactNode;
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
  target,
  columns,
  tool,
  noMatchAction,
  bar,
  ...toolbar
}: ListScreenProps<Item, Row>) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const { isShort } = useAppearance();
  const { name } = list.section.definition;
  // Only past the title's own height, or the room gained would scroll it back.
  const [isScrolled, setIsScrolled] = useState(false);
  if (isScrolled && rows.length === 0) setIsScrolled(false);
  const hasRoom = !(isShort && bar);
  const isUnreadable = list.status === "unreadable";
  return (
    <ScreenFrame>
      <Toolbar
        title={t(`${name}.title`)}
        typed={list.typed}
        hasTitle={hasRoom && !isScrolled}
        hasButtons={hasRoom}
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
      {list.elsewhere > 0 && (
        <View style={base.listRow}>
          <ActionButton
            isTight
            label={t("list.elsewhere", { count: list.elsewhere })}
            onPress={() => list.setCategory(undefined)}
          />
        </View>
      )}
      {rows.length > 0 ? (
        <View role="list" aria-label={t(`${name}.title`)} style={base.fill}>
          <LongList
            key={columns}
            subject={[list.needle, list.category, list.isNewestFirst].join()}
            target={target}
            onScroll={({ nativeEvent }) =>
              setIsScrolled(nativeEvent.contentOffset.y > TITLE_ROOM)
            }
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
            !isUnreadable &&
            list.elsewhere === 0 && (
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
      {bar}
      {transfer.sheet}
    </ScreenFrame>
  );
};
