import { createSerialQueue } from "../Domain/createSerialQueue";

/** Adapts react-native-nitro-sqlite's `open`. */
export const createSqlite = openDatabase => ({
    openConnection: async name => {
        const database = openDatabase({ name });
        // The library's `close` is synchronous and throws while a statement is pending.
        const enqueue = createSerialQueue();
        const query = (sql, parameters) =>
            enqueue(async () => (await database.executeAsync(sql, parameters)).rows._array);
        const close = () => enqueue(() => database.close());

        try {
            // Some Android versions give SQLite no temporary directory for sorts and VACUUM.
            await query("PRAGMA temp_store = MEMORY");
        } catch (error) {
            await close();
            throw error;
        }
        return { query, close };
    },
});
