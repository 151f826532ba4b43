import { diffWordsWithSpace } from "diff";
import { abridge, wholeCharacterAt } from "@/utils/functions/text";

export type Span = { text: string; isChanged: boolean };

const CONTEXT = 30;
const LONGEST_CHANGE = 400;
/** Past this many changed words the texts are simply different. */
const MAX_EDITS = 150;

const withoutMiddle = (text: string, isFirst: boolean, isLast: boolean) => {
  if (text.length <= CONTEXT * 3) return text;
  const start = text.slice(0, wholeCharacterAt(text, CONTEXT));
  const end = text.slice(wholeCharacterAt(text, text.length - CONTEXT));
  return `${isFirst ? "" : start}…${isLast ? "" : end}`;
};

/** Both versions of a text, cut down to their changes and what surrounds them. */
export const compareTexts = (
  before: string,
  after: string,
): { before: Span[]; after: Span[] } => {
  const changes = diffWordsWithSpace(before, after, {
    maxEditLength: MAX_EDITS,
  }) ?? [
    { value: before, added: false, removed: true },
    { value: after, added: true, removed: false },
  ];
  const spans = changes.map(({ value, added, removed }, at) => ({
    added,
    removed,
    isChanged: added || removed,
    text:
      added || removed
        ? abridge(value, LONGEST_CHANGE)
        : withoutMiddle(
            value,
            at === 0 && changes.length > 1,
            at === changes.length - 1,
          ),
  }));
  return {
    before: spans.filter(({ added }) => !added),
    after: spans.filter(({ removed }) => !removed),
  };
};
