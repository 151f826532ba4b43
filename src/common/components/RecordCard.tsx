import { View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { MatchText } from "@/common/components/MatchText";
import { useBaseStyles } from "@/common/styles/useBaseStyles";

type RecordCardProps = {
  title: string;
  detail: string;
  needle: string;
  onPress: () => void;
};

/** A row's card: a title over one line of detail, with the match highlighted. */
export const RecordCard = ({
  title,
  detail,
  needle,
  onPress,
}: RecordCardProps) => {
  const base = useBaseStyles();
  return (
    <TouchableRipple
      borderless
      role="button"
      style={base.card}
      onPress={onPress}
    >
      <View>
        <MatchText text={title} needle={needle} style={base.heading} />
        <MatchText text={detail || " "} needle={needle} style={base.muted} />
      </View>
    </TouchableRipple>
  );
};
