import { randomUUID } from "node:crypto";
import { blockRequests, isServerRequest, setUpSyncTest } from "../../../dev/testing/setUpSyncTest";
import { syncDevices } from "../../../dev/testing/startSyncDevice";
import { waitUntil } from "../../../dev/testing/waitUntil";

const ID_TOKEN_LIFETIME_MS = 60 * 60 * 1000;

const context = setUpSyncTest();
const { cloud } = context;

const countSessions = (email = cloud.email) =>
    context.server.countSessions(cloud.describeAccount({ email }).accountId);

describe("the sharing switch", () => {
    test("nothing is sent while sharing is off", async () => {
        const phone = await context.addDevice();
        await phone.cloudAccounts.dropbox.connect();

        await phone.addSale({});
        await phone.sync.syncNow();

        expect(cloud.describeAccount(cloud).dropboxPaths).toEqual([]);
        expect(countSessions()).toBe(0);
    });

    test("sharing stays off when the sign-in is cancelled", async () => {
        const phone = await context.addSharingDevice({ email: null });

        expect(phone.sync.getStatus().isEnabled).toBe(false);
    });

    test("records from before sharing was turned on are sent", async () => {
        const phone = await context.addDevice();
        await phone.addSale({ id: "sale" });

        await phone.startSharing();

        expect(await (await context.addSharingDevice()).listSaleIds()).toEqual(["sale"]);
    });

    test("turning it on long after connecting signs in to Dropbox again", async () => {
        const phone = await context.addDevice();
        await phone.cloudAccounts.dropbox.connect();
        phone.platform.clock.advance(ID_TOKEN_LIFETIME_MS);

        await phone.startSharing();

        expect(countSessions()).toBe(1);
    });

    test("turning it off ends the server session", async () => {
        const phone = await context.addSharingDevice();

        await phone.sync.stopSharing();

        await waitUntil(() => countSessions() === 0);
        expect(phone.sync.getStatus().isEnabled).toBe(false);
    });

    test("sync starts on the next foreground after its tokens could not be read", async () => {
        const phone = await context.addSharingDevice();
        const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
        const { getValue } = phone.platform.secureStore;
        phone.platform.secureStore.getValue = key =>
            key.startsWith("cloudAuth") ? Promise.reject(new Error("locked")) : getValue(key);
        await phone.relaunch();
        await phone.addSale({});
        await phone.sync.syncNow();
        warn.mockRestore();

        phone.platform.secureStore.getValue = getValue;
        phone.platform.appState.setState("inactive");
        phone.platform.appState.setState("active");

        await waitUntil(() => phone.sync.getStatus().pendingCount === 0);
        expect(phone.sync.getStatus().requiredAction).toBeNull();
    });
});

describe("the status", () => {
    test("a save while online never counts as not synced", async () => {
        const phone = await context.addSharingDevice();
        const statuses = [];
        phone.sync.subscribe(status => statuses.push(status));

        await phone.addSale({});
        await phone.sync.syncNow();

        expect(statuses.some(status => status.pendingCount > 0)).toBe(true);
        expect(statuses.some(status => status.isBehind)).toBe(false);
    });

    test("a save while offline counts as not synced", async () => {
        const phone = await context.addSharingDevice();
        phone.platform.network.setOnline(false);

        await phone.addSale({});
        await phone.sync.syncNow();

        expect(phone.sync.getStatus()).toMatchObject({ isBehind: true, pendingCount: 2 });
    });

    test("a save that reached one transport counts as synced", async () => {
        const phone = await context.addSharingDevice();
        phone.interceptRequests(blockRequests(isServerRequest));

        await phone.addSale({});
        await phone.sync.syncNow();

        expect(phone.sync.getStatus()).toMatchObject({ isBehind: false, pendingCount: 0 });
    });

    test("a save counts as not synced while both transports hang", async () => {
        const phone = await context.addSharingDevice();
        phone.interceptRequests(() => new Promise(() => {}));

        await phone.addSale({});

        await waitUntil(() => phone.sync.getStatus().isBehind, 20_000);
        expect(phone.sync.getStatus().isUnreachable).toBe(false);
    });

    test("subscribers hear of a sync through the server but not of a failed one", async () => {
        const phone = await context.addSharingDevice();
        phone.platform.appState.setState("background");
        await phone.sync.syncNow();
        const listener = jest.fn();
        phone.sync.subscribeToServerSync(listener);

        await phone.sync.syncNow();
        phone.interceptRequests(blockRequests(isServerRequest));
        await phone.sync.syncNow();

        expect(listener).toHaveBeenCalledTimes(1);
    });
});

