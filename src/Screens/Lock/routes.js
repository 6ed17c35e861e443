export const LOCK_ROUTES = {};
