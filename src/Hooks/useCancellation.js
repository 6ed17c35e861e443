import { useEffect, useRef } from "react";

/**
 * Returns `createSignal()`, which gives the `AbortSignal` of a new task, and `cancel()`, which aborts
 * it. The next `createSignal()` and unmounting abort it too.
 */
export const useCancellation = () => {
    const controllerRef = useRef(null);

    useEffect(() => () => controllerRef.current?.abort(), []);

    const cancel = () => controllerRef.current?.abort();

    const createSignal = () => {
        cancel();
        controllerRef.current = new AbortController();
        return controllerRef.current.signal;
    };

    return { createSignal, cancel };
};
