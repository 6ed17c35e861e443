import { createNetworkError } from "../../../dev/standIns/createNetwork";
import {
    blockRequests,
    isDropboxRequest,
    isServerRequest,
    setUpSyncTest,
} from "../../../dev/testing/setUpSyncTest";
import { syncDevices } from "../../../dev/testing/startSyncDevice";
import { waitUntil } from "../../../dev/testing/waitUntil";
import { getDataRevision, getLastChangeSequence } from "../../Database/deviceStateRepository";
import { RELAY_DELAY_MS } from "./createSyncEngine";

const context = setUpSyncTest();

const isPush = request => /sync\/push|files\/upload/.test(request.url);
const createSales = (count, fields) =>
    Array.from({ length: count }, (_, index) => ({ id: `sale-${index}`, ...fields }));

const expectSaleToArrive = async device => {
    await waitUntil(async () => (await device.listSales()).length > 0);
    expect(await device.listSaleIds()).toEqual(["sale"]);
};

/** Adds a sharing device that cannot reach the transport whose requests `isBlocked` selects. */
const addPartlyConnectedDevice = async isBlocked => {
    const device = await context.addDevice();
    await device.cloudAccounts.dropbox.connect();
    device.interceptRequests(blockRequests(isBlocked));
    await device.startSharing();
    return device;
};

describe("triggers", () => {
    let phone, tablet;

    beforeEach(async () => {
        [phone, tablet] = await context.addSharingPair();
    });

    const addSaleUnseenByTablet = async () => {
        await phone.addSale({ id: "sale" });
        await phone.sync.syncNow();
        expect(await tablet.listSales()).toEqual([]);
    };

    test("a saved sale reaches an open device without any action", async () => {
        await phone.addSale({ id: "sale" });

        await expectSaleToArrive(tablet);
    });

    test("an open device keeps receiving after its access token expired", async () => {
        await syncDevices(phone, tablet);
        context.server.expireAccessTokens();

        await phone.addSale({ id: "sale" });

        await expectSaleToArrive(tablet);
    });

    test("a failed push is retried without any action", async () => {
        phone.interceptRequests(blockRequests(isPush));
        await addSaleUnseenByTablet();

        phone.interceptRequests();

        await expectSaleToArrive(tablet);
    });

    test("returning to the app syncs", async () => {
        tablet.platform.appState.setState("background");
        await addSaleUnseenByTablet();

        tablet.platform.appState.setState("active");

        await expectSaleToArrive(tablet);
    });

    test("regaining the network syncs", async () => {
        tablet.platform.network.setOnline(false);
        await addSaleUnseenByTablet();

        tablet.platform.network.setOnline(true);

        await expectSaleToArrive(tablet);
    });

    test("launching syncs", async () => {
        tablet.platform.appState.setState("background");
        await addSaleUnseenByTablet();

        await tablet.relaunch();

        await expectSaleToArrive(tablet);
    });

    test("a launch without edits changes and sends nothing", async () => {
        const readCounters = () =>
            Promise.all([getDataRevision, getLastChangeSequence].map(get => get(tablet.database)));
        const countersBefore = await readCounters();
        const interceptor = jest.fn((request, send) => send(request));
        tablet.interceptRequests(interceptor);

        await tablet.relaunch();
        await tablet.sync.syncNow();

        expect(await readCounters()).toEqual(countersBefore);
        expect(interceptor.mock.calls.filter(([request]) => isPush(request))).toEqual([]);
    });

    test("a server that never answers does not hold up Dropbox", async () => {
        phone.interceptRequests((request, send) =>
            isServerRequest(request) ? new Promise(() => {}) : send(request),
        );

        await phone.addSale({ id: "sale" });

        await waitUntil(() =>
            tablet.sync.syncNow().then(async () => (await tablet.listSales())[0]),
        );
        expect(await tablet.listSaleIds()).toEqual(["sale"]);
    });
});

