import { ALL_TIME } from "../../Domain/Dates/periods";
import { EMPTY_FILTER } from "../../Domain/salesView";
import { openReportSnapshot } from "./openReportSnapshot";
import { REPORT_FORMATS } from "./reportFormats";

export const ROWS_PER_CHUNK = 1000;

/**
 * Builds a report in `format` ("csv", "html" or "xml") and awaits `writeChunk(text)` for each piece.
 * `onProgress(fraction)` follows each chunk of rows. Returns `{title, mimeType, totals}`, or null
 * when the AbortSignal `signal` stopped it, in which case the text is incomplete.
 */
export const streamReport = async (
    database,
    { format, range = ALL_TIME, filter, signal, onProgress },
    writeChunk,
) => {
    const { mimeType, createRenderer, hasOverview } = REPORT_FORMATS[format];
    const snapshot = await openReportSnapshot(database, {
        range,
        filter: { ...EMPTY_FILTER, ...filter },
        hasOverview,
    });
    try {
        const { title, totals } = snapshot;
        const renderer = createRenderer(snapshot);
        await writeChunk(renderer.header);
        for (let offset = 0; offset < totals.recordCount; offset += ROWS_PER_CHUNK) {
            if (signal?.aborted) {
                return null;
            }
            const rows = await snapshot.listRows({ offset, limit: ROWS_PER_CHUNK });
            await writeChunk(renderer.renderRows(rows));
            onProgress?.((offset + rows.length) / totals.recordCount);
        }
        await writeChunk(renderer.footer);
        return signal?.aborted ? null : { title, mimeType, totals };
    } finally {
        await snapshot.close();
    }
};
