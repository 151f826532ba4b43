import type { PickerButtonProps } from "@/common/components/PickerButton";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconAction } from "@/common/components/ActionButton";
import { checkDay, checkTime } from "@/utils/functions/dates";

const UNSEEN = {
  position: "absolute",
  visibility: "hidden",
  width: 0,
} as const;

/** Opens the browser's picker for "yyyy-MM-dd" or "HH:mm". */
export const PickerButton = ({ mode, value, onPick }: PickerButtonProps) => {
  const { t } = useTranslation();
  const input = useRef<HTMLInputElement>(null);
  const isDate = mode === "date";
  const isValid = !(isDate ? checkDay : checkTime)(value);
  return (
    <View>
      <IconAction
        label={t(isDate ? "editor.pickDate" : "editor.pickTime")}
        icon={isDate ? "calendar" : "clock-outline"}
        onPress={() => input.current?.showPicker()}
      />
      <input
        ref={input}
        type={mode}
        value={isValid ? value : ""}
        onChange={({ target }) => onPick(target.value)}
        style={UNSEEN}
      />
    </View>
  );
};
