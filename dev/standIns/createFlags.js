export const createFlags = (store = new Map()) => ({
    getFlag: async key => store.get(key) ?? null,
    setFlag: async (key, value) => {
        if (typeof value !== "string") {
            throw new TypeError(`Flag "${key}" must be a string, got ${typeof value}`);
        }
        store.set(key, value);
    },
});
