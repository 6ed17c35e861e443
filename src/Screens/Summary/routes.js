export const SUMMARY_ROUTES = {};
