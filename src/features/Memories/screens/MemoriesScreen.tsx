import type { ListRenderItem } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ListScreen } from "@/common/components/ListScreen";
import { RecordCard } from "@/common/components/RecordCard";
import { useNavigate } from "@/common/hooks/useNavigate";
import { useRecordList } from "@/common/hooks/useRecordList";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import type { Memory } from "@/core/sections/memory";
import { memories } from "@/features/Memories/services/store";
import { useTransferSheets } from "@/features/Transfer/hooks/useTransferSheets";

/** The memories, the newest date first. */
export const MemoriesScreen = () => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const navigate = useNavigate();
  const list = useRecordList(memories);
  const transfer = useTransferSheets(list);
  const renderRow: ListRenderItem<Memory> = ({ item }) => (
    <View role="listitem" style={base.listRow}>
      <RecordCard
        title={item.date}
        detail={item.text}
        needle={list.needle}
        onPress={() => navigate("MemoryEditor", { id: item.id })}
      />
    </View>
  );
  return (
    <ListScreen
      list={list}
      transfer={transfer}
      rows={list.results}
      renderRow={renderRow}
      tagged={list.records}
      count={t("memories.count", { total: list.records.length })}
      onAdd={() => navigate("MemoryEditor", {})}
    />
  );
};
