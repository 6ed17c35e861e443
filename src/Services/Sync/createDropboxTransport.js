import { decodeChangeFile, encodeChangeFile, getChangeFilePath, getFileRange } from "./changeFiles";
import { createChangeFileIndex } from "./createChangeFileIndex";

const FILES_PER_PAGE = 5;

/**
 * The transport (see `createChangeExchange`) through change files in Dropbox. Its cursor maps the
 * path of each file that this device has read or written to that content's hash.
 */
export const createDropboxTransport = ({ client, deviceId }) => {
    const fileIndex = createChangeFileIndex(client);
    /** Files of a newer format stay out of the cursor, so the updated app reads them. */
    const newerFileHashes = new Set();

    const downloadChangeFile = async file => {
        try {
            const bytes = await client.downloadFile(file.path, { size: file.size });
            return { ...file, ...decodeChangeFile(bytes) };
        } catch (error) {
            fileIndex.reset();
            throw error;
        }
    };

    /** An own file with unknown content, as after a lost reply, may lack changes. */
    const findResendSequence = files => {
        const ownFiles = files.filter(file => file.directoryName === deviceId.toLowerCase());
        return ownFiles.length > 0 ? Math.min(...ownFiles.map(file => file.firstSequence)) : null;
    };

    return {
        name: "dropbox",

        pullPage: async cursor => {
            const filesByKey = await fileIndex.refresh();
            const knownEntries = Object.entries(cursor ?? {});
            const hashes = Object.fromEntries(knownEntries.filter(([key]) => filesByKey.has(key)));
            const hasLostData = Object.keys(hashes).length < knownEntries.length;

            const allFiles = [...filesByKey.values()];
            const unreadFiles = allFiles.filter(
                ({ key, contentHash }) =>
                    hashes[key] !== contentHash && !newerFileHashes.has(contentHash),
            );
            const files = await Promise.all(
                unreadFiles.slice(0, FILES_PER_PAGE).map(downloadChangeFile),
            );
            for (const { state, key, contentHash } of files) {
                if (state === "newer") {
                    newerFileHashes.add(contentHash);
                } else {
                    hashes[key] = contentHash;
                }
            }

            const remainingCount = unreadFiles.length - files.length;
            return {
                records: files.flatMap(file => file.records),
                cursor: hashes,
                progress: remainingCount > 0 ? 1 - remainingCount / allFiles.length : null,
                hasLostData,
                resendSequence: findResendSequence(files),
                fileKeys: files.map(file => file.key),
                damagedFileKeys: files
                    .filter(file => file.state === "damaged")
                    .map(file => file.key),
                needsUpdate: allFiles.some(file => newerFileHashes.has(file.contentHash)),
            };
        },

        getBatchRange: getFileRange,

        pushBatch: async ({ records, range, cursor }) => {
            const path = getChangeFilePath(deviceId, range);
            const { contentHash } = await client.uploadFile(path, encodeChangeFile(records));
            return {
                cursor: { ...cursor, [path.toLowerCase()]: contentHash },
                rejectedRecords: [],
            };
        },
    };
};
