import { format } from "date-fns/format";

const FILE_NAME_PATTERN = /^sales-(\d{4})(\d\d)(\d\d)-(\d\d)(\d\d)(?: \((\d+)\))?\.db$/i;

/**
 * Returns `sales-YYYYMMDD-HHmm.db` in local time. A name in `existingNames` gets a number, as in
 * `sales-20270110-1440 (2).db`, so a backup never replaces another one of the same minute.
 */
export const createBackupFileName = (time, existingNames = []) => {
    const baseName = `sales-${format(time, "yyyyMMdd-HHmm")}`;
    const copyNumbers = existingNames
        .filter(name => name.toLowerCase().startsWith(baseName))
        .map(name => parseBackupFileName(name)?.copyNumber ?? 0);
    const lastCopyNumber = Math.max(0, ...copyNumbers);
    return lastCopyNumber === 0 ? `${baseName}.db` : `${baseName} (${lastCopyNumber + 1}).db`;
};

/** Returns `{createdAt, copyNumber}`, or null for the name of any other file. */
const parseBackupFileName = name => {
    const match = FILE_NAME_PATTERN.exec(name);
    if (!match) {
        return null;
    }
    const [year, month, day, hour, minute] = match.slice(1, 6).map(Number);
    return {
        createdAt: new Date(year, month - 1, day, hour, minute).getTime(),
        copyNumber: Number(match[6] ?? 1),
    };
};

/**
 * Returns the backups among `files`, newest first, each with its `createdAt`. That time comes from
 * the name, as copying a file to a new phone resets its modification time.
 */
export const selectBackupFiles = files =>
    files
        .map(file => ({ ...file, ...parseBackupFileName(file.name) }))
        .filter(file => file.createdAt !== undefined)
        .sort(
            (left, right) => right.createdAt - left.createdAt || right.copyNumber - left.copyNumber,
        );
