export const createSyncService = () => ({ stop: () => {} });
