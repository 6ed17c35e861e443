import { APPLICATION_ID } from "../../src/Database/migrateDatabase";

/** Closes `connection` and throws unless it is to a database of this app. `path` names the file. */
export const assertAppDatabase = async (connection, path) => {
    const [{ application_id: applicationId }] = await connection.query("PRAGMA application_id");
    if (applicationId !== APPLICATION_ID) {
        await connection.close();
        throw new Error(`${path} is not a Marginbook database`);
    }
};
