import { readFileSync } from "node:fs";
import {
    BACKUP_FIXTURE_PATH,
    backUpNow,
    confirmRestore,
    connectTarget,
    getExitSwitch,
    getTargetCard,
    openBackupScreen,
    openNewestBackup,
} from "./support/backupActions";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/locators";
import { addSale, expectTotals, getSaleRows, swipeLeft } from "./support/salesActions";

const ACCOUNT = { email: "seller@example.com" };
const SALES = ["Mug", "Vase", "Bowl"].map(itemName => ({ itemName, unitPrice: "10.00" }));

const openTarget = async (openApp, label) => {
    const device = await openApp({ sales: SALES });
    await openBackupScreen(device.page);
    return { device, card: await connectTarget(device, label) };
};

for (const label of ["Device folder", "Dropbox", "Google Drive"]) {
    test(`deleted sales return from a backup in ${label}`, async ({ page, openApp }) => {
        const { card } = await openTarget(openApp, label);
        await backUpNow(card);
        await getButton(page, "Back").click();
        for (const { itemName } of SALES) {
            const row = getSaleRows(page).filter({ hasText: itemName });
            await swipeLeft(row);
            await expect(row).toBeHidden();
        }

        await openBackupScreen(page);
        await openNewestBackup(card);
        await confirmRestore(page);
        await getButton(page, "View sales").click();

        await expect(getSaleRows(page)).toHaveCount(3);
        await expectTotals(page, { sales: "$30.00" });
    });
}

test("a restore says what it removes and can be undone", async ({ page, openApp }) => {
    const { card } = await openTarget(openApp, "Device folder");
    await backUpNow(card);
    await getButton(page, "Back").click();
    await addSale(page, "Plate", { "Unit price": "5" });
    await openBackupScreen(page);
    await openNewestBackup(card);
    await getButton(page, "Restore this backup").click();
    await expect(page.getByRole("alertdialog")).toContainText(
        "1 record and 1 item will be removed",
    );
    await getButton(page, "Replace data").click();

    await getButton(page, "Undo").click();
    await confirmRestore(page);
    await getButton(page, "View sales").click();

    await expectTotals(page, { sales: "$35.00" });
});

test("with sharing on, the confirmation says that other devices follow", async ({
    page,
    openApp,
}) => {
    const { card } = await openTarget(openApp, "Dropbox");
    const sharingSwitch = card.getByRole("switch", { name: /^Shared database/ });
    await sharingSwitch.click();
    await expect(sharingSwitch).toBeChecked();
    await backUpNow(card);
    await openNewestBackup(card);

    await getButton(page, "Restore this backup").click();

    await expect(page.getByRole("alertdialog")).toContainText("Your other devices will follow");
});

test("a new install restores from a file", async ({ page, openApp }) => {
    const device = await openApp();
    await openBackupScreen(page);

    await device.pickFile(getButton(page, /^Restore from a file/), BACKUP_FIXTURE_PATH);
    await confirmRestore(page);

    await expect(page.getByText("You now have 5 records.")).toBeVisible();
});

test("a backup of a newer schema is refused", async ({ page, openApp }) => {
    const device = await openApp();
    const content = readFileSync(BACKUP_FIXTURE_PATH);
    const userVersionOffset = 60;
    content.writeInt32BE(9999, userVersionOffset);
    await openBackupScreen(page);

    await device.pickFile(getButton(page, /^Restore from a file/), { name: "new.db", content });

    await expect(page.getByText("Backup made by a newer version")).toBeVisible();
});

test("leaving the app backs up to Dropbox", async ({ openApp, fakeCloud }) => {
    const { device, card } = await openTarget(openApp, "Dropbox");
    await getExitSwitch(card).click();
    await expect(getExitSwitch(card)).toBeChecked();

    await device.leaveApp();

    await expect
        .poll(() => fakeCloud.describeAccount(ACCOUNT).dropboxPaths)
        .toEqual(["/sales-20270110-1435.db"]);
});

test("a failed exit backup shows at the next launch", async ({ page, openApp, fakeCloud }) => {
    const { device, card } = await openTarget(openApp, "Dropbox");
    await getExitSwitch(card).click();
    await expect(getExitSwitch(card)).toBeChecked();
    fakeCloud.setQuota({ ...ACCOUNT, byteCount: 1 });
    await device.leaveApp();
    await expect(card.getByText("The last backup failed")).toBeVisible();

    await device.relaunch();

    await expect(page.getByRole("alert")).toContainText("Your Dropbox is full");
});

test("a revoked token shows Connect again", async ({ openApp, fakeCloud }) => {
    const { card } = await openTarget(openApp, "Dropbox");
    fakeCloud.revokeTokens(ACCOUNT);

    await getButton(card, "Backup now").click();

    await expect(getButton(card, "Connect Dropbox")).toBeVisible();
    await expect(card).toContainText("Dropbox has signed you out");
});

test("Disconnect revokes the grant", async ({ page, openApp, fakeCloud }) => {
    const { card } = await openTarget(openApp, "Dropbox");

    await getButton(card, "Disconnect Dropbox").click();
    await getButton(page, "Disconnect").click();

    await expect(page.getByText("Dropbox disconnected")).toBeVisible();
    expect(fakeCloud.describeAccount(ACCOUNT).dropboxGrantCount).toBe(0);
});

test("a denied folder permission is explained", async ({ page, openApp }) => {
    const device = await openApp();
    await openBackupScreen(page);
    await device.control("backupDirectory.queueAnswer", "deny");

    await getButton(page, "Choose folder").click();

    await expect(getTargetCard(page, "Device folder")).toContainText(
        "not allowed to use this folder",
    );
    await expect(getButton(page, "Backup now")).toBeHidden();
});

test("a build without client ids says that the cloud is not set up", async ({ page, openApp }) => {
    await openApp({ cloudUrl: "" });

    await openBackupScreen(page);

    await expect(page.getByText("Not set up in this version of the app")).toHaveCount(2);
});

test("a new phone shows the backup that the old one made", async ({
    openApp,
    openSecondDevice,
}) => {
    const { card: oldCard } = await openTarget(openApp, "Dropbox");
    await backUpNow(oldCard);

    const { card } = await openTarget(openSecondDevice, "Dropbox");

    await expect(card).toContainText("Last backup today, 2:35 PM");
});

test("after a restore, the reminder asks to set up backups on this device", async ({
    page,
    openApp,
}) => {
    const device = await openApp();
    await openBackupScreen(page);
    await device.pickFile(getButton(page, /^Restore from a file/), BACKUP_FIXTURE_PATH);
    await confirmRestore(page);

    await getButton(page, "View sales").click();

    await expect(page.getByText("This device has made no backup of its own")).toBeVisible();
});

test("the reminder stays away once dismissed", async ({ page, openApp }) => {
    const device = await openApp({ sales: SALES });
    await getButton(page, "Dismiss message").click();
    await expect(page.getByText("No backup yet")).toBeHidden();

    await device.relaunch();

    await expect(getSaleRows(page)).toHaveCount(3);
    await expect(page.getByText("No backup yet")).toBeHidden();
});

test("a backup file is exported without a folder or an account", async ({ page, openApp }) => {
    const device = await openApp({ sales: SALES });
    await openBackupScreen(page);

    await page.getByRole("button", { name: /^Export a backup file/ }).click();

    await expect(page.getByRole("dialog", { name: "Share sheet" })).toBeVisible();
    expect(await device.listSharedFiles()).toMatchObject([{ name: "sales-20270110-1435.db" }]);
});
