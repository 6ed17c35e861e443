import { useEffect, useState } from "react";

const TYPING_DELAY_MS = 150;

/** Returns `value` once it has stopped changing, so that a query does not run on every keystroke. */
export const useDebouncedValue = value => {
    const [settledValue, setSettledValue] = useState(value);
    useEffect(() => {
        const timeoutId = setTimeout(() => setSettledValue(value), TYPING_DELAY_MS);
        return () => clearTimeout(timeoutId);
    }, [value]);
    return settledValue;
};
