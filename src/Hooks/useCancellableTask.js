import { useRef, useState } from "react";
import { useCancellation } from "./useCancellation";

/**
 * Runs one long task at a time. `run(name, task)` calls `task({signal, onProgress})` and resolves to
 * its result, or to undefined if it failed, was cancelled or another is running. `current` is
 * `{name, fraction}` while one runs, and `error` is the last failure. Unmounting cancels.
 */
export const useCancellableTask = () => {
    const { createSignal, cancel } = useCancellation();
    const isRunningRef = useRef(false);
    const [current, setCurrent] = useState(null);
    const [error, setError] = useState(null);

    const run = async (name, task) => {
        if (isRunningRef.current) {
            return undefined;
        }
        isRunningRef.current = true;
        const signal = createSignal();
        setError(null);
        setCurrent({ name, fraction: 0 });
        try {
            return await task({ signal, onProgress: fraction => setCurrent({ name, fraction }) });
        } catch (taskError) {
            setError(taskError);
            return undefined;
        } finally {
            isRunningRef.current = false;
            setCurrent(null);
        }
    };

    return { run, cancel, current, error, clearError: () => setError(null) };
};
