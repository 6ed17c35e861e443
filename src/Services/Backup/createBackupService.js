export const createBackupService = () => ({ runPendingBackups: async () => {}, stop: () => {} });
