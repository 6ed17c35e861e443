import { createEmitter } from "../../src/Domain/createEmitter";

/** Holds a value and calls its listeners when `setValue` changes it. */
export const createObservable = initialValue => {
    const changes = createEmitter();
    let value = initialValue;

    return {
        getValue: () => value,
        setValue: nextValue => {
            if (nextValue !== value) {
                value = nextValue;
                changes.emit(nextValue);
            }
        },
        subscribe: changes.subscribe,
    };
};
