export const BACKUP_LOG_MIGRATION = [
    // `destination` is the directory URI or the cloud account id, if there was one at the time.
    `CREATE TABLE backupLog (
        id INTEGER PRIMARY KEY AUTOINCREMENT,
        target TEXT NOT NULL,
        destination TEXT,
        at TEXT NOT NULL,
        fileName TEXT,
        status TEXT NOT NULL,
        message TEXT,
        dataRevision INTEGER,
        isAutomatic INTEGER NOT NULL,
        isDismissed INTEGER NOT NULL DEFAULT 0
    ) STRICT`,
];
