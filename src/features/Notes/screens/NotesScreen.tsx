import type { ListRenderItem } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { ListScreen } from "@/common/components/ListScreen";
import { useNavigate } from "@/common/hooks/useNavigate";
import { useRecordList } from "@/common/hooks/useRecordList";
import { useAppearance } from "@/context/AppearanceProvider";
import type { Note } from "@/core/sections/note";
import { NoteCard } from "@/features/Notes/components/NoteCard";
import { notes } from "@/features/Notes/services/store";
import { useTransferSheets } from "@/features/Transfer/hooks/useTransferSheets";

/** The notes as a grid, the last edited first. */
export const NotesScreen = () => {
  const { t } = useTranslation();
  const { columns } = useAppearance();
  const navigate = useNavigate();
  const list = useRecordList(notes);
  const transfer = useTransferSheets(list);
  const renderRow: ListRenderItem<Note> = ({ item, index }) => (
    <NoteCard
      note={item}
      index={index}
      needle={list.needle}
      onOpen={() => navigate("NoteEditor", { id: item.id })}
    />
  );
  return (
    <ListScreen
      list={list}
      transfer={transfer}
      rows={list.results}
      renderRow={renderRow}
      columns={columns}
      count={t("notes.count", { total: list.records.length })}
      onAdd={() => navigate("NoteEditor", { category: list.category })}
    />
  );
};
