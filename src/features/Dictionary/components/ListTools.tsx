import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton, IconAction } from "@/common/components/ActionButton";
import { DialogBox } from "@/common/components/DialogBox";
import { Pills } from "@/common/components/Pills";
import type { RecordList } from "@/common/hooks/useRecordList";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import type { DictEntry } from "@/core/sections/entry";
import { LetterIndex } from "@/features/Dictionary/components/LetterIndex";
import { MoveDialog } from "@/features/Dictionary/components/MoveDialog";
import { useDictionaryStyles } from "@/features/Dictionary/styles/useDictionaryStyles";

type ListToolsProps = {
  list: RecordList<DictEntry>;
  onJump: (index: number) => void;
  onSelect: () => void;
};

/** Beside the chips: the letter index or Move for a search, then order and selection. */
export const ListTools = ({ list, onJump, onSelect }: ListToolsProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const styles = useDictionaryStyles();
  const [dialog, setDialog] = useState<"move" | "options">();
  const handleClose = () => setDialog(undefined);
  const handleOrder = (isNewestFirst: boolean) => {
    handleClose();
    list.setIsNewestFirst(isNewestFirst);
  };
  const handleSelect = () => {
    handleClose();
    onSelect();
  };
  return (
    <View style={styles.tools}>
      {list.needle ? (
        <IconAction
          label={t("dictionary.move")}
          icon="folder-move-outline"
          onPress={() => setDialog("move")}
        />
      ) : (
        !list.isNewestFirst && (
          <LetterIndex entries={list.results} onJump={onJump} />
        )
      )}
      <IconAction
        label={t("dictionary.options")}
        icon="dots-vertical"
        onPress={() => setDialog("options")}
      />
      {dialog === "move" && (
        <MoveDialog entries={list.results} onClose={handleClose} />
      )}
      {dialog === "options" && (
        <DialogBox
          title={t("dictionary.options")}
          onClose={handleClose}
          actions={
            <ActionButton label={t("action.cancel")} onPress={handleClose} />
          }
        >
          <Pills
            label={t("dictionary.order")}
            options={[
              { value: false, label: t("dictionary.alphabetical") },
              { value: true, label: t("dictionary.newestFirst") },
            ]}
            chosen={list.isNewestFirst}
            onChoose={handleOrder}
          />
          <ActionButton
            mode="outlined"
            icon="checkbox-multiple-marked-outline"
            label={t("selection.start")}
            onPress={handleSelect}
          />
          <Text style={base.muted}>{t("selection.hint")}</Text>
        </DialogBox>
      )}
    </View>
  );
};
