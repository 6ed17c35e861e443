import { describeObstacle } from "./reportMailMessages";

const PLAN = { address: "books@example.com", recipientStatus: "confirmed", month: "2026-12" };

const describeState = ({ plan, ...fields }) =>
    describeObstacle({
        ...{ isEnabled: true, isSharing: true, isOnline: true, serverState: {}, failure: null },
        plan: { ...PLAN, ...plan },
        ...fields,
    });

test("nothing is in the way of a confirmed address before the due date", () => {
    expect(describeState({})).toBeNull();
});

test("paused sharing leads to the Backup screen", () => {
    expect(describeState({ isSyncPaused: true }).actions).toEqual(["openBackup"]);
});

test("a cleared address asks for a new one", () => {
    expect(describeState({ plan: { address: null } }).actions).toEqual(["edit"]);
});

test.each([false, true])("an unconfirmed address is urgent only when due: %s", isDue => {
    expect(describeState({ plan: { recipientStatus: "pending", isDue } }).isUrgent).toBe(isDue);
});

test("a failed upload offers a retry and stays off the home screen", () => {
    const failure = { error: { code: "network" } };
    expect(describeState({ plan: { isDue: true }, failure })).toMatchObject({
        actions: ["retry"],
        isUrgent: false,
    });
});

test("a daily limit says when it lifts", () => {
    const failure = { error: { code: "confirmation_limit_reached", retryAfterSeconds: 3601 } };
    expect(describeState({ plan: { recipientStatus: null }, failure }).message).toContain(
        "2 hours",
    );
});
