import { getBiometricType } from "./getBiometricType";

/**
 * Implements `platform.biometrics` on `promptModule` (BiometricPromptModule.kt). A keychain entry,
 * as on iOS, would not do: react-native-keychain opens it without a prompt for 5 seconds after the
 * phone is unlocked, also with its PIN.
 */
export const createAndroidBiometrics = ({ keychain, promptModule }) => {
    let openPrompt = null;

    // A second native call would replace the callback of the first, which then never settles.
    const showPrompt = (title, cancelLabel) => {
        openPrompt ??= promptModule.authenticate(title, cancelLabel).finally(() => {
            openPrompt = null;
        });
        return openPrompt;
    };

    return {
        getType: () => getBiometricType(keychain),
        enroll: async () => {
            if (!(await showPrompt("Turn on quick unlock", "Cancel"))) {
                throw new Error("The biometric prompt was cancelled or failed");
            }
        },
        // Enrolling stores nothing.
        unenroll: async () => {},
        authenticate: promptTitle => showPrompt(promptTitle, "Use password"),
    };
};
