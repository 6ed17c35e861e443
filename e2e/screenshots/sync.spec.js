import { connectTarget, openBackupScreen } from "../support/backupActions";
import { getButton } from "../support/locators";
import { addSale } from "../support/salesActions";
import {
    getSharingSwitch,
    getSyncSheet,
    shareFromHome,
    test,
    turnOnSharing,
} from "../support/syncActions";
import { captureScreen } from "./captureScreen";

const captureBadgeAndSheet = async (page, badgeName, name) => {
    await getButton(page, badgeName).waitFor();
    await captureScreen(page, `${name}-badge`);
    await getButton(page, badgeName).click();
    await captureScreen(page, name);
};

test("sharing details", async ({ page, openApp, server }) => {
    await turnOnSharing(await openApp({ hasDemoData: true, serverUrl: server.baseUrl }));
    await captureScreen(page, "sync-on");
    await getButton(page, "Sharing details").click();
    await captureScreen(page, "sync-details");
    await getButton(page, "Delete my data on the server").click();
    await captureScreen(page, "sync-deletion");
});

test("sync problems", async ({ page, openApp, server, fakeCloud }) => {
    const options = { hasDemoData: true, serverUrl: server.baseUrl };
    const device = await shareFromHome(await openApp(options));
    await device.control("network.setOnline", false);
    await addSale(page, "Raku bowl", { "Unit price": "48" });
    await captureBadgeAndSheet(page, "Not synced", "sync-offline");

    await server.close();
    await device.control("network.setOnline", true);
    await getSyncSheet(page).getByText("Everything is synced").waitFor();
    await captureScreen(page, "sync-server-down");
    await getButton(getSyncSheet(page), "Close").click();

    fakeCloud.revokeTokens({ email: "seller@example.com" });
    await addSale(page, "Raku bowl", { "Unit price": "48" });
    await captureBadgeAndSheet(page, "Not synced · Reconnect to sync", "sync-reconnect");
    await device.signIn(getButton(page, "Reconnect"), "second-shop@example.com");
    await page.getByRole("alertdialog").waitFor();
    await captureScreen(page, "sync-other-account");
});

test("first sync", async ({ page, openApp, fakeCloud }) => {
    const device = await openApp({ sales: Array(2500).fill({ unitPrice: "12.00" }) });
    await openBackupScreen(page);
    await connectTarget(device, "Dropbox");
    await captureScreen(page, "sync-off");

    fakeCloud.addFault({ type: "timeout", path: "files/upload", skipCount: 1, count: 2 });
    await getSharingSwitch(page).click();
    await getSharingSwitch(page)
        .getByText(/Syncing… \d+%/)
        .waitFor();
    await getButton(page, "Back").click();
    await captureBadgeAndSheet(page, /^Syncing/, "sync-progress");
});
