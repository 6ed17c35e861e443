import { createSerialQueue } from "./createSerialQueue";

test("a task starts only after the previous task has finished", async () => {
    const enqueue = createSerialQueue();
    const events = [];
    const runTask = async name => {
        events.push(`${name} started`);
        await Promise.resolve();
        events.push(`${name} finished`);
    };

    await Promise.all([enqueue(() => runTask("first")), enqueue(() => runTask("second"))]);

    expect(events).toEqual([
        "first started",
        "first finished",
        "second started",
        "second finished",
    ]);
});

test("a rejected task rejects only its own caller", async () => {
    const enqueue = createSerialQueue();

    const first = enqueue(() => Promise.reject(new Error("disk full")));
    const second = enqueue(async () => "saved");

    await expect(first).rejects.toThrow("disk full");
    await expect(second).resolves.toBe("saved");
});
