// Entries are ordered by id, not by `at`, as the clock can move back.

const MAX_FAILURE_COUNT = 50;

/** `entry` is `{target, destination, at, status, isAutomatic, fileName?, message?, dataRevision?}`. */
export const addBackupLogEntry = async (executor, entry) => {
    await executor.query(
        `INSERT INTO backupLog (target, destination, at, status, isAutomatic, fileName, message, dataRevision)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
        [
            entry.target,
            entry.destination ?? null,
            entry.at,
            entry.status,
            Number(entry.isAutomatic),
            entry.fileName ?? null,
            entry.message ?? null,
            entry.dataRevision ?? null,
        ],
    );
    await executor.query(
        `DELETE FROM backupLog WHERE id IN (
            SELECT id FROM backupLog WHERE status = 'failed' ORDER BY id DESC LIMIT -1 OFFSET ?
         )`,
        [MAX_FAILURE_COUNT],
    );
};

export const deleteBackupLogEntry = (executor, id) =>
    executor.query("DELETE FROM backupLog WHERE id = ?", [id]);

const selectEntries = (executor, condition, parameters, limit = -1) =>
    executor.query(`SELECT * FROM backupLog WHERE ${condition} ORDER BY id DESC LIMIT ?`, [
        ...parameters,
        limit,
    ]);

const selectLastEntry = async (executor, condition, parameters = []) =>
    (await selectEntries(executor, condition, parameters, 1))[0] ?? null;

const AT_DESTINATION = "target = ? AND destination = ?";

export const getLastAttempt = (executor, target, destination) =>
    selectLastEntry(executor, AT_DESTINATION, [target, destination]);

export const getLastBackup = (executor, target, destination) =>
    selectLastEntry(executor, `${AT_DESTINATION} AND status = 'ok'`, [target, destination]);

export const getLastBackupToAnyTarget = executor => selectLastEntry(executor, "status = 'ok'");

/** Returns the automatic backups that this device made at a destination, newest first. */
export const listAutomaticBackups = (executor, target, destination) =>
    selectEntries(executor, `${AT_DESTINATION} AND status = 'ok' AND isAutomatic = 1`, [
        target,
        destination,
    ]);

/** Returns each target's last undismissed automatic failure; `isResolved` if a backup followed. */
export const listUndismissedFailures = async executor => {
    const rows = await executor.query(
        `SELECT target, message, max(id) AS id FROM backupLog
         WHERE status = 'failed' AND isAutomatic = 1 AND isDismissed = 0
         GROUP BY target ORDER BY target DESC`,
    );
    return Promise.all(
        rows.map(async ({ target, message, id }) => {
            const condition = "target = ? AND status = 'ok' AND id > ?";
            const laterBackup = await selectLastEntry(executor, condition, [target, id]);
            return { targetId: target, message, isResolved: laterBackup !== null };
        }),
    );
};

export const dismissFailures = (executor, target) =>
    executor.query("UPDATE backupLog SET isDismissed = 1 WHERE target = ? AND status = 'failed'", [
        target,
    ]);
