import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton, IconAction } from "@/common/components/ActionButton";
import { DialogBox } from "@/common/components/DialogBox";
import { Pills } from "@/common/components/Pills";
import type { DictEntry } from "@/core/sections/entry";
import {
  findLetters,
  type LetterMark,
} from "@/features/Dictionary/services/letters";

type LetterIndexProps = {
  entries: readonly DictEntry[];
  onJump: (index: number) => void;
};

/** A button that opens the letters in use, to jump to one. */
export const LetterIndex = ({ entries, onJump }: LetterIndexProps) => {
  const { t } = useTranslation();
  const [marks, setMarks] = useState<LetterMark[]>();
  const handleClose = () => setMarks(undefined);
  const handleChoose = (index: number) => {
    handleClose();
    onJump(index);
  };
  return (
    <>
      <IconAction
        label={t("dictionary.jump")}
        icon="sort-alphabetical-variant"
        onPress={() => setMarks(findLetters(entries))}
      />
      {marks && (
        <DialogBox
          title={t("dictionary.jump")}
          onClose={handleClose}
          actions={
            <ActionButton label={t("action.cancel")} onPress={handleClose} />
          }
        >
          <Pills
            isMenu
            label={t("dictionary.jump")}
            options={marks.map(({ letter, index }) => ({
              value: index,
              label: letter,
            }))}
            onChoose={handleChoose}
          />
        </DialogBox>
      )}
    </>
  );
};
