import { setImmediate } from "node:timers/promises";

import { createSqlite } from "./createSqlite";

/** Like react-native-nitro-sqlite, refuses to open a name twice or to close while busy. */
const createFixture = () => {
    const library = { isOpen: false, pendingCount: 0, statements: [], error: null };
    const sqlite = createSqlite(({ name }) => {
        if (library.isOpen) {
            throw new Error(`Database ${name} is already open`);
        }
        library.isOpen = true;
        return {
            executeAsync: async (sql, parameters) => {
                library.pendingCount += 1;
                await setImmediate();
                library.pendingCount -= 1;
                if (library.error) {
                    throw library.error;
                }
                library.statements.push(sql);
                return { rows: { _array: [{ value: parameters?.[0] }] } };
            },
            close: () => {
                if (library.pendingCount > 0) {
                    throw new Error(`Database ${name} is busy`);
                }
                library.isOpen = false;
            },
        };
    });
    return { library, sqlite };
};

test("a new connection keeps temporary data in memory", async () => {
    const { library, sqlite } = createFixture();

    await sqlite.openConnection("sales.db");

    expect(library.statements).toEqual(["PRAGMA temp_store = MEMORY"]);
});

test("query resolves to a plain array of rows", async () => {
    const connection = await createFixture().sqlite.openConnection("sales.db");

    await expect(connection.query("SELECT ? AS value", [7])).resolves.toEqual([{ value: 7 }]);
});

test("close waits for a pending statement", async () => {
    const { library, sqlite } = createFixture();
    const connection = await sqlite.openConnection("sales.db");

    await Promise.all([connection.query("VACUUM"), connection.close()]);

    expect(library.isOpen).toBe(false);
});

test("a name can be opened again after opening it failed", async () => {
    const { library, sqlite } = createFixture();
    library.error = new Error("disk I/O error");
    await expect(sqlite.openConnection("sales.db")).rejects.toThrow("disk I/O error");
    library.error = null;

    await expect(sqlite.openConnection("sales.db")).resolves.toHaveProperty("query");
});
