import { useState } from "react";

export type FieldFocus = ReturnType<typeof useFieldFocus>;

/** Focuses a field at once. A form's `setFocus` waits, and letters go astray meanwhile. */
export const useFieldFocus = () =>
  useState(() => {
    let input: { focus: () => void } | null = null;
    return {
      inputRef: (given: unknown) => void (input = given as typeof input),
      focus: () => input?.focus(),
    };
  })[0];
