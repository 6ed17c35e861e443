const MAX_RESULT_COUNT = 10_000;

/** Caches `compute` by `key`, which is its argument by default. A full cache starts again empty. */
export const memoize = compute => {
    const results = new Map();
    return (argument, key = argument) => {
        let result = results.get(key);
        if (result === undefined) {
            result = compute(argument);
            if (results.size === MAX_RESULT_COUNT) {
                results.clear();
            }
            results.set(key, result);
        }
        return result;
    };
};
