import {
    BACKUP_FIXTURE_PATH,
    backUpNow,
    confirmRestore,
    connectTarget,
    getExitSwitch,
    openBackupScreen,
    openNewestBackup,
} from "../support/backupActions";
import { test } from "../support/fixtures";
import { getButton } from "../support/locators";
import { addSale } from "../support/salesActions";
import { captureScreen } from "./captureScreen";

const HOUR_MS = 60 * 60 * 1000;
const SALES = [{ itemName: "Bud vase", unitPrice: "24.00", unitCost: "7.00" }];

const captureWhenVisible = async (page, text, name) => {
    await page.getByText(text).first().waitFor();
    await captureScreen(page, name);
};

test("backup and restore", async ({ page, openApp }) => {
    const device = await openApp({ hasDemoData: true });
    await openBackupScreen(page);
    await captureWhenVisible(page, "No folder chosen", "backup-first-run");
    const directoryCard = await connectTarget(device, "Device folder");
    await getExitSwitch(directoryCard).click();
    await backUpNow(await connectTarget(device, "Dropbox"));
    for (let count = 0; count < 3; count += 1) {
        await device.control("clock.advance", 2 * HOUR_MS);
        await backUpNow(directoryCard);
    }
    await page.getByRole("status").waitFor({ state: "hidden" });
    await captureScreen(page, "backup");

    await getButton(page, "Back").click();
    await addSale(page, "Raku bowl", { "Unit price": "48" });
    await openBackupScreen(page);
    await openNewestBackup(directoryCard);
    await captureWhenVisible(page, "In this backup", "restore-summary");
    await getButton(page, "Restore this backup").click();
    await captureScreen(page, "restore-confirmation");
    await getButton(page, "Replace data").click();
    await captureWhenVisible(page, "Backup restored", "restore-done");
    await getButton(page, "Back").click();
    await captureWhenVisible(page, "Saved on this device before a restore", "restore-list");
});

test("backup failures", async ({ page, openApp, fakeCloud }) => {
    const device = await openApp({ sales: SALES });
    await captureWhenVisible(page, "No backup yet", "backup-reminder");
    await openBackupScreen(page);
    await connectTarget(device, "Device folder");
    const dropboxCard = await connectTarget(device, "Dropbox");
    await getExitSwitch(dropboxCard).click();

    await getButton(dropboxCard, "Restore").click();
    await captureWhenVisible(page, "No backups here yet", "restore-list-empty");
    await device.pickFile(getButton(page, "Restore from a file"), { name: "a.csv", content: "a" });
    await captureWhenVisible(page, "not a Marginbook backup", "restore-refused");

    fakeCloud.setQuota({ email: "seller@example.com", byteCount: 1 });
    await device.control("backupDirectory.revokePermission");
    await device.relaunch();
    await captureWhenVisible(page, "Dropbox backup failed", "backup-failure-notice");
    await getButton(page, "View").click();
    await captureWhenVisible(page, "The last backup failed", "backup-failures");

    await device.control("network.setOnline", false);
    await getButton(dropboxCard, "Restore").click();
    await captureWhenVisible(page, "Could not list your backups", "restore-list-offline");
});

test("a restored phone", async ({ page, openApp }) => {
    const device = await openApp();
    await openBackupScreen(page);
    await device.pickFile(getButton(page, /^Restore from a file/), BACKUP_FIXTURE_PATH);
    await confirmRestore(page);
    await getButton(page, "View sales").click();
    await captureWhenVisible(page, "Keep backing up", "backup-reminder-restored");
});
