import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/common/components/ActionButton";
import { DialogBox } from "@/common/components/DialogBox";
import { type PillOption, Pills } from "@/common/components/Pills";

type ChoiceDialogProps<Value> = {
  title: string;
  options: readonly PillOption<Value>[];
  chosen: Value | undefined;
  onChoose: (value: Value) => void;
  onClose: () => void;
  children?: ReactNode;
};

/** Asks for one of a few options. */
export const ChoiceDialog = <Value,>({
  title,
  onClose,
  children,
  ...choice
}: ChoiceDialogProps<Value>) => {
  const { t } = useTranslation();
  return (
    <DialogBox
      title={title}
      onClose={onClose}
      actions={<ActionButton label={t("action.close")} onPress={onClose} />}
    >
      <Pills label={title} {...choice} />
      {children}
    </DialogBox>
  );
};
