const TYPE_BY_BIOMETRY = {
    FaceID: "face",
    Face: "face",
    Iris: "face",
    OpticID: "face",
    TouchID: "fingerprint",
    Fingerprint: "fingerprint",
};

/** Resolves to the type of the enrolled biometrics, or null. `keychain` is react-native-keychain. */
export const getBiometricType = async keychain =>
    TYPE_BY_BIOMETRY[await keychain.getSupportedBiometryType()] ?? null;
