import Database from "better-sqlite3";
import { convertSqlParameter } from "../standIns/convertSqlParameter";

const MAX_CACHED_STATEMENT_COUNT = 500;
const FUNCTIONS_MISSING_ON_PHONES = "ceil ceiling exp floor ln log mod pow power sqrt trunc".split(
    " ",
);

const openDatabaseFile = path => {
    const database = new Database(path);
    database.pragma("foreign_keys = OFF");
    for (const name of FUNCTIONS_MISSING_ON_PHONES) {
        database.function(name, { varargs: true }, () => {
            throw new Error(`no such function: ${name}`);
        });
    }
    return database;
};

/** Opens the file at `path` as a connection that behaves like the phone's. */
export const openSqliteFile = path => {
    const database = openDatabaseFile(path);
    const statementsBySql = new Map();

    const prepareStatement = sql => {
        // Some pragmas take effect when they are prepared, so a cached one would do nothing.
        if (/^\s*pragma/i.test(sql)) {
            return database.prepare(sql);
        }
        if (!statementsBySql.has(sql)) {
            if (statementsBySql.size >= MAX_CACHED_STATEMENT_COUNT) {
                statementsBySql.clear();
            }
            statementsBySql.set(sql, database.prepare(sql));
        }
        return statementsBySql.get(sql);
    };

    return {
        query: async (sql, parameters = []) => {
            const values = parameters.map(convertSqlParameter);
            try {
                const statement = prepareStatement(sql);
                if (statement.reader) {
                    return statement.all(...values);
                }
                statement.run(...values);
                return [];
            } catch (error) {
                // The phone's errors carry a message and no SQLite code.
                throw new Error(error.message);
            }
        },
        close: async () => {
            database.close();
        },
    };
};

/** Control: `closeAll()` drops every connection, as the end of the process does. */
export const createNodeSqlite = databaseDirectory => {
    const connectionsByName = new Map();

    return {
        openConnection: async name => {
            if (connectionsByName.has(name)) {
                throw new Error(`Database "${name}" is already open`);
            }
            const { query, close } = openSqliteFile(`${databaseDirectory}/${name}`);
            const connection = {
                query,
                close: () => {
                    if (connectionsByName.get(name) === connection) {
                        connectionsByName.delete(name);
                    }
                    return close();
                },
            };
            connectionsByName.set(name, connection);
            return connection;
        },
        closeAll: () => Promise.all([...connectionsByName.values()].map(({ close }) => close())),
    };
};
