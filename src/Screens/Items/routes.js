export const ITEMS_ROUTES = {};
