import { utf8toString } from "@exodus/bytes/utf8.js";
import { UserFacingError } from "../../../Domain/errors";
import { createScheduler } from "../createScheduler";
import { parseTable } from "./parseTable";

export const MAX_FILE_BYTES = 10 * 1024 * 1024;

const SPREADSHEET_NAME_PATTERN = /\.(xlsx|xlsm|xlsb|xls|ods|numbers)$/i;
const SAVE_AS_CSV = "Open it in your spreadsheet app, save it as “CSV UTF-8” and pick that file.";

const createEncodingError = cause =>
    new UserFacingError("not-utf8", `This file isn’t UTF-8 text. ${SAVE_AS_CSV}`, { cause });

const decodeText = bytes => {
    try {
        return utf8toString(bytes);
    } catch (error) {
        throw createEncodingError(error);
    }
};

/**
 * Reads a picked `file` (`{name, size, path}`) into the table of `parseTable`.
 * Throws a UserFacingError that names the cause and the remedy when the file cannot be imported.
 */
export const readImportFile = async (files, file, options) => {
    if (SPREADSHEET_NAME_PATTERN.test(file.name)) {
        throw new UserFacingError(
            "spreadsheet-file",
            `This is a spreadsheet file, not a CSV. ${SAVE_AS_CSV}`,
        );
    }
    if (file.size > MAX_FILE_BYTES) {
        throw new UserFacingError(
            "file-too-large",
            "This file is over 10 MB. Export a shorter date range, and import one part at a time.",
        );
    }
    const text = decodeText(await files.readBytes(file.path));
    // UTF-16 without a byte order mark is valid UTF-8, with a NUL beside every ASCII character.
    if (text[0] === "\0" || text[1] === "\0") {
        throw createEncodingError();
    }
    return { fileName: file.name, ...(await parseTable(text, createScheduler(options))) };
};
