import * as z from "zod/mini";
import { DEFAULT_CATEGORY } from "@/utils/constants/limits";
import { toStoredTime } from "@/utils/functions/isoTime";
import type { Problem } from "@/utils/functions/problem";
import { cleanAndTrim, cleanText } from "@/utils/functions/text";

type Check = (text: string) => Problem | undefined;

export const anyLength: Check = () => undefined;

/**
 * A text field, cleaned as it would be stored and then held to its limits.
 * The issue of a failed check has the problem as its `params`.
 */
export const checkedText = (check: Check, clean = cleanAndTrim) =>
  z.string().check((field) => {
    const input = (field.value = clean(field.value));
    const params = check(input);
    if (params) field.issues.push({ code: "custom", input, params });
  });

/** A text of nothing but spaces stays as it is, since it may not be empty. */
export const requiredText = (check: Check) =>
  checkedText(check, (text) => cleanAndTrim(text) || cleanText(text));

export const checkedCategory = (check: Check) =>
  z._default(
    checkedText(check, (text) => cleanAndTrim(text) || DEFAULT_CATEGORY),
    DEFAULT_CATEGORY,
  );

export const instant = checkedText(
  (time) => (time ? undefined : { code: "badField" }),
  toStoredTime,
);
export const recordId = z.string().check(z.minLength(1));

export const orNull = <Schema extends z.ZodMiniType>(schema: Schema) =>
  z._default(z.nullable(schema), null);
export const outsideId = orNull(z.string());

export const recordTimes = {
  createdAt: instant,
  updatedAt: instant,
  refiledAt: z.optional(instant),
  textEditedAt: z.optional(instant),
};
