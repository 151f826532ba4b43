import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { directionOf } from "@/common/styles/direction";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import type { Cells } from "@/core/sections/types";
import { glimpse } from "@/features/Transfer/services/describeTable";
import { useColumnStyles } from "@/features/Transfer/styles/useColumnStyles";
import { abridge } from "@/utils/functions/text";

type SampleRecordProps = { cells: Cells; categoryColumn: number | undefined };

/** One line of the file, as the record that it will become. */
export const SampleRecord = ({ cells, categoryColumn }: SampleRecordProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const styles = useColumnStyles();
  const category = cells[categoryColumn ?? -1];
  const [title = "", ...rest] = cells.filter((_, at) => at !== categoryColumn);
  const detail = abridge(rest.filter(Boolean).join("\n"), 300);
  return (
    <>
      <Text style={base.muted}>{t("columns.example")}</Text>
      <View role="figure" aria-label={t("columns.example")} style={base.card}>
        <View style={[base.wrap, styles.entryTop]}>
          <Text style={[base.heading, styles.entryTitle, directionOf(title)]}>
            {glimpse(title, 100)}
          </Text>
          {category ? (
            <Text style={base.badge}>{glimpse(category)}</Text>
          ) : null}
        </View>
        {detail ? (
          <Text style={[base.muted, directionOf(detail)]}>{detail}</Text>
        ) : null}
      </View>
    </>
  );
};
