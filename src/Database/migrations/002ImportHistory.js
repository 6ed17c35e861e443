export const IMPORT_HISTORY_MIGRATION = [
    "CREATE INDEX salesByOrder ON sales (orderId) WHERE orderId IS NOT NULL",

    `CREATE TABLE importMappings (
        headerSignature TEXT PRIMARY KEY,
        target TEXT NOT NULL,
        columnMap TEXT NOT NULL,
        dateOrder TEXT,
        decimalMark TEXT
    ) STRICT`,

    `CREATE TABLE importHistory (
        id INTEGER PRIMARY KEY,
        importedAt TEXT NOT NULL,
        fileName TEXT NOT NULL,
        layoutId TEXT NOT NULL,
        target TEXT NOT NULL,
        addedCount INTEGER NOT NULL,
        skippedCount INTEGER NOT NULL,
        failedCount INTEGER NOT NULL,
        canUndo INTEGER NOT NULL,
        undoneAt TEXT
    ) STRICT`,

    // JSON: the written ids, each one's `updatedAt` unless it is the epoch, and the replaced records.
    `CREATE TABLE importUndoChunks (
        id INTEGER PRIMARY KEY,
        tableName TEXT NOT NULL,
        ids TEXT NOT NULL,
        versions TEXT NOT NULL,
        previousRecords TEXT NOT NULL
    ) STRICT`,
];
