import { migrateBackupFile } from "../../Database/Backup/backupFile";
import { HEADER_BYTE_COUNT, parseDatabaseHeader } from "../../Database/Backup/databaseHeader";
import { APPLICATION_ID, SCHEMA_VERSION } from "../../Database/migrateDatabase";
import { UserFacingError } from "../../Domain/errors";

export const REFUSAL_MESSAGES = {
    "empty-file": "This file is empty",
    "not-a-backup": "This file is not a Marginbook backup",
    "newer-schema": "Backup made by a newer version",
    "incomplete-file": "This backup is incomplete",
    "damaged-file": "This backup is damaged",
};

/** SQLite's errors carry no code on the phone. */
const DAMAGE_PATTERN = /malformed|corrupt|not a database|no such (table|column)|unsupported file/i;

const createRefusal = (code, cause) => new UserFacingError(code, REFUSAL_MESSAGES[code], { cause });

const findHeaderProblem = (header, byteCount) => {
    if (byteCount === 0) {
        return "empty-file";
    }
    if (header?.applicationId !== APPLICATION_ID || header.schemaVersion < 1) {
        return "not-a-backup";
    }
    if (header.schemaVersion > SCHEMA_VERSION) {
        return "newer-schema";
    }
    return byteCount < header.byteCount ? "incomplete-file" : null;
};

/** Migrates the temporary `file` to the current schema, or rejects with why it cannot be restored. */
export const validateBackupFile = async (platform, file) => {
    const { files } = platform;
    const header = parseDatabaseHeader(await files.readBytes(file.path, HEADER_BYTE_COUNT));
    const problem = findHeaderProblem(header, await files.getSize(file.path));
    if (problem) {
        throw createRefusal(problem);
    }
    try {
        await migrateBackupFile(platform, file.name);
    } catch (error) {
        throw DAMAGE_PATTERN.test(error.message) ? createRefusal("damaged-file", error) : error;
    }
};
