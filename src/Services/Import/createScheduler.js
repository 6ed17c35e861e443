import { UserFacingError } from "../../Domain/errors";

const TIME_SLICE_MS = 30;
const ITEMS_PER_CLOCK_READ = 32;

/**
 * Runs long loops in time slices, so that the UI can draw progress and deliver Cancel.
 * Once `signal` is aborted, the next `yieldIfDue` throws "cancelled". `onProgress` gets 0 to 1.
 */
export const createScheduler = ({ signal, onProgress } = {}) => {
    let sliceEnd = performance.now() + TIME_SLICE_MS;
    let phase = { start: 0, end: 0, fraction: 0 };

    /** Yields to the event loop if the slice is used up. `fraction` is the phase's progress. */
    const yieldIfDue = async (fraction = phase.fraction) => {
        phase.fraction = fraction;
        if (performance.now() >= sliceEnd) {
            onProgress?.(phase.start + (phase.end - phase.start) * fraction);
            await new Promise(resolve => setTimeout(resolve, 0));
            sliceEnd = performance.now() + TIME_SLICE_MS;
        }
        if (signal?.aborted) {
            throw new UserFacingError("cancelled", "Import cancelled. Nothing was changed.");
        }
    };

    const forEachChunk = async (items, chunkSize, processChunk) => {
        for (let offset = 0; offset < items.length; offset += chunkSize) {
            await processChunk(items.slice(offset, offset + chunkSize));
            await yieldIfDue(Math.min(1, (offset + chunkSize) / items.length));
        }
    };

    const forEach = async (items, processItem) => {
        let index = 0;
        const runSlice = () => {
            do {
                processItem(items[index], index);
                index += 1;
            } while (
                index < items.length &&
                (index % ITEMS_PER_CLOCK_READ !== 0 || performance.now() < sliceEnd)
            );
        };
        while (index < items.length) {
            runSlice();
            await yieldIfDue(index / items.length);
        }
    };

    /** Maps the progress of the following loop onto the range from the last phase's end to `end`. */
    const startPhase = end => {
        phase = { start: phase.end, end, fraction: 0 };
    };

    return { yieldIfDue, forEach, forEachChunk, startPhase };
};
