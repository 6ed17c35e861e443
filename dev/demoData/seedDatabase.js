import { saveChannel } from "../../src/Database/channelsRepository";
import { saveItem } from "../../src/Database/itemsRepository";
import { saveSales } from "../../src/Database/salesRepository";
import { updateSettings } from "../../src/Database/settingsRepository";
import { createItem, createSale } from "../../src/Domain/records";

const completeSale = (fields, now) => {
    const soldAt = new Date(fields.soldAt ?? now).toISOString();
    return createSale({ itemName: "Mug", createdAt: soldAt, ...fields, soldAt });
};

/**
 * Writes partial records through the repositories, in one transaction. A sale's `soldAt` is
 * anything that `Date` accepts, and defaults to the clock's time.
 */
export const seedDatabase = (database, { settings, channels = [], items = [], sales = [] }) =>
    database.transaction(async transaction => {
        if (settings) {
            await updateSettings(transaction, settings);
        }
        for (const channel of channels) {
            await saveChannel(transaction, channel);
        }
        for (const item of items) {
            await saveItem(transaction, createItem(item));
        }
        await saveSales(
            transaction,
            sales.map(sale => completeSale(sale, transaction.now)),
        );
    });
