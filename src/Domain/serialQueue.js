/** Returns `enqueue(task)`, which runs asynchronous tasks one at a time, in order. */
export const createSerialQueue = () => {
    let lastTask = Promise.resolve();
    return task => {
        const result = lastTask.then(task);
        lastTask = result.catch(() => {});
        return result;
    };
};
