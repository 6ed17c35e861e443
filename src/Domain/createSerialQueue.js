/**
 * Returns `enqueue(task)`, which runs asynchronous tasks one at a time in call order and settles
 * with each task's own result. A task that awaits `enqueue` of the same queue deadlocks.
 */
export const createSerialQueue = () => {
    let lastTask = Promise.resolve();

    return task => {
        const result = lastTask.then(() => task());
        lastTask = result.catch(() => {});
        return result;
    };
};
