/** Control: `run()` calls the registered task, as the system does from time to time. */
export const createBackgroundTasks = () => {
    let registeredTask = null;

    return {
        register: async runTask => {
            registeredTask = runTask;
        },
        run: async () => {
            if (registeredTask === null) {
                throw new Error("No background task is registered");
            }
            await registeredTask();
        },
    };
};
