// Device state is JSON by key. It never syncs and is never restored.

export const getDeviceValue = async (executor, key) => {
    const [row] = await executor.query("SELECT value FROM deviceState WHERE key = ?", [key]);
    return row ? JSON.parse(row.value) : null;
};

export const setDeviceValue = (executor, key, value) =>
    executor.query("INSERT OR REPLACE INTO deviceState (key, value) VALUES (?, ?)", [
        key,
        JSON.stringify(value),
    ]);

const getCounter = async (executor, key) => (await getDeviceValue(executor, key)) ?? 0;

const advanceCounter = async (transaction, key, step) => {
    const previous = await getCounter(transaction, key);
    await setDeviceValue(transaction, key, previous + step);
    return previous;
};

/** Returns a number that grows with every commit that changes a synced record, pulled ones too. */
export const getDataRevision = executor => getCounter(executor, "dataRevision");

export const advanceDataRevision = transaction => advanceCounter(transaction, "dataRevision", 1);

/** Returns the `changeSequence` of this device's latest change; the first change has 1. */
export const getLastChangeSequence = executor => getCounter(executor, "lastChangeSequence");

/** Reserves `count` consecutive change sequence numbers and returns the first. */
export const reserveChangeSequences = async (transaction, count) =>
    (await advanceCounter(transaction, "lastChangeSequence", count)) + 1;
