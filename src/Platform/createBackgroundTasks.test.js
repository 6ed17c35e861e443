import { createBackgroundTasks, registerHeadlessTask } from "./createBackgroundTasks";

let backgroundFetch;

beforeEach(() => {
    backgroundFetch = { configure: jest.fn(), registerHeadlessTask: jest.fn(), finish: jest.fn() };
});

const registerTask = async runTask => {
    await createBackgroundTasks(backgroundFetch).register(runTask);
    const [, emitEvent, emitTimeout] = backgroundFetch.configure.mock.lastCall;
    return { emitEvent, emitTimeout };
};

const emitHeadlessEvent = (runTask, event) => {
    registerHeadlessTask(backgroundFetch, runTask);
    const [handleEvent] = backgroundFetch.registerHeadlessTask.mock.lastCall;
    return handleEvent(event);
};

test("an event is finished only after its task", async () => {
    const { emitEvent } = await registerTask(async () => {});

    const completion = emitEvent("task-1");
    expect(backgroundFetch.finish).not.toHaveBeenCalled();
    await completion;

    expect(backgroundFetch.finish).toHaveBeenCalledWith("task-1");
});

test("an event is finished when its task fails", async () => {
    const { emitEvent } = await registerTask(() => Promise.reject(new Error("disk full")));

    await expect(emitEvent("task-1")).rejects.toThrow("disk full");

    expect(backgroundFetch.finish).toHaveBeenCalledWith("task-1");
});

test("a timeout finishes the event", async () => {
    const { emitTimeout } = await registerTask(jest.fn());

    emitTimeout("task-1");

    expect(backgroundFetch.finish).toHaveBeenCalledWith("task-1");
});

test("register resolves when background refresh is turned off", async () => {
    backgroundFetch.configure.mockRejectedValue(new Error("STATUS_DENIED"));

    const registration = createBackgroundTasks(backgroundFetch).register(jest.fn());

    await expect(registration).resolves.toBeUndefined();
});

test.each([
    ["event runs the task", false, 1],
    ["timeout skips the task", true, 0],
])("a headless %s and is finished", async (_, timeout, expectedRunCount) => {
    const runTask = jest.fn();

    await emitHeadlessEvent(runTask, { taskId: "task-1", timeout });

    expect(runTask).toHaveBeenCalledTimes(expectedRunCount);
    expect(backgroundFetch.finish).toHaveBeenCalledWith("task-1");
});
