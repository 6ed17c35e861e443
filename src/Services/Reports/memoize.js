/** Caches `compute` by `key`, which is its argument by default. */
export const memoize = compute => {
    const results = new Map();
    return (argument, key = argument) => {
        if (!results.has(key)) {
            results.set(key, compute(argument));
        }
        return results.get(key);
    };
};
