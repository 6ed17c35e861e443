import { createKeychain } from "../../dev/testing/createKeychain";
import { createIosBiometrics } from "./Biometrics/createIosBiometrics";
import { createSecureStore } from "./createSecureStore";

let keychain;
let secureStore;

beforeEach(() => {
    keychain = createKeychain();
    secureStore = createSecureStore(keychain);
});

test.each([[{ failedCount: 2 }], [""], [false]])("the value %j reads back", async value => {
    await secureStore.setValue("key", value);

    await expect(secureStore.getValue("key")).resolves.toEqual(value);
});

test("a removed key reads as null", async () => {
    await secureStore.setValue("key", 1);

    await secureStore.removeValue("key");

    await expect(secureStore.getValue("key")).resolves.toBeNull();
});

test("a failed read rejects instead of reading as null", async () => {
    keychain.getGenericPassword = () => Promise.reject(new Error("E_STORAGE_ACCESS_ERROR"));

    await expect(secureStore.getValue("key")).rejects.toThrow("E_STORAGE_ACCESS_ERROR");
});

test("a write that the keychain declines rejects", async () => {
    keychain.setGenericPassword = async () => false;

    await expect(secureStore.setValue("key", 1)).rejects.toThrow("did not store");
});

test("a read during a write never finds the entry missing", async () => {
    await secureStore.setValue("key", 1);

    const [, value] = await Promise.all([
        secureStore.setValue("key", 2),
        secureStore.getValue("key"),
    ]);

    expect(value).toBe(2);
});

test.each([
    ["lock.password", "AccessibleAfterFirstUnlock"],
    ["cloudAuth.dropbox", "AccessibleAfterFirstUnlockThisDeviceOnly"],
])("the key %s is stored as %s", async (key, expectedAccessibility) => {
    await secureStore.setValue(key, 1);

    expect(keychain.entries.get(key).accessible).toBe(expectedAccessibility);
});

test("clear removes every entry, including the one behind biometrics", async () => {
    await secureStore.setValue("key", 1);
    await createIosBiometrics(keychain).enroll();

    await secureStore.clear();

    expect(keychain.entries.size).toBe(0);
});
