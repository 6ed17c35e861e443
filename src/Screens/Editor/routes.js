export const EDITOR_ROUTES = {};
