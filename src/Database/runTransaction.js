/** Runs `work` between BEGIN and COMMIT on a platform `connection`; a throw rolls it back. */
export const runTransaction = async (connection, work) => {
    await connection.query("BEGIN IMMEDIATE", []);
    try {
        const result = await work();
        await connection.query("COMMIT", []);
        return result;
    } catch (error) {
        // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
        await connection.query("ROLLBACK", []).catch(() => {});
        throw error;
    }
};
