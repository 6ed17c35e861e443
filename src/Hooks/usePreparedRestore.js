import { useEffect, useState } from "react";
import { useServices } from "./useServices";

/**
 * Fetches and checks the backup `file`, and discards the copy when the screen closes. Returns
 * `{preparedRestore, error, retry}`; the first two are undefined while it loads.
 */
export const usePreparedRestore = file => {
    const { backup } = useServices();
    const [attemptNumber, setAttemptNumber] = useState(1);
    const [result, setResult] = useState({});

    useEffect(() => {
        let isCurrent = true;
        const preparation = backup.prepareRestore(file).then(
            preparedRestore => ({ preparedRestore }),
            error => ({ error }),
        );
        preparation.then(newResult => isCurrent && setResult(newResult));
        return () => {
            isCurrent = false;
            setResult({});
            preparation.then(({ preparedRestore }) => preparedRestore?.discard());
        };
    }, [backup, file, attemptNumber]);

    return { ...result, retry: () => setAttemptNumber(attemptNumber + 1) };
};
