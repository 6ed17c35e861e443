import { getPeriodRange } from "./Dates/periods";

const isInDay = (sale, day) => sale.soldAt >= day.start && sale.soldAt < day.end;

/** Returns the range of each local day that date-sorted `sales` fall on, in their order. */
export const listDayRanges = sales => {
    const ranges = [];
    for (const sale of sales) {
        if (ranges.length === 0 || !isInDay(sale, ranges.at(-1))) {
            ranges.push(getPeriodRange("day", sale.soldAt));
        }
    }
    return ranges;
};

const toCardEntries = (sales, day) =>
    sales.map((sale, index) => ({
        sale,
        day: index === 0 ? day : null,
        isFirst: index === 0,
        isLast: index === sales.length - 1,
    }));

/** Returns one list entry for each sale: a card for each of `days`, headed by it, or else one card. */
export const buildListEntries = (sales, days) =>
    days.length === 0
        ? toCardEntries(sales, null)
        : days.flatMap(day =>
              toCardEntries(
                  sales.filter(sale => isInDay(sale, day)),
                  day,
              ),
          );
