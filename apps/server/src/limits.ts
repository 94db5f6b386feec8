export const MAX_QUANTITY = 99_999;
export const MAX_CLOSET_ITEM_COUNT = 2_000;
export const MAX_LINE_COUNT = 2_500;
export const MAX_ITEM_NUMBER_LENGTH = 64;
export const MAX_REQUEST_BODY_BYTES = 1024 * 1024;
