import { randomUUID } from "node:crypto";
import { ApiError } from "./ApiError";

const MAX_BATCH_SIZE = 5000;
const MAX_KEY_BYTES = 512;
const MAX_FIELDS_BYTES = 256 * 1024;

const isIdentifier = value =>
    typeof value === "string" &&
    value !== "" &&
    Buffer.byteLength(value) <= MAX_KEY_BYTES &&
    !value.includes("\0") &&
    value.isWellFormed();

const isInstant = value => /^\d{4}-/.test(value) && new Date(value).toJSON() === value;

const isFieldsObject = value =>
    JSON.stringify(value)?.startsWith("{") &&
    Buffer.byteLength(JSON.stringify(value)) <= MAX_FIELDS_BYTES;

const RULES = Object.entries({
    table: isIdentifier,
    id: isIdentifier,
    deviceId: isIdentifier,
    updatedAt: isInstant,
    deleted: value => typeof value === "boolean",
    fields: isFieldsObject,
});

const findRejection = (record, index) => {
    const [invalidField] = RULES.find(([field, isValid]) => !isValid(record?.[field])) ?? [];
    const [table, id] = [record?.table, record?.id].map(key => (isIdentifier(key) ? key : ""));
    return invalidField && { index, table, id, reason: `${invalidField} is invalid` };
};

const isLaterVersion = (record, stored) =>
    record.updatedAt === stored.updatedAt
        ? Buffer.compare(Buffer.from(record.deviceId), Buffer.from(stored.deviceId)) > 0
        : record.updatedAt > stored.updatedAt;

/** One account's records, with the bodies of `POST /sync/push` and `GET /sync/pull`. */
export const createRecordStore = () => {
    /** `{record, revision}` by table and id, in revision order. */
    const entries = new Map();
    let epoch = randomUUID();
    let revision = 0;

    /** A cursor beyond the revision means that the store was rolled back. */
    const checkCursor = cursor => {
        if ((cursor.epoch ?? epoch) === epoch && cursor.since > revision) {
            epoch = randomUUID();
            return 0;
        }
        return (cursor.epoch ?? epoch) === epoch ? cursor.since : 0;
    };

    const mergeRecord = record => {
        const key = JSON.stringify([record.table, record.id]);
        if (!entries.has(key) || isLaterVersion(record, entries.get(key).record)) {
            entries.delete(key);
            entries.set(key, { record, revision: ++revision });
        }
    };

    return {
        getRevision: () => ({ epoch, revision }),

        pushRecords: ({ records, ...cursor }) => {
            if (!Array.isArray(records)) {
                throw new ApiError(400, "invalid_request", "records must be an array");
            }
            if (records.length > MAX_BATCH_SIZE) {
                throw new ApiError(413, "batch_too_large", `records exceeds ${MAX_BATCH_SIZE}`);
            }
            checkCursor(cursor);
            const rejections = records.map(findRejection);
            records.filter((record, index) => !rejections[index]).forEach(mergeRecord);
            return { epoch, revision, rejected: rejections.filter(Boolean) };
        },

        pullRecords: ({ deviceId, limit = MAX_BATCH_SIZE, ...cursor }) => {
            if (!(cursor.since >= 0 && limit >= 1 && limit <= MAX_BATCH_SIZE)) {
                throw new ApiError(400, "invalid_request", "since or limit is out of range");
            }
            const since = checkCursor(cursor);
            const changed = [...entries.values()].filter(
                entry => entry.revision > since && entry.record.deviceId !== deviceId,
            );
            const page = changed.slice(0, limit);
            const hasMore = changed.length > page.length;
            return {
                epoch,
                revision: hasMore ? page.at(-1).revision : revision,
                latestRevision: revision,
                hasMore,
                records: page.map(entry => entry.record),
            };
        },
    };
};
