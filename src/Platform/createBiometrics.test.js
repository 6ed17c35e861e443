import { createKeychain } from "../../dev/testing/createKeychain";
import { BIOMETRIC_SERVICE, createBiometrics } from "./createBiometrics";

let keychain;
let biometrics;

beforeEach(async () => {
    keychain = createKeychain();
    biometrics = createBiometrics(keychain);
    await biometrics.enroll();
});

test.each([
    ["FaceID", "face"],
    ["TouchID", "fingerprint"],
    ["Fingerprint", "fingerprint"],
    [null, null],
])("the biometry %s has the type %s", async (biometry, expectedType) => {
    keychain.getSupportedBiometryType = async () => biometry;

    await expect(biometrics.getType()).resolves.toBe(expectedType);
});

test("the entry opens only for the biometrics enrolled so far", () => {
    expect(keychain.entries.get(BIOMETRIC_SERVICE).accessControl).toBe("BiometryCurrentSet");
});

test("authentication succeeds when the entry can be read", async () => {
    await expect(biometrics.authenticate("Unlock")).resolves.toBe(true);
});

test("authentication fails after unenrolling", async () => {
    await biometrics.unenroll();

    await expect(biometrics.authenticate("Unlock")).resolves.toBe(false);
});

test("authentication fails when the prompt is cancelled", async () => {
    keychain.getGenericPassword = () => Promise.reject(new Error("E_AUTH_CANCELED"));

    await expect(biometrics.authenticate("Unlock")).resolves.toBe(false);
});
