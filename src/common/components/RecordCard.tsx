import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";
import { MatchText } from "@/common/components/MatchText";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { useAppearance } from "@/context/AppearanceProvider";

type RecordCardProps = {
  title: string;
  detail: string;
  needle: string;
  /** Small text after the detail. */
  aside?: string;
  /** Where given, the card is a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
  /** Starts a selection. */
  onLongPress?: () => void;
};

/** A row's card: a title over one line of detail, with the match highlighted. */
export const RecordCard = ({
  title,
  detail,
  needle,
  aside,
  isChecked,
  onPress,
  onLongPress,
}: RecordCardProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const { colors } = useAppearance();
  const detailText = (
    <MatchText text={detail || " "} needle={needle} style={base.muted} />
  );
  return (
    <TouchableRipple
      borderless
      role={isChecked === undefined ? "button" : "checkbox"}
      aria-checked={isChecked}
      accessibilityActions={
        onLongPress && [{ name: "longpress", label: t("selection.select") }]
      }
      onAccessibilityAction={onLongPress}
      style={[base.card, isChecked && base.checkedCard]}
      onPress={onPress}
      onLongPress={onLongPress}
    >
      <View style={base.row}>
        <View style={base.fill}>
          <MatchText text={title} needle={needle} style={base.heading} />
          {aside ? (
            <View style={base.wrap}>
              <View style={base.cardDetail}>{detailText}</View>
              <Text style={base.muted}>{aside}</Text>
            </View>
          ) : (
            detailText
          )}
        </View>
        {isChecked !== undefined && (
          <Icon
            source={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
            size={24}
            color={colors.primary}
          />
        )}
      </View>
    </TouchableRipple>
  );
};
