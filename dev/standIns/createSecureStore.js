/** Control: `setReadable(false)` makes reads reject, as a locked keychain does. */
export const createSecureStore = (store = new Map()) => {
    let isReadable = true;

    return {
        getValue: async key => {
            if (!isReadable) {
                throw new Error(`Cannot read "${key}": the secure store is unavailable`);
            }
            return JSON.parse(store.get(key) ?? "null");
        },
        setValue: async (key, value) => {
            store.set(key, JSON.stringify(value));
        },
        removeValue: async key => {
            store.delete(key);
        },
        clear: async () => store.clear(),
        setReadable: value => {
            isReadable = value;
        },
    };
};
