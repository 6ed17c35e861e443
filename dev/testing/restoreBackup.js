/** Restores a listed or picked `file` as a confirmed restore does. Resolves to the undo backup. */
export const restoreBackup = async (backupService, file) => {
    const preparedRestore = await backupService.prepareRestore(file);
    try {
        return await preparedRestore.apply();
    } finally {
        await preparedRestore.discard();
    }
};
