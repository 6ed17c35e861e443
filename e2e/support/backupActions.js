import { join } from "node:path";
import { expect } from "./fixtures";
import { getButton } from "./locators";

export const BACKUP_FIXTURE_PATH = join(__dirname, "../../dev/fixtures/backups/first-release.db");

export const getTargetCard = (page, label) => page.getByRole("group", { name: label, exact: true });

export const getExitSwitch = card =>
    card.getByRole("switch", { name: "Back up when I leave the app" });

export const openBackupScreen = page => getButton(page, "Backup").click();

/** Chooses the directory or signs in, on the Backup screen. Resolves to the target's card. */
export const connectTarget = async (device, label) => {
    const card = getTargetCard(device.page, label);
    if (label === "Device folder") {
        await device.control("backupDirectory.queueAnswer", "allow");
        await getButton(card, "Choose folder").click();
    } else {
        await device.signIn(getButton(card, `Connect ${label}`));
    }
    await expect(getButton(card, "Backup now")).toBeVisible();
    return card;
};

export const backUpNow = async card => {
    await getButton(card, "Backup now").click();
    await expect(card.getByText("Last backup today")).toBeVisible();
    await expect(getButton(card, "Backup now")).toBeVisible();
};

export const openNewestBackup = async card => {
    await getButton(card, "Restore").click();
    await getButton(card.page(), /sales-\d{8}-\d{4}/)
        .first()
        .click();
};

export const confirmRestore = async page => {
    await getButton(page, "Restore this backup").click();
    await getButton(page, "Replace data").click();
};
