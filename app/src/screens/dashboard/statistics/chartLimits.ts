/** With more bars, only the first and the last have a label. */
export const MAX_LABELLED_BAR_COUNT = 5;
