export const MAX_NAME_LENGTH = 40;
export const MAX_PLACE_LENGTH = 40;
export const MAX_CAPTION_LENGTH = 80;
export const MAX_NOTE_LENGTH = 280;
export const MAX_UNIT_PRICE = 9999.99;
export const MAX_UNITS_PER_DAY = 50;
export const MAX_GOAL_AMOUNT = 99_999_999;
export const MAX_DECIMAL_COUNT = 2;
export const MAX_REASON_CARD_COUNT = 5;

// The lower bound of the date pickers. It keeps every year at four digits.
export const MIN_PICKER_YEAR = 1971;
