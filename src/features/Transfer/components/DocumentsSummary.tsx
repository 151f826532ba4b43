import { useTranslation } from "react-i18next";
import { SwitchRow } from "@/common/components/SwitchRow";
import type { Source } from "@/core/formats/types";
import type { ReadingProps } from "@/features/Transfer/components/readingProps";

type DocumentsSummaryProps = ReadingProps & { sources: readonly Source[] };

/** Whether the file was read as one note, at the top of the preview. */
export const DocumentsSummary = ({
  definition,
  reading,
  sources,
  onChange,
}: DocumentsSummaryProps) => {
  const { t } = useTranslation();
  const canChoose =
    definition.fileKinds.includes("documents") &&
    sources.length === 1 &&
    !reading.tabular?.table.exports.length;
  return (
    canChoose && (
      <SwitchRow
        label={t("import.asDocument")}
        isOn={!reading.tabular}
        onChange={(isDocument) => onChange({ isDocument })}
      />
    )
  );
};
