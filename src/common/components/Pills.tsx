import { FlatList, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { useKeptInSight } from "@/common/hooks/useKeptInSight";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { useControlStyles } from "@/common/styles/useControlStyles";

export type PillOption<Value> = { value: Value; label: string };

type PillsProps<Value> = {
  label: string;
  options: readonly PillOption<Value>[];
  chosen?: Value;
  onChoose: (value: Value) => void;
  /** One virtualised line, for options that may run into hundreds. */
  isScrolling?: boolean;
  /** Buttons that act, rather than one choice among several. */
  isMenu?: boolean;
};

/** A choice among options, or a menu of them. */
export const Pills = <Value,>({
  label,
  options,
  chosen,
  onChoose,
  isScrolling,
  isMenu,
}: PillsProps<Value>) => {
  const styles = useControlStyles();
  const base = useBaseStyles();
  const chosenAt = isMenu
    ? -1
    : options.findIndex(({ value }) => value === chosen);
  const { listProps, onDrawn } = useKeptInSight<PillOption<Value>>(chosenAt);
  const renderPill = (option: PillOption<Value>, index: number) => {
    const isChosen = index === chosenAt;
    return (
      <TouchableRipple
        key={index}
        borderless
        role={isMenu ? "button" : "radio"}
        aria-label={option.label}
        aria-checked={isMenu ? undefined : isChosen}
        onPress={() => onChoose(option.value)}
        style={[styles.pillTarget, isScrolling && styles.pillInStrip]}
      >
        <Text
          // Drawn anew once chosen, so that it reports its layout.
          key={String(isChosen)}
          onLayout={isChosen && isScrolling ? onDrawn : undefined}
          numberOfLines={isScrolling ? 1 : undefined}
          style={[styles.pill, isChosen && styles.pillChosen]}
        >
          {option.label}
        </Text>
      </TouchableRipple>
    );
  };
  const role = isMenu ? "group" : "radiogroup";
  return isScrolling ? (
    <FlatList
      horizontal
      {...listProps}
      role={role}
      aria-label={label}
      data={options}
      extraData={chosen}
      keyExtractor={({ value }) => String(value)}
      renderItem={({ item, index }) => renderPill(item, index)}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.pillStrip}
      contentContainerStyle={styles.pillGap}
    />
  ) : (
    <View role={role} aria-label={label} style={base.wrap}>
      {options.map(renderPill)}
    </View>
  );
};
