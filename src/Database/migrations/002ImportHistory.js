export const IMPORT_HISTORY_MIGRATION = [];
