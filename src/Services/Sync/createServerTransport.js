const RECORDS_PER_PUSH = 2000;
const RECORDS_PER_PAGE = 5000;

/** Android's timeout covers the whole transfer, so on a slow link only a small page arrives. */
const RECORDS_PER_PAGE_AFTER_FAILURE = 500;

/** The server takes 8 MiB, and a UTF-16 code unit is at most 3 bytes of UTF-8. */
const MAX_BODY_LENGTH = 2_500_000;

const splitByLength = records => {
    if (records.length < 2 || JSON.stringify(records).length <= MAX_BODY_LENGTH) {
        return [records];
    }
    const middle = Math.floor(records.length / 2);
    return [records.slice(0, middle), records.slice(middle)].flatMap(splitByLength);
};

/**
 * The transport (see `createChangeExchange`) through the server. Its cursor is `{epoch, revision}`.
 *
 * @param {{client: import("../../Api/createServerClient").ServerClient, deviceId: string}} options
 */
export const createServerTransport = ({ client, deviceId }) => {
    let pageSize = RECORDS_PER_PAGE;

    const requestPage = async cursor => {
        const query = {
            since: cursor?.revision ?? 0,
            epoch: cursor?.epoch,
            deviceId,
            limit: pageSize,
        };
        try {
            const { data } = await client.GET("/sync/pull", { params: { query } });
            pageSize = data.hasMore ? Math.min(pageSize * 2, RECORDS_PER_PAGE) : RECORDS_PER_PAGE;
            return data;
        } catch (error) {
            pageSize = RECORDS_PER_PAGE_AFTER_FAILURE;
            throw error;
        }
    };

    return {
        name: "server",

        pullPage: async cursor => {
            const { epoch, revision, latestRevision, hasMore, records } = await requestPage(cursor);
            return {
                records,
                cursor: { epoch, revision },
                progress: hasMore ? revision / latestRevision : null,
                hasLostData: cursor !== null && cursor.epoch !== epoch,
            };
        },

        getBatchRange: sequence => ({ first: sequence, last: sequence + RECORDS_PER_PUSH - 1 }),

        pushBatch: async ({ records, cursor }) => {
            const rejectedRecords = [];
            for (const part of splitByLength(records)) {
                const body = { records: part, since: cursor.revision, epoch: cursor.epoch };
                const { data } = await client.POST("/sync/push", { body });
                for (const { index, reason } of data.rejected) {
                    rejectedRecords.push({ table: part[index].table, id: part[index].id, reason });
                }
            }
            return { cursor, rejectedRecords };
        },
    };
};
