import { openDatabase } from "../../src/Database/openDatabase";
import { dismissBackupReminder } from "../../src/Services/Backup/backupReminder";
import { createDemoData } from "../demoData/createDemoData";
import { seedDatabase } from "../demoData/seedDatabase";

const SEEDED_FLAG = "isPreviewSeeded";

/** Writes the demo data, then the records that a test put in `window.previewSeed`, once. */
export const seedFirstLaunch = async (platform, hasDemoData) => {
    if (await platform.flags.getFlag(SEEDED_FLAG)) {
        return;
    }
    const demoData = hasDemoData ? createDemoData(platform.clock.getTime()) : null;
    for (const seed of [demoData, window.previewSeed].filter(Boolean)) {
        const database = await openDatabase(platform);
        await seedDatabase(database, seed);
        if (seed === demoData) {
            await dismissBackupReminder(database);
        }
        await database.close();
    }
    await platform.flags.setFlag(SEEDED_FLAG, "true");
};
