const FAULT_KEY = "fault";

const FAULT_HANDLERS = {
    stall: () => new Promise(() => {}),
    fail: () => Promise.reject(new Error("disk I/O error")),
};

/**
 * Adds `setFault(fault)` to `sqlite`. With "stall" no query settles, with "fail" every query rejects,
 * and null ends the fault. It is kept in `store`, so it also applies to the next launch.
 */
export const addSqliteFaults = (sqlite, store) => ({
    setFault: fault => store.set(FAULT_KEY, fault),
    openConnection: async name => {
        const connection = await sqlite.openConnection(name);
        const query = (sql, parameters) =>
            (FAULT_HANDLERS[store.get(FAULT_KEY)] ?? connection.query)(sql, parameters);
        return { ...connection, query };
    },
});
