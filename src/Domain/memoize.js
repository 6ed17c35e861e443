/** Caches `compute` by `key`, which is its argument by default. */
export const memoize = compute => {
    const results = new Map();
    return (argument, key = argument) => {
        let result = results.get(key);
        if (result === undefined) {
            result = compute(argument);
            results.set(key, result);
        }
        return result;
    };
};
