export const MONEY_DECIMALS = 2;
export const QUANTITY_DECIMALS = 3;

/** Upper bound of a record's amount and of its total cost; keeps SQL sums inside 64 bits. */
export const MAX_RECORD_MONEY = 900_000_000;
export const MAX_QUANTITY = 900_000_000;

export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_CURRENCY_SYMBOL_LENGTH = 5;
export const MAX_CURRENCY_DECIMALS = 3;
