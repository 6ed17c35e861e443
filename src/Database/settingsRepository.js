import { EPOCH } from "../Domain/records";
import { selectRecords } from "./recordReader";
import { storeVersions, updateRecords } from "./recordWriter";
import { SETTINGS_TABLE } from "./tables";

const SETTINGS_ID = "settings";

/** First-run settings are dated at the epoch and are no change, so they overwrite no real ones. */
export const insertDefaultSettings = (executor, settings, deviceId) =>
    storeVersions(executor, SETTINGS_TABLE, [
        { ...settings, id: SETTINGS_ID, updatedAt: EPOCH, deviceId, deleted: false },
    ]);

export const getSettings = async executor => {
    const [settings] = await selectRecords(executor, SETTINGS_TABLE, "WHERE id = ?", [SETTINGS_ID]);
    return settings;
};

export const updateSettings = (transaction, fields) =>
    updateRecords(transaction, SETTINGS_TABLE, [SETTINGS_ID], fields);