describe("the server session", () => {
    const addDeviceWithLostSession = async () => {
        const phone = await context.addSharingDevice();
        phone.platform.clock.advance(ID_TOKEN_LIFETIME_MS);
        context.server.loseDatabase();
        await phone.sync.syncNow();
        return phone;
    };

    test("an expired access token is renewed", async () => {
        const phone = await context.addSharingDevice();
        phone.platform.clock.advance(ID_TOKEN_LIFETIME_MS);

        context.server.expireAccessTokens();
        await phone.sync.syncNow();

        expect(phone.getTransportStatus("server").error).toBeNull();
    });

    test("a refusal that renewal cannot fix asks the seller to reconnect", async () => {
        const phone = await addDeviceWithLostSession();

        expect(phone.sync.getStatus().requiredAction).toBe("reconnect");
    });

    test("reconnecting resumes sync through the server", async () => {
        const phone = await addDeviceWithLostSession();

        await phone.sync.reconnect();
        await phone.sync.syncNow();

        expect(phone.sync.getStatus().requiredAction).toBeNull();
        expect(phone.getTransportStatus("server").error).toBeNull();
    });

    test("a revoked Dropbox token ends the session and asks to reconnect", async () => {
        const phone = await context.addSharingDevice();

        cloud.revokeTokens({ email: cloud.email });
        await phone.sync.syncNow();

        await waitUntil(() => countSessions() === 0);
        expect(phone.sync.getStatus().requiredAction).toBe("reconnect");
    });
});

describe("a different account", () => {
    let phone, otherEmail;

    beforeEach(async () => {
        const [first, second] = await context.addSharingPair();
        await first.addSale({ id: "own" });
        await second.addSale({ id: "pulled" });
        await syncDevices(first, second);
        phone = first;
        otherEmail = `${randomUUID()}@example.com`;
        phone.platform.oauth.email = otherEmail;
        await phone.cloudAccounts.dropbox.connect();
        await phone.sync.syncNow();
    });

    const expectNothingSent = () => {
        expect(cloud.describeAccount({ email: otherEmail }).dropboxPaths).toEqual([]);
        expect(countSessions(otherEmail)).toBe(0);
    };

    test("gets nothing before the seller agrees", async () => {
        await phone.addSale({});
        await phone.sync.syncNow();

        expect(phone.sync.getStatus().requiredAction).toBe("confirm-account");
        expectNothingSent();
    });

    test("gets nothing when the seller declines, which turns sharing off", async () => {
        await phone.sync.startSharing(() => false);
        await phone.sync.syncNow();

        expect(phone.sync.getStatus().isEnabled).toBe(false);
        expectNothingSent();
    });

    test("gets every record when the seller agrees", async () => {
        await phone.startSharing();

        const otherDevice = await context.addSharingDevice({ email: otherEmail });
        expect(await otherDevice.listSaleIds()).toEqual(["own", "pulled"]);
    });

    test("replaces the first one, which gets no later change", async () => {
        await phone.startSharing();

        await phone.addSale({ id: "later" });
        await phone.sync.syncNow();

        expect(await (await context.addSharingDevice()).listSaleIds()).toEqual(["own", "pulled"]);
    });
});

describe("deleting the server data", () => {
    test("turns sharing off on every device and keeps their records", async () => {
        const [phone, tablet] = await context.addSharingPair();
        await phone.addSale({ id: "sale" });
        await syncDevices(phone, tablet);

        await phone.sync.deleteServerData();
        await tablet.sync.syncNow();

        for (const device of [phone, tablet]) {
            const expectedStatus = { isEnabled: false, isServerDataDeleted: true };
            expect(device.sync.getStatus()).toMatchObject(expectedStatus);
            expect(await device.listSaleIds()).toEqual(["sale"]);
        }
    });

    test("works after sharing was turned off", async () => {
        const [phone, tablet] = await context.addSharingPair();
        await phone.sync.stopSharing();

        await phone.sync.deleteServerData();
        await tablet.sync.syncNow();

        expect(tablet.sync.getStatus().isServerDataDeleted).toBe(true);
    });

    test("leaves sharing on when the server cannot be reached", async () => {
        const phone = await context.addSharingDevice();
        phone.interceptRequests(blockRequests(isServerRequest));

        await expect(phone.sync.deleteServerData()).rejects.toMatchObject({ code: "network" });

        expect(phone.sync.getStatus().isEnabled).toBe(true);
    });
});
