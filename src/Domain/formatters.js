import { createDateFormatters } from "./Dates/dateFormatters";
import { createMoneyFormatters } from "./Money/moneyFormatters";

/** Returns every money and date formatter for the seller's `settings`. */
export const createFormatters = settings => ({
    ...createMoneyFormatters(settings),
    ...createDateFormatters(settings),
});
