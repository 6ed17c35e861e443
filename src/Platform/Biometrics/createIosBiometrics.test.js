import { createKeychain } from "../../../dev/testing/createKeychain";
import { BIOMETRIC_SERVICE, createIosBiometrics } from "./createIosBiometrics";

let keychain;
let biometrics;

beforeEach(async () => {
    keychain = createKeychain();
    biometrics = createIosBiometrics(keychain);
    await biometrics.enroll();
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
