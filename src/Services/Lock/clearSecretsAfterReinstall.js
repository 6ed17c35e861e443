import { DATABASE_FILE_NAME } from "../../Database/openDatabase";

const INSTALL_FLAG = "isInstalled";

/**
 * iOS keeps keychain entries after the app is removed, so a forgotten password would outlive a
 * reinstall. Call this before opening the database: an existing one proves this is no reinstall.
 */
export const clearSecretsAfterReinstall = async ({ flags, files, secureStore }) => {
    if (await flags.getFlag(INSTALL_FLAG)) {
        return;
    }
    if (!(await files.exists(`${files.databaseDirectory}/${DATABASE_FILE_NAME}`))) {
        await secureStore.clear();
    }
    await flags.setFlag(INSTALL_FLAG, "true");
};