describe.each([
    ["the server", isDropboxRequest, isServerRequest],
    ["Dropbox", isServerRequest, isDropboxRequest],
])("through only %s", (_, isOtherTransport, isThisTransport) => {
    let phone, tablet;

    beforeEach(async () => {
        phone = await addPartlyConnectedDevice(isOtherTransport);
        tablet = await addPartlyConnectedDevice(isOtherTransport);
    });

    const interceptPushes = (device, handlePush) =>
        device.interceptRequests((request, send) =>
            blockRequests(isOtherTransport)(request, () =>
                isPush(request) ? handlePush(() => send(request)) : send(request),
            ),
        );

    test("an edit made while a push is in flight is sent too", async () => {
        let edit;
        interceptPushes(phone, async send => {
            await (edit ??= phone.updateSale("sale", { note: "edited" }));
            return send();
        });

        await phone.addSale({ id: "sale" });
        await syncDevices(phone, tablet);

        expect(await tablet.listSales()).toMatchObject([{ note: "edited" }]);
    });

    test("a reply lost after the commit loses and doubles nothing", async () => {
        interceptPushes(phone, send => send().then(() => Promise.reject(createNetworkError(""))));
        await phone.addSale({ id: "1" });
        await phone.sync.syncNow();

        interceptPushes(phone, send => send());
        await phone.addSale({ id: "2" });
        await syncDevices(phone, tablet);

        expect(await tablet.listSaleIds()).toEqual(["1", "2"]);
        expect(phone.sync.getStatus().pendingCount).toBe(0);
    });

    test("changes made offline are sent after a relaunch", async () => {
        phone.platform.network.setOnline(false);
        await phone.addSale({ id: "sale" });
        await phone.relaunch();

        phone.platform.network.setOnline(true);
        await syncDevices(phone, tablet);

        expect(await tablet.listSaleIds()).toEqual(["sale"]);
    });

    test("a first sync of several pages reports progress and is complete", async () => {
        await phone.seed({ sales: createSales(6200) });
        await phone.sync.syncNow();
        const newDevice = await context.addDevice();
        await newDevice.cloudAccounts.dropbox.connect();
        newDevice.interceptRequests(blockRequests(isOtherTransport));
        const progresses = [];
        newDevice.sync.subscribe(status => progresses.push(status.progress));

        await newDevice.startSharing();

        expect(await newDevice.listSales()).toHaveLength(6200);
        expect(progresses.some(progress => progress > 0 && progress < 1)).toBe(true);
        expect(progresses.at(-1)).toBeNull();
    });

    test("a first sync keeps the pages that arrived before a request failed", async () => {
        await phone.seed({ sales: createSales(10_200) });
        await phone.sync.syncNow();
        const newDevice = await context.addDevice();
        await newDevice.cloudAccounts.dropbox.connect();
        let requestCount = 0;
        // Two pages are two pulls from the server, or ten change files.
        const isPastSecondPage = ({ url }) =>
            (url.includes("sync/pull") && ++requestCount > 2) ||
            (url.includes("files/download") && ++requestCount > 10);
        newDevice.interceptRequests(
            blockRequests(request => isOtherTransport(request) || isPastSecondPage(request)),
        );

        await newDevice.startSharing();

        expect((await newDevice.listSales()).length).toBeGreaterThan(9000);
    });

    test("the records of a device that is gone are relayed to the other transport", async () => {
        await phone.addSale({ id: "sale" });
        await syncDevices(phone, tablet);
        phone.platform.network.setOnline(false);

        tablet.interceptRequests();
        await tablet.sync.syncNow();
        tablet.platform.clock.advance(RELAY_DELAY_MS + 1000);
        await tablet.sync.syncNow();

        const newDevice = await addPartlyConnectedDevice(isThisTransport);
        expect(await newDevice.listSales()).toEqual(await phone.listSales());
    });
});

test("a record that arrived through both transports is not relayed", async () => {
    const [phone, tablet] = await context.addSharingPair();
    await phone.addSale({});
    await syncDevices(phone, tablet);

    tablet.platform.clock.advance(2 * RELAY_DELAY_MS);
    await tablet.sync.syncNow();

    expect(await getLastChangeSequence(tablet.database)).toBe(0);
});

test("records that together exceed the server's body limit are sent in parts", async () => {
    const phone = await addPartlyConnectedDevice(isDropboxRequest);

    await phone.seed({ sales: createSales(1500, { note: "杯".repeat(2000) }) });
    await phone.sync.syncNow();

    expect(phone.sync.getStatus().pendingCount).toBe(0);
});

test("a device fills a server that lost its database, with other devices' records too", async () => {
    const [phone, tablet] = await context.addSharingPair();
    await phone.addSale({ id: "from-phone" });
    await tablet.addSale({ id: "from-tablet" });
    await syncDevices(phone, tablet);
    phone.platform.network.setOnline(false);

    context.server.loseDatabase();
    await tablet.sync.syncNow();

    const newDevice = await addPartlyConnectedDevice(isDropboxRequest);
    expect(await newDevice.listSaleIds()).toEqual(["from-phone", "from-tablet"]);
});

test("a device whose database was copied from another takes a new id", async () => {
    const phone = await context.addSharingDevice();
    const copiedDeviceId = phone.database.getDeviceId();

    await phone.platform.secureStore.clear();
    await phone.relaunch();
    await phone.startSharing();
    await phone.addSale({});

    expect((await phone.listSales())[0].deviceId).not.toBe(copiedDeviceId);
});
