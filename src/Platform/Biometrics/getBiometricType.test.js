import { getBiometricType } from "./getBiometricType";

test.each([
    ["FaceID", "face"],
    ["TouchID", "fingerprint"],
    ["Fingerprint", "fingerprint"],
    [null, null],
])("the biometry %s has the type %s", async (biometry, expectedType) => {
    const keychain = { getSupportedBiometryType: async () => biometry };

    await expect(getBiometricType(keychain)).resolves.toBe(expectedType);
});
