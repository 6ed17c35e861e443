import { openDatabase } from "../../src/Database/openDatabase";
import { seedDatabase } from "../demoData/seedDatabase";
import { createTestPlatform } from "./createTestPlatform";

/** Opens a new database that holds `seed`, as `seedDatabase` takes it. */
export const openSeededDatabase = async (seed = {}, platform = createTestPlatform()) => {
    const database = await openDatabase(platform);
    await seedDatabase(database, seed);
    return database;
};
