import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { SwitchRow } from "@/common/components/SwitchRow";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import type { LeftOut } from "@/core/formats/documents/types";
import type { Documents } from "@/core/formats/types";
import type { ReadingProps } from "@/features/Transfer/components/readingProps";
import { abridge } from "@/utils/functions/text";

const SHOWN_CHARACTERS = 60;

const Recognised = ({ origins, leftOut, unknownFields }: Documents) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const names = abridge(unknownFields.join(", "), SHOWN_CHARACTERS);
  const kinds = (Object.keys(leftOut) as (keyof LeftOut)[])
    .filter((kind) => leftOut[kind] > 0)
    .map((kind) =>
      t(`documents.kind.${kind}`, { count: leftOut[kind], names }),
    );
  const sources = origins.map((origin) => t(`documents.origin.${origin}`));
  return (
    <View>
      {sources.length > 0 && (
        <Text style={base.text}>
          {t("documents.source", { names: sources.join(", ") })}
        </Text>
      )}
      {kinds.length > 0 && (
        <Text style={base.muted}>
          {t("documents.leftOut", { kinds: kinds.join(", ") })}
        </Text>
      )}
    </View>
  );
};

/** Where notes come from and what is left out, at the top of the preview. */
export const DocumentsSummary = ({
  definition,
  reading: { documents, tabular },
  onChange,
}: ReadingProps) => {
  const { t } = useTranslation();
  const canBeDocument =
    definition.fileKinds.includes("documents") &&
    !!tabular?.table.syntax &&
    tabular.table.exports.length === 0;
  return (
    <>
      {documents && <Recognised {...documents} />}
      {(canBeDocument || documents?.canBeTable) && (
        <SwitchRow
          label={t("import.asDocument")}
          isOn={!tabular}
          onChange={(isDocument) => onChange({ isDocument })}
        />
      )}
    </>
  );
};
