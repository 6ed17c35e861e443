export const REPORTS_ROUTES = {};
