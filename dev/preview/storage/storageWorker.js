import initializeSqlite from "@sqlite.org/sqlite-wasm";
import { convertSqlParameter } from "../../standIns/convertSqlParameter";
import { createOpfsFiles } from "./createOpfsFiles";

// The pool cannot grow during a statement, which may need a journal and a VACUUM INTO target.
const SPARE_FILE_COUNT = 6;

const databasesByPath = new Map();
let pool;
let files;

/** Resolves once this worker holds the lock, which it keeps until it ends. */
const acquireLock = name =>
    new Promise(resolve => {
        navigator.locks.request(name, () => {
            resolve();
            return new Promise(() => {});
        });
    });

const getDatabase = path => {
    if (!databasesByPath.has(path)) {
        throw new Error(`Database "${path}" is not open`);
    }
    return databasesByPath.get(path);
};

// The phone's driver returns every INTEGER as a double.
const convertRow = row =>
    Object.fromEntries(
        Object.entries(row).map(([column, value]) => [
            column,
            typeof value === "bigint" ? Number(value) : value,
        ]),
    );

const methods = {
    initialize: async (storageName, shouldReset) => {
        const [sqlite] = await Promise.all([initializeSqlite(), acquireLock(storageName)]);
        pool = await sqlite.installOpfsSAHPoolVfs({
            directory: `${storageName}-databases`,
            clearOnInit: shouldReset,
        });
        files = await createOpfsFiles(pool, `${storageName}-files`, shouldReset);
    },
    openConnection: async path => {
        if (databasesByPath.has(path)) {
            throw new Error(`Database "${path}" is already open`);
        }
        if (await files.isPlainFile(path)) {
            throw new Error("file is not a database");
        }
        databasesByPath.set(path, new pool.OpfsSAHPoolDb(path));
    },
    query: (path, sql, parameters) => {
        const bind = parameters.length > 0 ? parameters.map(convertSqlParameter) : undefined;
        return getDatabase(path).selectObjects(sql, bind).map(convertRow);
    },
    closeConnection: path => {
        getDatabase(path).close();
        databasesByPath.delete(path);
    },
};

const answerCall = async ({ callId, method, parameters }) => {
    try {
        await pool?.reserveMinimumCapacity(pool.getFileCount() + SPARE_FILE_COUNT);
        const result = await (methods[method] ?? files[method])(...parameters);
        postMessage({ callId, result });
    } catch (error) {
        postMessage({ callId, errorMessage: error.message });
    }
};

let queue = Promise.resolve();
self.onmessage = ({ data }) => {
    queue = queue.then(() => answerCall(data));
};
