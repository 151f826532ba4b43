import type { ListRenderItem } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { ListScreen } from "@/common/components/ListScreen";
import { MatchText } from "@/common/components/MatchText";
import { useOpen } from "@/common/hooks/useOpen";
import { useRecordList } from "@/common/hooks/useRecordList";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { useLook } from "@/context/LookProvider";
import type { Note } from "@/features/Notes/services/note";
import { notes } from "@/features/Notes/services/store";
import { useNoteCardStyles } from "@/features/Notes/styles/useNoteCardStyles";
import { useTransferSheets } from "@/features/Transfer/hooks/useTransferSheets";
import { localDay } from "@/utils/functions/dates";

export const NotesScreen = () => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const styles = useNoteCardStyles();
  const { columns } = useLook();
  const open = useOpen();
  const list = useRecordList(notes);
  const transfer = useTransferSheets(list);
  const renderRow: ListRenderItem<Note> = ({ item, index }) => (
    <View
      role="listitem"
      style={[
        styles.cell,
        index % columns === 0 && styles.first,
        (index + 1) % columns === 0 && styles.last,
      ]}
    >
      <TouchableRipple
        borderless
        role="button"
        style={styles.card}
        onPress={() => open("NoteEditor", { id: item.id })}
      >
        <View style={styles.content}>
          <MatchText
            text={item.title || t("notes.untitled")}
            needle={list.needle}
            style={base.heading}
          />
          <MatchText
            text={item.body}
            needle={list.needle}
            lines={3}
            style={base.muted}
          />
          <Text style={styles.date}>{localDay(new Date(item.updatedAt))}</Text>
        </View>
      </TouchableRipple>
    </View>
  );
  return (
    <ListScreen
      list={list}
      transfer={transfer}
      rows={list.results}
      renderRow={renderRow}
      columns={columns}
      count={t("notes.count", { total: list.records.length })}
      onAdd={() => open("NoteEditor", { category: list.category })}
    />
  );
};
