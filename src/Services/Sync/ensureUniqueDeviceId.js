import { getDeviceValue, setDeviceValue } from "../../Database/deviceStateRepository";

const SECURE_KEY = "sync.deviceId";
const MARKER_KEY = "sync.isDeviceIdInSecureStore";

/**
 * Resolves to a device id that no other device has. A system backup can copy the database to a
 * second device, but not the secure store, so a copy of the id there reveals the clone.
 */
export const ensureUniqueDeviceId = async ({ secureStore }, database) => {
    if ((await secureStore.getValue(SECURE_KEY)) !== database.getDeviceId()) {
        if (await getDeviceValue(database, MARKER_KEY)) {
            await database.replaceDeviceId();
        }
        await secureStore.setValue(SECURE_KEY, database.getDeviceId());
        await setDeviceValue(database, MARKER_KEY, true);
    }
    return database.getDeviceId();
};
