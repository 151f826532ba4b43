import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconAction } from "@/common/components/ActionButton";
import { MatchText } from "@/common/components/MatchText";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { usePreviewStyles } from "@/features/Transfer/styles/usePreviewStyles";
import { abridge } from "@/utils/functions/text";

type LineCardProps = {
  name: string;
  detail: string;
  /** Where the line can be left out. */
  choice?: { isLeftOut: boolean; onToggle: () => void };
  children?: ReactNode;
};

/** A line that is new, gone, repeated or invalid. */
export const LineCard = ({ name, detail, choice, children }: LineCardProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const styles = usePreviewStyles();
  const struck = choice?.isLeftOut && styles.leftOut;
  return (
    <View style={[base.listRow, base.card, base.row, choice && styles.compact]}>
      <View style={base.fill}>
        <MatchText text={name} needle="" style={[base.text, struck]} />
        {detail ? (
          <MatchText
            text={detail}
            needle=""
            lines={2}
            style={[base.muted, struck]}
          />
        ) : null}
        {children}
      </View>
      {choice && (
        <IconAction
          label={t(choice.isLeftOut ? "import.putBack" : "import.leaveOutRow", {
            name: abridge(name, 60),
          })}
          icon={
            choice.isLeftOut
              ? "checkbox-blank-outline"
              : "checkbox-marked-outline"
          }
          onPress={choice.onToggle}
        />
      )}
    </View>
  );
};
