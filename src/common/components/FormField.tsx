import noop from "lodash/noop";
import {
  type Control,
  type FieldValues,
  type Path,
  useController,
} from "react-hook-form";
import { CategoryField } from "@/common/components/CategoryField";
import { Field, type FieldProps } from "@/common/components/Field";
import type { CategoryCount } from "@/core/records/categories";
import type { Problem } from "@/utils/functions/problem";
import { cleanAndTrim } from "@/utils/functions/text";
import { describeProblem } from "@/utils/translates/i18n";

type FormFieldProps<Form extends FieldValues> = Omit<FieldProps, "value"> & {
  control: Control<Form>;
  name: Path<Form>;
  /** Gets the text as it would be stored; may give a message of its own. */
  check: (text: string) => Problem | string | undefined;
  clean?: (text: string) => string;
  /** Makes it a category field, with these to pick from. */
  categories?: readonly CategoryCount[];
};

/** One line of text that wraps, so that all of it shows. Enter still ends it. */
const WRAPPING_LINE = {
  multiline: true,
  numberOfLines: 1,
  returnKeyType: "done",
  submitBehavior: "blurAndSubmit",
  // react-native-web needs these two in place of `submitBehavior`.
  blurOnSubmit: true,
  onSubmitEditing: noop,
} as const;

/** A field bound to a form, and checked as it is typed. */
export const FormField = <Form extends FieldValues>({
  control,
  name,
  check,
  clean = cleanAndTrim,
  categories,
  ...props
}: FormFieldProps<Form>) => {
  const validate = (typed: string) => {
    const problem = check(clean(typed));
    return typeof problem === "object"
      ? describeProblem(problem)
      : (problem ?? true);
  };
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate },
  });
  // A field with a keypad of its own holds a short date or number.
  const isWrapping = !props.multiline && !props.keyboardType;
  const bound = {
    ...(isWrapping && WRAPPING_LINE),
    ...props,
    value: field.value as string,
    onChangeText: (text: string) =>
      field.onChange(isWrapping ? text.replace(/[\r\n]+/g, " ") : text),
    inputRef: (input: unknown) => {
      field.ref(input);
      props.inputRef?.(input);
    },
    error: fieldState.error?.message,
  };
  return categories ? (
    <CategoryField categories={categories} {...bound} />
  ) : (
    <Field {...bound} />
  );
};
