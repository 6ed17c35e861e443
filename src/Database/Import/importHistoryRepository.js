import { UserFacingError } from "../../Domain/errors";
import { EPOCH } from "../../Domain/records";
import { ITEMS_TABLE, SALES_TABLE } from "../tables";

const MAX_LISTED_IMPORTS = 200;

const toHistoryEntry = row => ({ ...row, canUndo: row.canUndo === 1 });

export const addImportToHistory = async (transaction, entry) => {
    const row = { ...entry, canUndo: Number(entry.canUndo) };
    const columns = Object.keys(row);
    const [inserted] = await transaction.query(
        `INSERT INTO importHistory (${columns.join(", ")})
         VALUES (${columns.map(() => "?").join(", ")}) RETURNING *`,
        Object.values(row),
    );
    return toHistoryEntry(inserted);
};

/** Returns the imports made on this device, newest first. At most one has `canUndo`. */
export const listImportHistory = async executor => {
    const rows = await executor.query("SELECT * FROM importHistory ORDER BY id DESC LIMIT ?", [
        MAX_LISTED_IMPORTS,
    ]);
    return rows.map(toHistoryEntry);
};

export const clearUndoData = async transaction => {
    await transaction.query("DELETE FROM importUndoChunks");
    await transaction.query("UPDATE importHistory SET canUndo = 0 WHERE canUndo = 1");
};

/** Notes the `ids` just written to `table`, their `versions`, and the records that they replaced. */
export const saveUndoChunk = (transaction, table, { ids, versions, previousRecords }) =>
    transaction.query(
        "INSERT INTO importUndoChunks (tableName, ids, versions, previousRecords) VALUES (?, ?, ?, ?)",
        [table.name, ...[ids, versions, previousRecords].map(value => JSON.stringify(value))],
    );

export const listUndoChunkIds = async (executor, table) => {
    const rows = await executor.query(
        "SELECT id FROM importUndoChunks WHERE tableName = ? ORDER BY id DESC",
        [table.name],
    );
    return rows.map(row => row.id);
};

export const getUndoChunk = async (executor, chunkId) => {
    const [row] = await executor.query(
        "SELECT ids, versions, previousRecords FROM importUndoChunks WHERE id = ?",
        [chunkId],
    );
    return {
        ids: JSON.parse(row.ids),
        versions: JSON.parse(row.versions),
        previousRecords: JSON.parse(row.previousRecords),
    };
};

/** Counts the live records of the undoable import whose version is no longer the one it wrote. */
export const countEditsSinceImport = async executor => {
    let editedCount = 0;
    for (const table of [SALES_TABLE, ITEMS_TABLE]) {
        const [{ recordCount }] = await executor.query(
            `SELECT count(*) AS recordCount
             FROM importUndoChunks AS chunk
             CROSS JOIN json_each(chunk.ids) AS written
             CROSS JOIN ${table.name} AS record ON record.id = written.value
             WHERE chunk.tableName = ? AND record.deleted = 0
               AND record.updatedAt <> coalesce(chunk.versions ->> ('$.' || json_quote(record.id)), ?)`,
            [table.name, EPOCH],
        );
        editedCount += recordCount;
    }
    return editedCount;
};

/** Throws "not-undoable" unless `importId` is the import that the undo data belongs to. */
export const markImportUndone = async (transaction, importId) => {
    const rows = await transaction.query(
        "UPDATE importHistory SET undoneAt = ? WHERE id = ? AND canUndo = 1 RETURNING id",
        [transaction.now, importId],
    );
    if (rows.length === 0) {
        throw new UserFacingError("not-undoable", "Only the latest import can be undone.");
    }
    await clearUndoData(transaction);
};
