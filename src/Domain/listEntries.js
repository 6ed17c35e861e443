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

const toSaleEntries = sales =>
    sales.map((sale, index) => ({
        type: "sale",
        key: sale.id,
        sale,
        isFirst: index === 0,
        isLast: index === sales.length - 1,
    }));

/** Returns the rows of a sales list: a heading and a card for each of `days`, or else one card. */
export const buildListEntries = (sales, days) =>
    days.length === 0
        ? toSaleEntries(sales)
        : days.flatMap(day => [
              { type: "day", key: day.start, day },
              ...toSaleEntries(sales.filter(sale => isInDay(sale, day))),
          ]);
