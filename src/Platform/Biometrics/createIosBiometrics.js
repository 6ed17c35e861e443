import { getBiometricType } from "./getBiometricType";

export const BIOMETRIC_SERVICE = "biometricUnlock";

/**
 * Implements `platform.biometrics` on react-native-keychain. Authentication is a read of an entry
 * that only the biometrics enrolled at the time of `enroll` can open; its content has no meaning.
 */
export const createIosBiometrics = keychain => {
    const entryOptions = {
        service: BIOMETRIC_SERVICE,
        accessControl: keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    };

    return {
        getType: () => getBiometricType(keychain),
        enroll: async () => {
            await keychain.setGenericPassword(BIOMETRIC_SERVICE, "enrolled", {
                ...entryOptions,
                accessible: keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
            });
        },
        unenroll: async () => {
            await keychain.resetGenericPassword({ service: BIOMETRIC_SERVICE });
        },
        authenticate: async promptTitle => {
            try {
                const entry = await keychain.getGenericPassword({
                    ...entryOptions,
                    authenticationPrompt: { title: promptTitle },
                });
                return Boolean(entry);
            } catch {
                // Cancellation, a mismatch and a sensor lockout all lead to the password field.
                return false;
            }
        },
    };
};
