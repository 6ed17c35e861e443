import fc from "fast-check";
import { createTestPlatform } from "../../dev/testing/createTestPlatform";
import { openSeededDatabase } from "../../dev/testing/openSeededDatabase";
import { applyRemoteRecords, NEXT_UPDATED_AT, updateRecords } from "./recordWriter";
import { getSale } from "./salesRepository";
import { SALES_TABLE } from "./tables";

const CREATED_AT = "2027-01-10T12:00:00.000Z";

let platform;
let database;

beforeEach(async () => {
    platform = createTestPlatform();
    platform.clock.setTime(CREATED_AT);
    database = await openSeededDatabase({ sales: [{ id: "sale" }] }, platform);
});

const editNote = transaction => updateRecords(transaction, SALES_TABLE, ["sale"], { note: "edit" });

const applyVersion = async fields => {
    const record = { ...(await getSale(database, "sale")), note: "remote", ...fields };
    return database.transaction(transaction =>
        applyRemoteRecords(transaction, SALES_TABLE, [record]),
    );
};

test("an edit is dated now", async () => {
    platform.clock.advance(5000);
    await database.transaction(editNote);
    expect((await getSale(database, "sale")).updatedAt).toBe("2027-01-10T12:00:05.000Z");
});

test("an edit beats its previous version after the clock moved back", async () => {
    platform.clock.setTime("2026-01-01T00:00:00Z");
    await database.transaction(editNote);
    expect((await getSale(database, "sale")).updatedAt).toBe("2027-01-10T12:00:00.001Z");
});

test("SQL advances any instant by exactly one millisecond", async () => {
    await fc.assert(
        fc.asyncProperty(fc.integer({ min: 0, max: 4e12 }), async timeMs => {
            const [{ next }] = await database.query(
                `SELECT ${NEXT_UPDATED_AT} AS next FROM (SELECT ? AS updatedAt)`,
                ["", new Date(timeMs).toISOString()],
            );
            expect(next).toBe(new Date(timeMs + 1).toISOString());
        }),
        { seed: 1, numRuns: 1000 },
    );
});

test.each([
    ["a later time", { updatedAt: "2027-01-10T12:00:00.001Z", deviceId: "!" }, "remote"],
    ["an earlier time", { updatedAt: "2027-01-10T11:59:59.999Z", deviceId: "~" }, null],
    ["the same time and a greater device id", { deviceId: "~" }, "remote"],
    ["the same time and a lesser device id", { deviceId: "!" }, null],
])("a remote version with %s leaves the winner's note", async (description, version, expected) => {
    await applyVersion(version);
    expect((await getSale(database, "sale")).note).toBe(expected);
});

test("a remote version that loses notifies no listener", async () => {
    const listener = jest.fn();
    database.subscribe(listener);
    await applyVersion({ deviceId: "!" });
    expect(listener).not.toHaveBeenCalled();
});

test("a transaction that throws writes nothing", async () => {
    const failedWork = database.transaction(async transaction => {
        await editNote(transaction);
        throw new Error("interrupted");
    });
    await expect(failedWork).rejects.toThrow("interrupted");
    expect((await getSale(database, "sale")).note).toBeNull();
});
