import { setImmediate } from "node:timers/promises";

/**
 * Creates a fake of react-native-keychain with its iOS behavior: a write deletes the entry before
 * adding it, and a listing with `skipUIAuth` omits entries behind biometrics.
 */
export const createKeychain = () => {
    const entries = new Map();

    return {
        entries,
        ACCESSIBLE: {
            AFTER_FIRST_UNLOCK: "AccessibleAfterFirstUnlock",
            AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "AccessibleAfterFirstUnlockThisDeviceOnly",
            WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: "AccessibleWhenPasscodeSetThisDeviceOnly",
        },
        ACCESS_CONTROL: { BIOMETRY_CURRENT_SET: "BiometryCurrentSet" },
        getGenericPassword: async ({ service }) => entries.get(service) ?? false,
        setGenericPassword: async (username, password, options) => {
            if (!username || !password) {
                throw new Error("E_INVALID_PARAMETERS: username or password is empty");
            }
            entries.delete(options.service);
            await setImmediate();
            entries.set(options.service, { username, password, ...options });
            return { service: options.service };
        },
        resetGenericPassword: async ({ service }) => {
            entries.delete(service);
            return true;
        },
        getAllGenericPasswordServices: async ({ skipUIAuth }) =>
            [...entries.values()]
                .filter(entry => !(skipUIAuth && entry.accessControl))
                .map(entry => entry.service),
    };
};
