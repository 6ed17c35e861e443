import { addDays } from "date-fns/addDays";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { isSaturday } from "date-fns/isSaturday";
import { max } from "date-fns/max";
import { set } from "date-fns/set";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import { subMinutes } from "date-fns/subMinutes";
import { subMonths } from "date-fns/subMonths";
import { calculateAmount, calculateFee, toMoneyText } from "../../src/Domain/Money/money";
import {
    ARCHIVED_ITEM,
    CHANNELS,
    CUSTOMERS,
    DAILY_SALES_BY_MONTH,
    EXPENSES_BY_DAY_OF_MONTH,
    PRODUCTS,
} from "./catalog";

const HISTORY_MONTH_COUNT = 18;
const RANDOM_SEED = 55555;
const SALES_PER_REFUND = 55;
const REFUND_DELAY_DAYS = 6;

const WEIGHTED_PRODUCTS = Object.values(PRODUCTS).flatMap(product =>
    Array(product.salesWeight).fill(product),
);

/** The Park-Miller generator: numbers in (0, 1) that are the same for the same `seed`. */
const createRandom = seed => {
    let state = seed;
    return () => {
        state = (state * 48271) % 2147483647;
        return state / 2147483647;
    };
};

const selectRandom = (random, values) => values[Math.floor(random() * values.length)];

const createDemoSale = (product, channel, fields) => {
    const { name, defaultPrice, defaultCost } = product.item;
    const isOnline = channel === CHANNELS.etsy || channel === CHANNELS.ebay;
    const sale = {
        itemName: name,
        quantity: "1",
        unitPrice: defaultPrice,
        unitCost: defaultCost,
        shipping: isOnline ? product.shipping : "0.00",
        channel: channel.name,
        ...fields,
    };
    return { ...sale, fees: calculateFee(calculateAmount(sale), channel) };
};

const createRandomSale = (random, day) => {
    const soldAt = set(day, { hours: 9, minutes: Math.floor(random() * 600) });
    const product = selectRandom(random, WEIGHTED_PRODUCTS);
    const quantity = selectRandom(random, ["1", "1", "1", "1", "2"]);
    const draw = random();

    if (isSaturday(day)) {
        return createDemoSale(product, CHANNELS.stall, { soldAt, quantity });
    }
    if (draw < 0.07) {
        return createDemoSale(PRODUCTS.lesson, CHANNELS.studio, { soldAt, quantity });
    }
    if (draw < 0.12) {
        const customer = selectRandom(random, CUSTOMERS);
        return createDemoSale(product, CHANNELS.studio, { soldAt, quantity: "4", customer });
    }
    const channel = draw < 0.3 ? CHANNELS.ebay : CHANNELS.etsy;
    return createDemoSale(product, channel, { soldAt, quantity });
};

const createDaySales = (random, day) => {
    const meanCount = DAILY_SALES_BY_MONTH[day.getMonth()] * (isSaturday(day) ? 2 : 1);
    const length = Math.round(meanCount * 2 * random());
    return Array.from({ length }, () => createRandomSale(random, day));
};

const createDayExpenses = day => {
    const expense = EXPENSES_BY_DAY_OF_MONTH[day.getDate()];
    return expense ? [{ ...expense, recordType: "expense", soldAt: set(day, { hours: 8 }) }] : [];
};

const createRefund = sale => ({
    recordType: "refund",
    soldAt: addDays(sale.soldAt, REFUND_DELAY_DAYS),
    itemName: sale.itemName,
    channel: sale.channel,
    customer: sale.customer ?? null,
    fees: toMoneyText(calculateAmount(sale)),
    note: "Arrived damaged",
});

/** Today's and yesterday's sales are fixed, so the first screen always has a profit and a loss. */
const createRecentSales = now => {
    const { mug, tote, lesson, seconds, bowl } = PRODUCTS;
    const { etsy, ebay, stall, studio } = CHANNELS;
    const getTimeToday = minutesAgo => max([startOfDay(now), subMinutes(now, minutesAgo)]);
    const getTimeYesterday = hours => set(subDays(now, 1), { hours, minutes: 20 });

    return [
        createDemoSale(mug, etsy, { soldAt: getTimeToday(25), quantity: "2" }),
        createDemoSale(tote, stall, { soldAt: getTimeToday(190) }),
        createDemoSale(lesson, studio, { soldAt: getTimeYesterday(17), quantity: "1.5" }),
        createDemoSale(seconds, ebay, { soldAt: getTimeYesterday(13) }),
        createDemoSale(bowl, etsy, { soldAt: getTimeYesterday(10) }),
    ];
};

/** Returns the books of a small ceramics and textiles seller up to `time`, for `seedDatabase`. */
export const createDemoData = time => {
    const now = new Date(time);
    const random = createRandom(RANDOM_SEED);
    const yesterday = startOfDay(subDays(now, 1));
    const days = eachDayOfInterval({
        start: subMonths(now, HISTORY_MONTH_COUNT),
        end: subDays(now, 2),
    });

    const sales = days.flatMap(day => createDaySales(random, day));
    const refunds = sales
        .filter((sale, index) => index % SALES_PER_REFUND === 0 && sale.shipping !== "0.00")
        .map(createRefund)
        .filter(refund => refund.soldAt < yesterday);

    return {
        channels: Object.values(CHANNELS),
        items: [...Object.values(PRODUCTS).map(product => product.item), ARCHIVED_ITEM],
        sales: [
            ...sales,
            ...refunds,
            ...days.flatMap(createDayExpenses),
            ...createRecentSales(now),
        ],
    };
};
