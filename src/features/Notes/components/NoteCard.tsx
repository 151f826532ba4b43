import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { MatchText } from "@/common/components/MatchText";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { useAppearance } from "@/context/AppearanceProvider";
import type { Note } from "@/core/sections/note";
import { useNoteCardStyles } from "@/features/Notes/styles/useNoteCardStyles";
import { localDay } from "@/utils/functions/dates";

type NoteCardProps = {
  note: Note;
  index: number;
  needle: string;
  onOpen: () => void;
};

/** A cell of the notes grid: title, preview and the day of the last edit. */
export const NoteCard = ({ note, index, needle, onOpen }: NoteCardProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const styles = useNoteCardStyles();
  const { columns } = useAppearance();
  return (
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
        onPress={onOpen}
      >
        <View style={styles.content}>
          <MatchText
            text={note.title || t("notes.untitled")}
            needle={needle}
            lines={2}
            style={base.heading}
          />
          <MatchText
            text={note.body}
            needle={needle}
            lines={3}
            style={base.muted}
          />
          <Text style={styles.date}>{localDay(new Date(note.updatedAt))}</Text>
        </View>
      </TouchableRipple>
    </View>
  );
};
