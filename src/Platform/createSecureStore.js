import { createSerialQueue } from "../Domain/createSerialQueue";
import { BIOMETRIC_SERVICE } from "./Biometrics/createIosBiometrics";

// An iOS device backup carries the database to a new phone, so the password has to follow it.
// Tokens and all other values stay on the device that stored them.
const MIGRATING_KEY_PREFIX = "lock";

/** Adapts react-native-keychain, with one keychain service per key. */
export const createSecureStore = keychain => {
    // An iOS write is a delete followed by an add; a concurrent read would find no entry.
    const enqueue = createSerialQueue();

    // Both classes are readable by background work while the phone is locked.
    const getAccessibility = key =>
        key.startsWith(MIGRATING_KEY_PREFIX)
            ? keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK
            : keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;

    return {
        getValue: key =>
            enqueue(async () => {
                const entry = await keychain.getGenericPassword({ service: key });
                return entry ? JSON.parse(entry.password) : null;
            }),
        setValue: (key, value) =>
            enqueue(async () => {
                const isStored = await keychain.setGenericPassword(key, JSON.stringify(value), {
                    service: key,
                    accessible: getAccessibility(key),
                });
                if (!isStored) {
                    throw new Error(`The keychain did not store key ${key}`);
                }
            }),
        removeValue: key =>
            enqueue(async () => {
                await keychain.resetGenericPassword({ service: key });
            }),
        clear: () =>
            enqueue(async () => {
                // `skipUIAuth` avoids a biometric prompt by leaving that entry out of the list.
                const services = await keychain.getAllGenericPasswordServices({ skipUIAuth: true });
                for (const service of [...services, BIOMETRIC_SERVICE]) {
                    await keychain.resetGenericPassword({ service });
                }
            }),
    };
};
