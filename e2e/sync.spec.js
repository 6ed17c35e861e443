import { getTargetCard, openBackupScreen } from "./support/backupActions";
import { expect } from "./support/fixtures";
import { answerDialog, getButton } from "./support/locators";
import { addSale, expectTotals, getSaleRows } from "./support/salesActions";
import {
    getSharingSwitch,
    getSyncSheet,
    shareFromHome,
    test as serverTest,
    turnOnSharing,
} from "./support/syncActions";

const ACCOUNT = { email: "seller@example.com" };
const OTHER_ACCOUNT = { email: "second-shop@example.com" };

const test = serverTest.extend({
    phone: async ({ openApp, server }, use) =>
        use(await shareFromHome(await openApp({ serverUrl: server.baseUrl }))),
    tablet: async ({ openSecondDevice, server }, use) =>
        use(await shareFromHome(await openSecondDevice({ serverUrl: server.baseUrl }))),
});

test.slow();

const addMug = device => addSale(device.page, "Mug", { "Unit price": "15", "Unit cost": "4" });

const expectMug = async ({ page }) => {
    await expect(getSaleRows(page)).toHaveText([/Mug/]);
    await expectTotals(page, { sales: "$15.00", cost: "$4.00" });
};

test("a sale appears on an open device through the server", async ({
    phone,
    tablet,
    fakeCloud,
}) => {
    fakeCloud.addFault({ type: "status", status: 503, path: "/files/", count: Infinity });

    await addMug(phone);

    await expectMug(tablet);
});

test("a sale appears when the other device is opened", async ({ phone, tablet }) => {
    await tablet.leaveApp();
    await addMug(phone);

    await tablet.relaunch();

    await expectMug(tablet);
});

test("a sale appears through Dropbox while the server is stopped", async ({
    phone,
    tablet,
    server,
    fakeCloud,
}) => {
    await tablet.leaveApp();
    await server.close();
    const upload = phone.page.waitForResponse(/files\/upload/);
    await addMug(phone);
    await upload;

    await tablet.returnToApp();

    await expectMug(tablet);
    await expect(getButton(phone.page, "Not synced")).toBeHidden();
    expect(fakeCloud.describeAccount(ACCOUNT).dropboxPaths).toHaveLength(1);
});

test("a sale made offline shows Not synced until the network returns", async ({
    phone,
    tablet,
}) => {
    await phone.control("network.setOnline", false);
    await addMug(phone);
    await getButton(phone.page, "Not synced").click();
    await expect(getSyncSheet(phone.page)).toContainText("2 changes waiting");

    await phone.control("network.setOnline", true);

    await expect(getSyncSheet(phone.page)).toContainText("Everything is synced");
    await getButton(getSyncSheet(phone.page), "Close").click();
    await expect(getButton(phone.page, "Not synced")).toBeHidden();
    await expectMug(tablet);
});

test("revoked access asks to reconnect, and the queued sale follows", async ({
    phone,
    openSecondDevice,
    server,
    fakeCloud,
}) => {
    fakeCloud.revokeTokens(ACCOUNT);
    await phone.relaunch();
    await expect(getButton(phone.page, /Reconnect to sync$/)).toBeVisible();
    await addMug(phone);

    await getButton(phone.page, "Not synced · Reconnect to sync").click();
    await phone.signIn(getButton(getSyncSheet(phone.page), "Reconnect"));

    await expect(getSyncSheet(phone.page)).toContainText("Everything is synced");
    await expectMug(await shareFromHome(await openSecondDevice({ serverUrl: server.baseUrl })));
});

test("deleting the server data turns sharing off on both devices", async ({ phone, tablet }) => {
    await openBackupScreen(phone.page);
    await openBackupScreen(tablet.page);

    await getButton(phone.page, "Sharing details").click();
    await getButton(phone.page, "Delete my data on the server").click();
    await answerDialog(phone.page, "Delete");

    await expect(getSyncSheet(phone.page)).toContainText("Sharing is off");
    await expect(getSharingSwitch(tablet.page)).not.toBeChecked();
    await expect(getSharingSwitch(tablet.page)).toContainText("data on the server was deleted");
});

test("without a server, a new device gets the sales through Dropbox", async ({
    openApp,
    openSecondDevice,
}) => {
    const sales = [{ itemName: "Mug", unitPrice: "15.00", unitCost: "4.00" }];
    await turnOnSharing(await openApp({ sales }));

    await expectMug(await shareFromHome(await openSecondDevice()));
});

test("a different account gets nothing when the seller declines", async ({
    page,
    openApp,
    fakeCloud,
}) => {
    const device = await openApp({ sales: [{ itemName: "Mug" }] });
    await turnOnSharing(device);
    const card = getTargetCard(page, "Dropbox");
    await getButton(card, "Disconnect Dropbox").click();
    await answerDialog(page, "Disconnect");
    await device.signIn(getButton(card, "Connect Dropbox"), OTHER_ACCOUNT.email);

    await getSharingSwitch(page).click();
    await expect(page.getByRole("alertdialog")).toContainText(OTHER_ACCOUNT.email);
    await answerDialog(page, "Don’t share");

    await expect(getSharingSwitch(page)).not.toBeChecked();
    expect(fakeCloud.describeAccount(OTHER_ACCOUNT).dropboxPaths).toEqual([]);
});
