import type { StyleProp, TextStyle } from "react-native";
import { Text } from "react-native-paper";
import { directionOf } from "@/common/styles/direction";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { excerptAround } from "@/core/search/excerpt";
import { firstLine } from "@/utils/functions/text";

type MatchTextProps = {
  text: string;
  needle: string;
  lines?: number;
  style: StyleProp<TextStyle>;
};

const LINE_CHARACTERS = 32;

/** Users' text in a row, in its own direction, with the match highlighted. */
export const MatchText = ({
  text,
  needle,
  lines = 1,
  style,
}: MatchTextProps) => {
  const base = useBaseStyles();
  const { before, match, after } = excerptAround(text, needle, LINE_CHARACTERS);
  const shown = lines === 1 ? firstLine : String;
  return (
    <Text numberOfLines={lines} style={[style, directionOf(text)]}>
      {shown(before)}
      {match ? <Text style={base.match}>{match}</Text> : null}
      {shown(after)}
    </Text>
  );
};
