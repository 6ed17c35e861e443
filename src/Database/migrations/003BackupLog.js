export const BACKUP_LOG_MIGRATION = [];
