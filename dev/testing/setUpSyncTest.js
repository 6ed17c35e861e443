import { setUpFakeCloud } from "../fakeCloud/setUpFakeCloud";
import { startFakeSyncServer } from "../fakeSyncServer/startFakeSyncServer";
import { createNetworkError } from "../standIns/createNetwork";
import { startSyncDevice } from "./startSyncDevice";

export const isServerRequest = request => !request.url.includes("/dropbox/");
export const isDropboxRequest = request => !isServerRequest(request);

/** Returns an interceptor under which the requests that `isBlocked` selects get no reply. */
export const blockRequests = isBlocked => (request, send) =>
    isBlocked(request) ? Promise.reject(createNetworkError("blocked")) : send(request);

/**
 * Runs a fake cloud and a fake sync server for the Jest file that calls this, with a new account in
 * each test. Devices take the options of `startSyncDevice`, and stop after the test.
 */
export const setUpSyncTest = () => {
    const cloud = setUpFakeCloud();
    const devices = [];

    const addDevice = async options => {
        const serverUrl = context.server.baseUrl;
        const device = await startSyncDevice({ cloud, email: cloud.email, serverUrl, ...options });
        devices.push(device);
        return device;
    };

    const addSharingDevice = async options => {
        const device = await addDevice(options);
        await device.startSharing();
        return device;
    };

    const context = {
        cloud,
        addDevice,
        addSharingDevice,
        addSharingPair: async options => [
            await addSharingDevice(options),
            await addSharingDevice(options),
        ],
    };

    beforeAll(async () => {
        context.server = await startFakeSyncServer();
    });
    afterEach(() => Promise.all(devices.splice(0).map(device => device.stop())));
    afterAll(() => context.server.close());

    return context;
};
