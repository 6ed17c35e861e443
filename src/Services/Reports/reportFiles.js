import { format as formatDate } from "date-fns/format";
import { nanoid } from "nanoid";
import { ALL_TIME, getLastInstant } from "../../Domain/Dates/periods";
import { describeFilter, EMPTY_FILTER } from "../../Domain/salesView";
import { streamReport } from "./streamReport";

const FILE_NAME_PREFIX = "sales-report-";

/** Returns an ASCII name without spaces, which the iOS mail composer requires. */
export const getReportFileName = ({ format, range = ALL_TIME, filter }) => {
    const days = range.start === null ? [] : [range.start, getLastInstant(range)];
    const dates = days.map(day => formatDate(day, "yyyy-MM-dd")).join("-to-") || "all-time";
    const isFiltered = describeFilter({ ...EMPTY_FILTER, ...filter }).length > 0;
    return `${FILE_NAME_PREFIX}${dates}${isFiltered ? "-filtered" : ""}.${format}`;
};

/**
 * Writes the report of `streamReport(database, options)` into the cache directory, the only one that
 * Android lets the app share from. Returns `{path, name, title, mimeType, totals}`, or null when
 * cancelled. A cancelled or failed report leaves no file.
 */
export const writeReportFile = async ({ database, files }, options) => {
    const partialPath = `${files.cacheDirectory}/${FILE_NAME_PREFIX}${nanoid()}.partial`;
    try {
        await files.writeText(partialPath, "");
        const report = await streamReport(database, options, text =>
            files.appendText(partialPath, text),
        );
        if (report === null) {
            return null;
        }
        const name = getReportFileName(options);
        const path = `${files.cacheDirectory}/${name}`;
        await files.move(partialPath, path);
        return { ...report, path, name };
    } finally {
        await files.remove(partialPath);
    }
};

/** Removes every file that `writeReportFile` made, and any that a killed process left partial. */
export const removeReportFiles = async files => {
    const names = await files.listNames(files.cacheDirectory);
    for (const name of names.filter(candidate => candidate.startsWith(FILE_NAME_PREFIX))) {
        await files.remove(`${files.cacheDirectory}/${name}`);
    }
};
