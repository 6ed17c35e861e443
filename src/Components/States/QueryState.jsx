import { ErrorState } from "./ErrorState";
import { LoadingState } from "./LoadingState";

const isEmptyArray = data => Array.isArray(data) && data.length === 0;

/**
 * Renders the state of a TanStack `query`: loading, an error with Retry, the `empty` node when
 * `isEmpty(data)` (default: an empty array), or `children(data)`.
 */
export const QueryState = ({ query, errorTitle, empty, isEmpty = isEmptyArray, children }) => {
    if (query.isError) {
        return <ErrorState title={errorTitle} onRetry={query.refetch} />;
    }
    if (query.isPending) {
        return <LoadingState />;
    }
    return empty && isEmpty(query.data) ? empty : children(query.data);
};
