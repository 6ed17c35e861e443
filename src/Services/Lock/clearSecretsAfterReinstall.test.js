import { createTestPlatform } from "../../../dev/testing/createTestPlatform";
import { openDatabase } from "../../Database/openDatabase";
import { clearSecretsAfterReinstall } from "./clearSecretsAfterReinstall";

const launchWithStoredSecret = async platform => {
    await platform.secureStore.setValue("lockPassword", "secret");
    await clearSecretsAfterReinstall(platform);
    return platform.secureStore.getValue("lockPassword");
};

test("a reinstall clears the secrets that the keychain kept", async () => {
    expect(await launchWithStoredSecret(createTestPlatform())).toBeNull();
});

test("a later launch keeps the secrets", async () => {
    const platform = createTestPlatform();
    await clearSecretsAfterReinstall(platform);
    expect(await launchWithStoredSecret(platform)).toBe("secret");
});

test("a lost install marker does not unlock an existing database", async () => {
    const platform = createTestPlatform();
    await openDatabase(platform);
    expect(await launchWithStoredSecret(platform)).toBe("secret");
});
