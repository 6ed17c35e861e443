const SYNC_COLUMNS = `
    updatedAt TEXT NOT NULL,
    deviceId TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    changeSequence INTEGER`;

/** With these, an index by name answers totals and rankings without reading the table. */
const RANKING_COLUMNS = "soldAt, amountScaled, profitScaled, quantityScaled, recordType";

export const RECORDS_MIGRATION = [
    `CREATE TABLE sales (
        id TEXT NOT NULL UNIQUE,
        itemKey TEXT NOT NULL,
        customerKey TEXT NOT NULL,
        channelKey TEXT NOT NULL,
        noteKey TEXT NOT NULL,
        ${SYNC_COLUMNS},
        soldAt TEXT NOT NULL,
        recordType TEXT NOT NULL,
        amountScaled INTEGER NOT NULL,
        profitScaled INTEGER NOT NULL,
        quantityScaled INTEGER NOT NULL,
        feesScaled INTEGER NOT NULL,
        shippingScaled INTEGER NOT NULL,
        isCostMissing INTEGER NOT NULL,
        itemId TEXT,
        itemName TEXT NOT NULL,
        quantity TEXT NOT NULL,
        unitPrice TEXT NOT NULL,
        unitCost TEXT NOT NULL,
        fees TEXT NOT NULL,
        shipping TEXT NOT NULL,
        customer TEXT,
        channel TEXT,
        orderId TEXT,
        createdAt TEXT NOT NULL,
        note TEXT,
        sourceRowKeys TEXT
    ) STRICT`,
    "CREATE INDEX salesByDate ON sales (soldAt, amountScaled, profitScaled) WHERE deleted = 0",
    `CREATE INDEX salesByItem ON sales (itemKey, ${RANKING_COLUMNS}) WHERE deleted = 0`,
    `CREATE INDEX salesByCustomer ON sales (customerKey, ${RANKING_COLUMNS}) WHERE deleted = 0`,
    `CREATE INDEX salesByChannel ON sales (channelKey, ${RANKING_COLUMNS}) WHERE deleted = 0`,
    "CREATE INDEX salesByAmount ON sales (amountScaled, soldAt) WHERE deleted = 0",
    "CREATE INDEX salesByProfit ON sales (profitScaled, soldAt) WHERE deleted = 0",
    "CREATE INDEX salesByChange ON sales (changeSequence) WHERE changeSequence IS NOT NULL",

    `CREATE TABLE items (
        id TEXT NOT NULL UNIQUE,
        nameKey TEXT NOT NULL,
        name TEXT NOT NULL,
        sku TEXT,
        defaultPrice TEXT,
        defaultCost TEXT,
        archived INTEGER NOT NULL,
        mergedIntoId TEXT,
        ${SYNC_COLUMNS}
    ) STRICT`,
    "CREATE INDEX itemsByChange ON items (changeSequence) WHERE changeSequence IS NOT NULL",

    `CREATE TABLE channels (
        id TEXT NOT NULL UNIQUE,
        name TEXT NOT NULL,
        feePercent TEXT NOT NULL,
        feeFixed TEXT NOT NULL,
        ${SYNC_COLUMNS}
    ) STRICT`,

    `CREATE TABLE settings (
        id TEXT NOT NULL UNIQUE,
        currencyCode TEXT NOT NULL,
        currencySymbol TEXT NOT NULL,
        decimals INTEGER NOT NULL,
        weekStart INTEGER NOT NULL,
        dateFormat TEXT NOT NULL,
        timeFormat TEXT NOT NULL,
        defaultEmail TEXT,
        defaultQuantity TEXT NOT NULL,
        defaultChannel TEXT,
        defaultItemId TEXT,
        isMonthlyReportEnabled INTEGER NOT NULL,
        monthlyReportDay INTEGER NOT NULL,
        monthlyReportFormat TEXT NOT NULL,
        ${SYNC_COLUMNS}
    ) STRICT`,

    "CREATE TABLE deviceState (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT",
];
