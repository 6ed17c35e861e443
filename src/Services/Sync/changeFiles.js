import { utf8fromString, utf8toString } from "@exodus/bytes/utf8.js";

const CHANGE_FILE_VERSION = 1;
export const CHANGE_DIRECTORY = "/sync";

const CHANGES_PER_FILE = 1000;
const PATH_PATTERN = /^\/sync\/([^/]+)\/(\d+)\.json$/;

/** Returns the range of change sequences in the file that holds `sequence`. */
export const getFileRange = sequence => {
    const first = sequence - (sequence % CHANGES_PER_FILE);
    return { first, last: first + CHANGES_PER_FILE - 1 };
};

export const getChangeFilePath = (deviceId, range) =>
    `${CHANGE_DIRECTORY}/${deviceId}/${range.first / CHANGES_PER_FILE}.json`;

/** Returns `{directoryName, firstSequence}` for a lower-case `path`, or null for another file. */
export const parseChangeFilePath = path => {
    const match = PATH_PATTERN.exec(path);
    return match && { directoryName: match[1], firstSequence: Number(match[2]) * CHANGES_PER_FILE };
};

export const encodeChangeFile = records =>
    utf8fromString(JSON.stringify({ formatVersion: CHANGE_FILE_VERSION, records }));

const parseJson = bytes => {
    try {
        return JSON.parse(utf8toString(bytes));
    } catch {
        return null;
    }
};

/** Returns `{state: "valid" | "newer" | "damaged", records}`; only a valid file has records. */
export const decodeChangeFile = bytes => {
    const content = parseJson(bytes);
    if (content?.formatVersion > CHANGE_FILE_VERSION) {
        return { state: "newer", records: [] };
    }
    return content?.formatVersion === CHANGE_FILE_VERSION && Array.isArray(content.records)
        ? { state: "valid", records: content.records }
        : { state: "damaged", records: [] };
};
