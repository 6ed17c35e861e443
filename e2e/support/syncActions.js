import { GO_SERVER_START_TIMEOUT_MS, startGoServer } from "../../dev/testing/startGoServer";
import { connectTarget, openBackupScreen } from "./backupActions";
import { test as baseTest, expect } from "./fixtures";
import { getButton, getSheet } from "./locators";

/** Adds `server`: the Go server on a temporary database, which trusts this test's fake cloud. */
export const test = baseTest.extend({
    server: [
        async ({ fakeCloud }, use) => {
            const server = await startGoServer(fakeCloud.baseUrl);
            await use(server);
            await server.close();
        },
        { timeout: GO_SERVER_START_TIMEOUT_MS },
    ],
});

export const getSharingSwitch = page =>
    page.getByRole("switch", { name: /^Shared database via Dropbox/ });

export const getSyncSheet = page => getSheet(page, "Shared database");

/** From the home screen, connects Dropbox and turns sharing on. Stays on the Backup screen. */
export const turnOnSharing = async device => {
    await openBackupScreen(device.page);
    await connectTarget(device, "Dropbox");
    await getSharingSwitch(device.page).click();
    await expect(getSharingSwitch(device.page)).toContainText("Synced just now");
};

/** Like `turnOnSharing`, then returns to the home screen. Resolves to `device`. */
export const shareFromHome = async device => {
    await turnOnSharing(device);
    await getButton(device.page, "Back").click();
    return device;
};
