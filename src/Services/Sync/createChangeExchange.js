import { getLastChangeSequence } from "../../Database/deviceStateRepository";
import {
    findNextChangeSequence,
    listChanges,
    queuePulledRecords,
    queueRecordsByKey,
} from "../../Database/Sync/changesRepository";
import { reconcileItems, reconcileOrders } from "./automaticChanges";
import { storePulledRecords } from "./storePulledRecords";
import { decodeRecords, encodeRecord, getRecordKey } from "./syncRecords";
import { saveTransportState } from "./syncState";

const MAX_SKIPPED_KEY_COUNT = 100;

/** A commit of a full page rewrites most of each index. More pages hold up the screens for longer. */
const PAGES_PER_COMMIT = 3;

/** A record or file that arrives again is validated again. */
const omitResentKeys = (skippedKeys, { records, fileKeys = [] }) => {
    if (skippedKeys.length === 0) {
        return skippedKeys;
    }
    const pageKeys = new Set([...records.map(getRecordKey), ...fileKeys]);
    return skippedKeys.filter(key => !pageKeys.has(key));
};

const getPulledState = (state, page, skippedKeys) => {
    const resendSequence = page.hasLostData ? 0 : (page.resendSequence ?? Infinity);
    const allSkippedKeys = [
        ...omitResentKeys(state.skippedKeys, page),
        ...skippedKeys,
        ...(page.damagedFileKeys ?? []),
    ];
    return {
        cursor: page.cursor,
        sentSequence: Math.min(state.sentSequence, Math.max(resendSequence - 1, 0)),
        skippedKeys: [...new Set(allSkippedKeys)].slice(0, MAX_SKIPPED_KEY_COUNT),
    };
};

/** Reads in one transaction, so that an edit made during the push is after `sentSequence`. */
const readNextBatch = async (transaction, transport, afterSequence) => {
    const nextSequence = await findNextChangeSequence(transaction, afterSequence);
    if (nextSequence === null) {
        return null;
    }
    const range = transport.getBatchRange(nextSequence);
    const changes = await listChanges(transaction, range);
    const lastSequence = await getLastChangeSequence(transaction);
    return {
        range,
        records: changes.flatMap(({ table, records }) =>
            records.map(record => encodeRecord(table, record)),
        ),
        sentSequence: Math.min(range.last, lastSequence),
        lastSequence,
    };
};

const omitSentRecords = (rejectedRecords, sentRecords) =>
    rejectedRecords.filter(
        ({ table, id }) => !sentRecords.some(sent => sent.id === id && sent.table === table),
    );

/**
 * Pulls from and pushes to one `transport`, which has a `name` and these functions:
 * - `pullPage(cursor)` resolves to `{records, cursor, progress, hasLostData}`, where `progress` is
 *   null on the last page, and for files `{resendSequence, fileKeys, damagedFileKeys, needsUpdate}`;
 * - `getBatchRange(sequence)` gives the `{first, last}` sequences of the batch with that change;
 * - `pushBatch({records, range, cursor})` resolves to `{cursor, rejectedRecords}`.
 *
 * `runTransaction` rejects once sync has stopped, which ends an exchange. Transports mostly hold the
 * same records, so `enqueueLongPull` lets one finish a pull of many pages before the other goes on.
 */
export const createChangeExchange = options => {
    const { transport, initialState, runTransaction, needsConfirmation, isStopped, onProgress } =
        options;
    let state = initialState;
    /** True at first, as the app may have been killed between a pull and its merge. */
    let mayHaveItemConflicts = true;

    /** Stores the state fields that `work(transaction)` returns, in the same transaction. */
    const updateState = async work => {
        state = await runTransaction(async transaction => {
            const nextState = { ...state, ...(await work(transaction)) };
            await saveTransportState(transaction, transport.name, nextState);
            return nextState;
        });
    };

    /** Returns the state that follows `previousState` once `page` is stored. */
    const storePage = async (transaction, previousState, page) => {
        const { recordsByTable, skippedKeys } = decodeRecords(page.records);
        if (page.hasLostData) {
            await queuePulledRecords(transaction);
        }
        const { hasChangedItems, splitOrderIds } = await storePulledRecords(
            transaction,
            recordsByTable,
            { transportName: transport.name, needsConfirmation },
        );
        mayHaveItemConflicts ||= hasChangedItems;
        return {
            ...getPulledState(previousState, page, skippedKeys),
            splitOrderIds: [...new Set([...previousState.splitOrderIds, ...splitOrderIds])],
        };
    };

    const storePages = pages =>
        updateState(async transaction => {
            let pulledState = state;
            for (const page of pages) {
                pulledState = await storePage(transaction, pulledState, page);
            }
            return pulledState;
        });

    /** Pulls up to `maxCount` pages and returns the last. A failed request keeps those before it. */
    const pullPages = async maxCount => {
        const pages = [await transport.pullPage(state.cursor)];
        try {
            while (pages.length < maxCount && pages.at(-1).progress !== null && !isStopped()) {
                onProgress(pages.at(-1).progress);
                pages.push(await transport.pullPage(pages.at(-1).cursor));
            }
        } finally {
            await storePages(pages);
        }
        onProgress(pages.at(-1).progress);
        return pages.at(-1);
    };

    const pullChanges = async () => {
        let page = await pullPages(1);
        if (page.progress !== null) {
            await options.enqueueLongPull(async () => {
                while (page.progress !== null) {
                    page = await pullPages(PAGES_PER_COMMIT);
                }
            });
        }

        // Only now: a later page can hold the rename that tells two items apart.
        if (mayHaveItemConflicts) {
            await runTransaction(reconcileItems);
            mayHaveItemConflicts = false;
        }
        if (state.splitOrderIds.length > 0) {
            await updateState(async transaction => {
                await reconcileOrders(transaction, state.splitOrderIds);
                return { splitOrderIds: [] };
            });
        }
        return { needsUpdate: Boolean(page.needsUpdate) };
    };

    const pushChanges = async () => {
        const startSequence = state.sentSequence;
        const readBatch = () =>
            runTransaction(transaction =>
                readNextBatch(transaction, transport, state.sentSequence),
            );

        for (let batch = await readBatch(); batch; batch = await readBatch()) {
            const { records, range, sentSequence, lastSequence } = batch;
            const result = await transport.pushBatch({ records, range, cursor: state.cursor });
            await updateState(() => ({
                cursor: result.cursor,
                sentSequence,
                rejectedRecords: [
                    ...omitSentRecords(state.rejectedRecords, records),
                    ...result.rejectedRecords,
                ],
            }));
            const progress = (sentSequence - startSequence) / (lastSequence - startSequence);
            onProgress(progress < 1 ? progress : null);
        }
    };

    return {
        getState: () => state,

        /** Resolves to `{needsUpdate}`. It pulls first, to learn whether the transport lost data. */
        exchangeChanges: async () => {
            const result = await pullChanges();
            await pushChanges();
            await updateState(transaction => ({ lastSyncAt: transaction.now }));
            return result;
        },

        queueRejectedRecords: () =>
            runTransaction(transaction => queueRecordsByKey(transaction, state.rejectedRecords)),
    };
};
