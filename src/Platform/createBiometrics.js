export const BIOMETRIC_SERVICE = "biometricUnlock";

const TYPE_BY_BIOMETRY = {
    FaceID: "face",
    Face: "face",
    Iris: "face",
    OpticID: "face",
    TouchID: "fingerprint",
    Fingerprint: "fingerprint",
};

/**
 * Adapts react-native-keychain. Authentication is a read of an entry that only the biometrics
 * enrolled at the time of `enroll` can open; the entry's content has no meaning.
 */
export const createBiometrics = keychain => {
    const entryOptions = {
        service: BIOMETRIC_SERVICE,
        accessControl: keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    };

    const unenroll = async () => {
        await keychain.resetGenericPassword({ service: BIOMETRIC_SERVICE });
    };

    return {
        getType: async () => TYPE_BY_BIOMETRY[await keychain.getSupportedBiometryType()] ?? null,
        enroll: async () => {
            // Discards an Android key that a change of the enrolled biometrics has invalidated.
            await unenroll();
            await keychain.setGenericPassword(BIOMETRIC_SERVICE, "enrolled", {
                ...entryOptions,
                accessible: keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
                authenticationPrompt: { title: "Turn on quick unlock" },
            });
        },
        unenroll,
        authenticate: async promptTitle => {
            try {
                const entry = await keychain.getGenericPassword({
                    ...entryOptions,
                    authenticationPrompt: { title: promptTitle, cancel: "Use password" },
                });
                return Boolean(entry);
            } catch {
                // Cancellation, a mismatch and a sensor lockout all lead to the password field.
                return false;
            }
        },
    };
};
