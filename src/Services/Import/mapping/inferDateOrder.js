import { readFirstText } from "../reading/cellText";
import { NUMERIC_DATE_PATTERN, parseDate } from "../values/parseDate";

/** Returns how often each all-numeric date, such as 03/04/2025, occurs in the date column. */
const countNumericDates = async (rows, columnIndexes, scheduler) => {
    const counts = new Map();
    await scheduler.forEach(rows, cells => {
        const match = NUMERIC_DATE_PATTERN.exec(readFirstText(cells, columnIndexes));
        if (match) {
            const text = `${match[1]}/${match[2]}/${match[3]}`;
            counts.set(text, (counts.get(text) ?? 0) + 1);
        }
    });
    return counts;
};

/** A two-digit year may come first when the first number varies less than the last. */
const mayBeYearFirst = texts => {
    const countDistinct = index => new Set(texts.map(text => text.split("/")[index])).size;
    return (
        texts.every(text => /^\d\d\/.*\/\d\d$/.test(text)) && countDistinct(0) < countDistinct(2)
    );
};

const MONTH_INDEXES = { dmy: 1, mdy: 0, ymd: 1 };
const VALID_MONTH_SCORE = 1e-6;
const SCORE_TOLERANCE = 1e-7;

/** A valid date counts fully. 31/02/2023 is no date, but still shows where the month is. */
const scoreDate = (text, dateOrder) => {
    if (parseDate(text, dateOrder)) {
        return 1;
    }
    return Number(text.split("/")[MONTH_INDEXES[dateOrder]]) <= 12 ? VALID_MONTH_SCORE : 0;
};

/**
 * Returns `{candidates, example}`: the date orders that fit the most rows, and, when there are
 * several, a date on which they disagree. `candidates` is empty when the order makes no difference.
 */
export const inferDateOrder = async (rows, columnIndexes, scheduler) => {
    const counts = await countNumericDates(rows, columnIndexes, scheduler);
    const texts = [...counts.keys()];
    const orders = mayBeYearFirst(texts) ? ["dmy", "mdy", "ymd"] : ["dmy", "mdy"];
    const scores = orders.map(() => 0);
    await scheduler.forEach(texts, text => {
        orders.forEach((order, index) => {
            scores[index] += scoreDate(text, order) * counts.get(text);
        });
    });
    const bestScore = Math.max(...scores);
    const candidates = orders.filter((order, index) => bestScore - scores[index] < SCORE_TOLERANCE);
    if (candidates.length === 1) {
        return { candidates, example: null };
    }
    const example = texts.find(
        text => new Set(candidates.map(order => parseDate(text, order)?.time)).size > 1,
    );
    return example ? { candidates, example } : { candidates: [], example: null };
};
