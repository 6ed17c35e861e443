import { BackupScreen } from "./BackupScreen";
import { RestoreListScreen } from "./RestoreListScreen";
import { RestoreScreen } from "./RestoreScreen";

export const BACKUP_ROUTES = {
    Backup: BackupScreen,
    RestoreList: RestoreListScreen,
    Restore: RestoreScreen,
};
