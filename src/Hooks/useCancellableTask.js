import { useEffect, useRef, useState } from "react";

/**
 * Runs one long task at a time. `run(name, task)` calls `task({signal, onProgress})` and resolves to
 * its result, or to undefined if it failed, was cancelled or another is running. `current` is
 * `{name, fraction}` while one runs, and `error` is the last failure. Unmounting cancels.
 */
export const useCancellableTask = () => {
    const controllerRef = useRef(null);
    const [current, setCurrent] = useState(null);
    const [error, setError] = useState(null);

    useEffect(() => () => controllerRef.current?.abort(), []);

    const run = async (name, task) => {
        if (controllerRef.current) {
            return undefined;
        }
        controllerRef.current = new AbortController();
        const { signal } = controllerRef.current;
        setError(null);
        setCurrent({ name, fraction: 0 });
        try {
            return await task({ signal, onProgress: fraction => setCurrent({ name, fraction }) });
        } catch (taskError) {
            setError(taskError);
            return undefined;
        } finally {
            controllerRef.current = null;
            setCurrent(null);
        }
    };

    const cancel = () => controllerRef.current?.abort();
    return { run, cancel, current, error, clearError: () => setError(null) };
};
