/** Characters of `bodyHtml`, markup included: about 60 printed pages. */
export const MAX_REPORT_LENGTH = 200_000;
/** JSON spends at most six bytes on a character. */
export const MAX_REPORT_REQUEST_BYTES = MAX_REPORT_LENGTH * 6 + 4096;
export const MAX_ELEMENT_DEPTH = 200;
export const MAX_ADDENDUM_LENGTH = 20_000;
export const MAX_TEMPLATE_COUNT = 500;
export const MAX_TEMPLATE_SECTION_COUNT = 20;
export const MAX_MACRO_COUNT = 500;
