export const SALES_ROUTES = {};
