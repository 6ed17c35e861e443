import { deleteChannel, listChannels, saveChannel } from "../Database/channelsRepository";
import { useRecordsMutation, useRecordsQuery } from "./useRecords";

export const useChannelFees = () => useRecordsQuery(["channelFees"], listChannels);

/** The mutation takes `{channel, previousName}`; the preset named `previousName` is replaced. */
export const useSaveChannelFee = () =>
    useRecordsMutation(async (transaction, { channel, previousName }) => {
        if (previousName && previousName !== channel.name) {
            await deleteChannel(transaction, previousName);
        }
        await saveChannel(transaction, channel);
    });

/** The mutation takes the channel's name. */
export const useDeleteChannelFee = () => useRecordsMutation(deleteChannel);
