const INT8 = 20;
const DATE = 1082;

/** How both engines read columns: kobo and counts as numbers, calendar dates as text. */
export const PARSERS = { [INT8]: Number, [DATE]: String };
