// The fields of https://www.sqlite.org/fileformat.html#the_database_header that identify a backup.

export const HEADER_BYTE_COUNT = 100;

const MAGIC_STRING = "SQLite format 3\0";
const MAX_PAGE_SIZE = 65536;

/** Returns `{applicationId, schemaVersion, byteCount}`, or null if `bytes` is no SQLite header. */
export const parseDatabaseHeader = bytes => {
    const magicString = String.fromCharCode(...bytes.subarray(0, MAGIC_STRING.length));
    if (bytes.length < HEADER_BYTE_COUNT || magicString !== MAGIC_STRING) {
        return null;
    }
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    const pageSize = view.getUint16(16) === 1 ? MAX_PAGE_SIZE : view.getUint16(16);
    return {
        byteCount: pageSize * view.getUint32(28),
        schemaVersion: view.getInt32(60),
        applicationId: view.getInt32(68),
    };
};
