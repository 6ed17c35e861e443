import { describeSyncStatus } from "../../Services/Sync/describeSyncStatus";
import { describeBadge, describeOverview, describeSharing } from "./syncMessages";

const ACCOUNT = { state: "connected", accountId: "shop", email: "seller@example.com" };
const IDLE_TRANSPORT = {
    ...{ isRunning: false, progress: null, error: null, needsUpdate: false },
    ...{ lastSyncAt: "2027-01-10T19:35:00.000Z", rejectedRecords: [], skippedKeys: [] },
};
const FAILED = { error: { code: "network" } };

const createStatus = ({ server, dropbox, ...facts }) =>
    describeSyncStatus({
        sharing: { isEnabled: true, accountId: "shop" },
        account: ACCOUNT,
        transports: [server, dropbox].map(fields => ({ ...IDLE_TRANSPORT, ...fields })),
        ...{ pendingCount: 0, isOverdue: false, isOnline: true, hasServer: true },
        ...facts,
    });

test.each([
    {
        state: "synced",
        facts: {},
        expected: [undefined, "Synced just now", "Everything is synced"],
    },
    {
        state: "a change on its way",
        facts: { pendingCount: 1, server: { isRunning: true } },
        expected: [undefined, "Synced just now", "Everything is synced"],
    },
    {
        state: "offline without changes",
        facts: { isOnline: false },
        expected: [undefined, "Last synced just now", "You’re offline"],
    },
    {
        state: "changes that both transports failed to take",
        facts: { pendingCount: 2, server: FAILED, dropbox: FAILED },
        expected: ["Not synced", "Not synced · 2 changes waiting", "2 changes waiting"],
    },
    {
        state: "a long transfer",
        facts: { server: { isRunning: true, progress: 0.4 }, dropbox: FAILED },
        expected: ["Syncing… 40%", "Syncing… 40%", "Syncing your records"],
    },
    {
        state: "a long transfer that the other transport has finished",
        facts: { dropbox: { isRunning: true, progress: 0.4 } },
        expected: [undefined, "Synced just now", "Everything is synced"],
    },
    {
        state: "a different account",
        facts: { account: { ...ACCOUNT, accountId: "other" } },
        expected: ["Sync paused", "Sync paused", "A different Dropbox account is connected"],
    },
    {
        state: "a newer change file",
        facts: { dropbox: { needsUpdate: true } },
        expected: ["Update to sync", "Update to sync", "Update Marginbook"],
    },
])("the badge, the switch and the sheet describe $state", ({ facts, expected }) => {
    const status = createStatus(facts);

    expect([
        describeBadge(status)?.label,
        describeSharing(status, () => "just now").text,
        describeOverview(status).title,
    ]).toEqual(expected);
});
