/** Holds a value and calls its listeners when `setValue` changes it. */
export const createObservable = initialValue => {
    const listeners = new Set();
    let value = initialValue;

    return {
        getValue: () => value,
        setValue: nextValue => {
            if (nextValue !== value) {
                value = nextValue;
                [...listeners].forEach(listener => listener(nextValue));
            }
        },
        subscribe: listener => {
            listeners.add(listener);
            return () => {
                listeners.delete(listener);
            };
        },
    };
};
