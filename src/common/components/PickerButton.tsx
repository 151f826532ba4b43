import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { ActionButton, IconAction } from "@/common/components/ActionButton";
import { DialogBox } from "@/common/components/DialogBox";
import { atLocalTime, localDay, localTime } from "@/utils/functions/dates";

export type PickerButtonProps = {
  mode: "date" | "time";
  value: string;
  onPick: (text: string) => void;
};

// Android's picker covers no more; other years are typed.
const BOUNDS = {
  minimumDate: new Date(1900, 0, 1),
  maximumDate: new Date(2100, 11, 31),
};

/** Opens the system's picker for "yyyy-MM-dd" or "HH:mm". */
export const PickerButton = ({ mode, value, onPick }: PickerButtonProps) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === "date";
  const typed = isDate
    ? atLocalTime(value, "12:00")
    : atLocalTime(localDay(new Date()), value);
  const options = {
    ...BOUNDS,
    mode,
    value:
      typed >= BOUNDS.minimumDate && typed <= BOUNDS.maximumDate
        ? typed
        : new Date(),
    onValueChange: (_: unknown, date: Date) =>
      onPick(isDate ? localDay(date) : localTime(date)),
  };
  const label = t(isDate ? "editor.pickDate" : "editor.pickTime");
  const handleClose = () => setIsOpen(false);
  return (
    <>
      <IconAction
        label={label}
        icon={isDate ? "calendar" : "clock-outline"}
        onPress={() =>
          Platform.OS === "android"
            ? DateTimePickerAndroid.open(options)
            : setIsOpen(true)
        }
      />
      {isOpen && (
        <DialogBox
          title={label}
          onClose={handleClose}
          actions={
            <ActionButton label={t("action.ok")} onPress={handleClose} />
          }
        >
          <DateTimePicker display="spinner" {...options} />
        </DialogBox>
      )}
    </>
  );
};
