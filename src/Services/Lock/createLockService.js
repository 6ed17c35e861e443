export const createLockService = () => ({ stop: () => {} });
