import { UserFacingError } from "../Domain/errors";
import { runTransaction } from "./runTransaction";
import { RECORDS_MIGRATION } from "./migrations/001Records";
import { IMPORT_HISTORY_MIGRATION } from "./migrations/002ImportHistory";
import { BACKUP_LOG_MIGRATION } from "./migrations/003BackupLog";
import { UNCONFIRMED_RECORDS_MIGRATION } from "./migrations/004UnconfirmedRecords";

/** Each migration is a list of single statements. A released one never changes. */
const MIGRATIONS = [
    RECORDS_MIGRATION,
    IMPORT_HISTORY_MIGRATION,
    BACKUP_LOG_MIGRATION,
    UNCONFIRMED_RECORDS_MIGRATION,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

/** "MGBK" in the file header; tells this app's databases from any other SQLite file. */
export const APPLICATION_ID = 0x4d47424b;

const getSchemaVersion = async connection => {
    const [{ user_version: schemaVersion }] = await connection.query("PRAGMA user_version", []);
    return schemaVersion;
};

/** Brings the database behind a platform `connection` to SCHEMA_VERSION in one transaction. */
export const migrateDatabase = async connection => {
    const schemaVersion = await getSchemaVersion(connection);
    if (schemaVersion > SCHEMA_VERSION) {
        throw new UserFacingError(
            "newer-schema",
            "Your data was saved by a newer version of Marginbook. Update the app to open it.",
        );
    }
    if (schemaVersion === SCHEMA_VERSION) {
        return;
    }
    const statements = [
        ...MIGRATIONS.slice(schemaVersion).flat(),
        `PRAGMA application_id = ${APPLICATION_ID}`,
        `PRAGMA user_version = ${SCHEMA_VERSION}`,
    ];
    await runTransaction(connection, async () => {
        for (const statement of statements) {
            await connection.query(statement, []);
        }
    });
};
