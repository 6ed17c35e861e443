const toBigInt = (text, decimalCount) => {
    const [whole, fraction = ""] = text.split(".");
    return BigInt(whole + fraction.padEnd(decimalCount, "0"));
};

const isLater = (record, other) =>
    record.updatedAt === other.updatedAt
        ? record.deviceId > other.deviceId
        : record.updatedAt > other.updatedAt;

/**
 * What devices must hold once they have synced, computed without the app's code: the winning one of
 * all the versions that any device has written.
 */
export const createSyncModel = () => {
    const winnersByTable = {};
    const listWinners = tableName =>
        [...winnersByTable[tableName].values()].sort((left, right) =>
            left.id < right.id ? -1 : 1,
        );

    return {
        addVersions: (tableName, records) => {
            const winners = (winnersByTable[tableName] ??= new Map());
            for (const record of records) {
                if (!winners.has(record.id) || isLater(record, winners.get(record.id))) {
                    winners.set(record.id, record);
                }
            }
        },

        /** Sorted by id. */
        listWinners,

        /** Returns `{recordCount, amount, profit}`, with money as a BigInt of `scaleTotal`. */
        getTotals: () => {
            const sales = listWinners("sales").filter(sale => !sale.deleted);
            const totals = { recordCount: sales.length, amount: 0n, profit: 0n };
            for (const sale of sales) {
                const quantity = toBigInt(sale.quantity, 3);
                const amount = quantity * toBigInt(sale.unitPrice, 2);
                const cost = quantity * toBigInt(sale.unitCost, 2);
                totals.amount += amount;
                totals.profit += amount - cost - scaleTotal(sale.fees) - scaleTotal(sale.shipping);
            }
            return totals;
        },
    };
};

/** Returns the decimal `text` × 100,000. */
export const scaleTotal = text => toBigInt(text, 5);
