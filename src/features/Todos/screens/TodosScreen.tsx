import type { ListRenderItem } from "@shopify/flash-list";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { ListScreen } from "@/common/components/ListScreen";
import { useNavigate } from "@/common/hooks/useNavigate";
import { useRecordList } from "@/common/hooks/useRecordList";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { type Todo, type TodoGroup, withHeadings } from "@/core/sections/todo";
import { TodoRow } from "@/features/Todos/components/TodoRow";
import { useTick } from "@/features/Todos/hooks/useTick";
import { todos } from "@/features/Todos/services/store";
import { useTransferSheets } from "@/features/Transfer/hooks/useTransferSheets";
import { useClock } from "@/utils/services/clock";

/** The to-dos under Overdue, Today, Upcoming and Done. */
export const TodosScreen = () => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const navigate = useNavigate();
  const list = useRecordList(todos);
  const transfer = useTransferSheets(list);
  const now = useClock((clock) => clock.now);
  const tick = useTick();
  const rows = useMemo(
    () => withHeadings(list.results, now),
    [list.results, now],
  );
  const renderRow: ListRenderItem<Todo | TodoGroup> = ({ item }) =>
    typeof item === "string" ? (
      <Text style={[base.listRow, base.heading]}>{t(`todos.${item}`)}</Text>
    ) : (
      <TodoRow
        todo={item}
        needle={list.needle}
        now={now}
        onTick={(y) => tick(item, y)}
        onOpen={() => navigate("TodoEditor", { id: item.id })}
      />
    );
  const openCount = list.records.filter(
    ({ status }) => status === "open",
  ).length;
  return (
    <ListScreen
      list={list}
      transfer={transfer}
      rows={rows}
      renderRow={renderRow}
      count={t("todos.count", { open: openCount, total: list.records.length })}
      onAdd={() => navigate("TodoEditor", {})}
    />
  );
};
