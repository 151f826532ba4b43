import * as z from "zod/mini";
import type { Problem } from "@/utils/functions/problem";
import { cleanAndTrim, cleanText } from "@/utils/functions/text";

type Check = (text: string) => Problem | undefined;

/** A text field, cleaned as it would be stored and then held to its limits. */
export const checkedText = (check: Check, clean = cleanAndTrim) =>
  z.string().check(
    z.overwrite(clean),
    z.refine((value) => !check(value)),
  );

export const checkedCategory = (check: Check) =>
  checkedText(check).check(z.minLength(1));

// Times are compared as text, so they all take the form that the app writes.
const APP_INSTANT_LENGTH = "2000-01-01T00:00:00.000Z".length;
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .check(
    z.overwrite((value) =>
      value.length === APP_INSTANT_LENGTH
        ? value
        : (new Date(value).toJSON() ?? value),
    ),
  );
export const recordId = z.string().check(z.minLength(1), z.maxLength(200));
export const outsideId = z.nullable(z.string().check(z.maxLength(500)));
export const tagList = z.array(z.string().check(z.overwrite(cleanText)));
export const recordTimes = {
  createdAt: instant,
  updatedAt: instant,
  refiledAt: z.optional(instant),
  textEditedAt: z.optional(instant),
};
