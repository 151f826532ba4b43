/** On a phone FlashList keeps its own cell: screen readers go by place on screen. */
export const RowCell = undefined;
