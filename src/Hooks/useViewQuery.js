import { hashKey, keepPreviousData, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { RECORDS_KEY, useRecordsQuery } from "./useRecords";

/** Long enough for a fast query to replace the figures without a loading state in between. */
export const OUTDATED_TIMEOUT_MS = 150;

const useHasTimedOut = isWaiting => {
    const [hasTimedOut, setHasTimedOut] = useState(false);

    useEffect(() => {
        if (!isWaiting) {
            return undefined;
        }
        const timeoutId = setTimeout(() => setHasTimedOut(true), OUTDATED_TIMEOUT_MS);
        return () => {
            clearTimeout(timeoutId);
            setHasTimedOut(false);
        };
    }, [isWaiting]);

    return isWaiting && hasTimedOut;
};

/**
 * A `useRecordsQuery` for figures that the screen labels with `viewKey`, such as a period and a
 * filter. When `viewKey` changes, the previous `data` stays, with `isOutdated` set, for at most
 * OUTDATED_TIMEOUT_MS; then the query is pending. When only `page` changes, it stays throughout.
 */
export const useViewQuery = (viewKey, read, { page, ...options } = {}) => {
    const queryClient = useQueryClient();
    const viewHash = hashKey(viewKey);
    const { data: loaded, isError } = useRecordsQuery(
        [...viewKey, page],
        async database => ({ viewHash, result: await read(database) }),
        { placeholderData: keepPreviousData, ...options },
    );
    const isOutdated = loaded !== undefined && loaded.viewHash !== viewHash;
    const data = useHasTimedOut(isOutdated) ? undefined : loaded?.result;

    // A screen has one Retry button for all of its failed queries.
    const refetch = () => queryClient.refetchQueries({ queryKey: [RECORDS_KEY], type: "active" });

    return { data, isOutdated, isPending: data === undefined && !isError, isError, refetch };
};
