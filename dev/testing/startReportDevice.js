import { streamReport } from "../../src/Services/Reports/streamReport";
import { createTestPlatform } from "./createTestPlatform";
import { openSeededDatabase } from "./openSeededDatabase";

/** Opens a new database on 10 January 2027, filled as by `seedDatabase`, with a report shortcut. */
export const startReportDevice = async seed => {
    const platform = createTestPlatform();
    platform.clock.setTime("2027-01-10T14:35:00");
    const database = await openSeededDatabase(seed, platform);

    const renderReport = async (format, options) => {
        const chunks = [];
        await streamReport(database, { format, ...options }, text => chunks.push(text));
        return chunks.join("");
    };
    return { platform, files: platform.files, database, renderReport };
};
