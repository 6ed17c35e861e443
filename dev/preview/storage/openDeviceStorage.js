import { showDialog } from "../standIns/showDialog";

const LOCK_NOTICE_DELAY_MS = 3000;
const FILE_METHODS = [
    ...["exists", "getSize", "readBytes", "writeBytes", "writeText", "appendText"],
    ...["copy", "move", "remove", "listNames"],
];

const startWorker = () => {
    const worker = new Worker(new URL("./storageWorker.js", import.meta.url), { type: "module" });
    const pendingCalls = new Map();
    let nextCallId = 0;

    worker.onmessage = ({ data: { callId, result, errorMessage } }) => {
        const { resolve, reject } = pendingCalls.get(callId);
        pendingCalls.delete(callId);
        if (errorMessage === undefined) {
            resolve(result);
        } else {
            reject(new Error(errorMessage));
        }
    };

    return (method, ...parameters) =>
        new Promise((resolve, reject) => {
            const callId = nextCallId++;
            pendingCalls.set(callId, { resolve, reject });
            worker.postMessage({ callId, method, parameters });
        });
};

/** Shows a notice while another tab holds the storage. Returns the function that removes it. */
const scheduleLockNotice = storageName => {
    const controller = new AbortController();
    const timer = setTimeout(async () => {
        const { pending } = await navigator.locks.query();
        if (pending.some(lock => lock.name === storageName)) {
            showDialog({
                title: "This device is open in another tab",
                content: ["Close that tab, or add ?device=NAME to this address."],
                signal: controller.signal,
            });
        }
    }, LOCK_NOTICE_DELAY_MS);

    return () => {
        clearTimeout(timer);
        controller.abort();
    };
};

/** Opens the `sqlite` and `files` members of one device, which a worker keeps in OPFS. */
export const openDeviceStorage = async (storageName, shouldReset) => {
    const callWorker = startWorker();
    await callWorker("initialize", storageName, shouldReset).finally(
        scheduleLockNotice(storageName),
    );

    const files = { databaseDirectory: "/databases", cacheDirectory: "/cache" };
    for (const method of FILE_METHODS) {
        files[method] = (...parameters) => callWorker(method, ...parameters);
    }

    const openConnection = async name => {
        const path = `${files.databaseDirectory}/${name}`;
        await callWorker("openConnection", path);
        return {
            query: (sql, parameters = []) => callWorker("query", path, sql, parameters),
            close: () => callWorker("closeConnection", path),
        };
    };

    return { sqlite: { openConnection }, files };
};
