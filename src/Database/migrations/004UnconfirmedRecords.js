export const UNCONFIRMED_RECORDS_MIGRATION = [
    `CREATE TABLE unconfirmedRecords (
        tableName TEXT NOT NULL,
        id TEXT NOT NULL,
        transportName TEXT NOT NULL,
        receivedAtMs INTEGER NOT NULL,
        PRIMARY KEY (tableName, id)
    ) STRICT, WITHOUT ROWID`,
];
