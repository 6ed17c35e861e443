import { selectRecords } from "../../src/Database/recordReader";

/** Returns the records of `table` that are not deleted, sorted by the SQL `order`. */
export const listLiveRecords = (database, table, order = "id") =>
    selectRecords(database, table, `WHERE deleted = 0 ORDER BY ${order}`);
