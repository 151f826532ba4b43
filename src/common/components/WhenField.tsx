import {
  type Control,
  type FieldValues,
  type Path,
  useWatch,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FormField } from "@/common/components/FormField";
import { PickerButton } from "@/common/components/PickerButton";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { useAppearance } from "@/context/AppearanceProvider";
import { checkDay, checkTime } from "@/utils/functions/dates";

type WhenFieldProps<Form extends FieldValues> = {
  control: Control<Form>;
  name: Path<Form>;
  mode: "date" | "time";
  onPick: (text: string) => void;
};

/** A day or a time, typed or picked. */
export const WhenField = <Form extends FieldValues>({
  control,
  name,
  mode,
  onPick,
}: WhenFieldProps<Form>) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const { isCramped } = useAppearance();
  const value = useWatch({ control, name }) as string;
  return (
    <View style={!isCramped && base.row}>
      <View style={!isCramped && base.fill}>
        <FormField
          control={control}
          name={name}
          label={t(`field.${mode}`)}
          placeholder={t(`editor.${mode}Hint`)}
          keyboardType="numbers-and-punctuation"
          check={mode === "date" ? checkDay : checkTime}
        />
      </View>
      <PickerButton mode={mode} value={value} onPick={onPick} />
    </View>
  );
};
