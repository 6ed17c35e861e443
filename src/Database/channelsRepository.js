import { foldText } from "../Domain/text";
import { selectRecords } from "./recordReader";
import { updateRecords, writeChanges } from "./recordWriter";
import { CHANNELS_TABLE } from "./tables";

/** The id derives from the name, so two devices that add the same channel write one record. */
const getChannelId = name => `channel:${foldText(name)}`;

/** Returns the channels that have a fee preset, by name. */
export const listChannels = executor =>
    selectRecords(executor, CHANNELS_TABLE, "WHERE deleted = 0 ORDER BY id");

/** Adds or replaces the fee preset of the channel `name`. */
export const saveChannel = (transaction, { name, feePercent, feeFixed }) =>
    writeChanges(transaction, CHANNELS_TABLE, [
        { id: getChannelId(name), name, feePercent, feeFixed, deleted: false },
    ]);

/** Removes the fee preset of the channel `name`; its sales keep their channel and fees. */
export const deleteChannel = (transaction, name) =>
    updateRecords(transaction, CHANNELS_TABLE, [getChannelId(name)], { deleted: true });
