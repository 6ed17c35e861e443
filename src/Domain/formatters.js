import { createDateFormatters } from "./dateFormatters";
import { createMoneyFormatters } from "./moneyFormatters";

/** Returns every money and date formatter for the seller's `settings`. */
export const createFormatters = settings => ({
    ...createMoneyFormatters(settings),
    ...createDateFormatters(settings),
});
