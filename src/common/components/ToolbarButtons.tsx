import { memo } from "react";
import { useTranslation } from "react-i18next";
import { ButtonRow } from "@/common/components/ButtonRow";

export type ToolbarButtonsProps = {
  onAdd: () => void;
  onImport: () => void;
  onExport: () => void;
};

/** Add, Import and Export. */
export const ToolbarButtons = memo(function ToolbarButtons({
  onAdd,
  onImport,
  onExport,
}: ToolbarButtonsProps) {
  const { t } = useTranslation();
  const buttons = [
    { label: t("action.add"), icon: "plus", isMain: true, onPress: onAdd },
    { label: t("action.import"), icon: "tray-arrow-down", onPress: onImport },
    { label: t("action.export"), icon: "tray-arrow-up", onPress: onExport },
  ];
  return <ButtonRow buttons={buttons} />;
});
