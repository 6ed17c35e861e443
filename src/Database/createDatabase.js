import { nanoid } from "nanoid";
import { createEmitter } from "../Domain/createEmitter";
import { createSerialQueue } from "../Domain/createSerialQueue";
import { advanceDataRevision, setDeviceValue } from "./deviceStateRepository";
import { runTransaction } from "./runTransaction";

/**
 * Wraps a platform `connection` so that queries and transactions run one at a time.
 * Repositories take either the database or a transaction; both have `query(sql, parameters)`.
 * Inside `transaction(work)`, use only the transaction: a call on the database would wait forever.
 */
export const createDatabase = ({ connection, deviceId, clock }) => {
    const enqueue = createSerialQueue();
    const commits = createEmitter();
    const query = (sql, parameters = []) => connection.query(sql, parameters);

    const runWork = async work => {
        const transaction = {
            query,
            deviceId,
            now: new Date(clock.getTime()).toISOString(),
            changes: { hasLocalChanges: false, hasRemoteChanges: false },
        };
        const hasChanges = () => Object.values(transaction.changes).includes(true);
        const result = await runTransaction(connection, async () => {
            const workResult = await work(transaction);
            if (hasChanges()) {
                await advanceDataRevision(transaction);
            }
            return workResult;
        });
        if (hasChanges()) {
            commits.emit(transaction.changes);
        }
        return result;
    };

    const replaceDeviceId = async () => {
        const newDeviceId = nanoid();
        await setDeviceValue(connection, "deviceId", newDeviceId);
        deviceId = newDeviceId;
    };

    return {
        getDeviceId: () => deviceId,
        /** For a database that was copied from another device; later changes carry the new id. */
        replaceDeviceId: () => enqueue(replaceDeviceId),
        query: (sql, parameters) => enqueue(() => query(sql, parameters)),
        transaction: work => enqueue(() => runWork(work)),
        /** Calls `listener({hasLocalChanges, hasRemoteChanges})` after synced records change. */
        subscribe: commits.subscribe,
        close: () => enqueue(() => connection.close()),
    };
};
