import { Button } from "../../Components/Button";
import { ErrorState } from "../../Components/States/ErrorState";
import { getErrorMessage } from "../../Domain/errors";

/** Retrying cannot fix these; the seller has to connect or choose a directory on the Backup screen. */
const ACCESS_ERROR_CODES = ["unauthorized", "disconnected", "permission-denied"];

/** A failure to list or download backups, with the action that can fix it. */
export const FetchErrorState = ({ title, error, onRetry, onOpenTargets }) => {
    const isAccessError = ACCESS_ERROR_CODES.includes(error.code);
    return (
        <ErrorState
            icon={error.code === "network" ? "wifi-off" : undefined}
            title={title}
            message={getErrorMessage(error)}
            onRetry={isAccessError ? undefined : onRetry}
        >
            {isAccessError && <Button label="Back to Backup and restore" onPress={onOpenTargets} />}
        </ErrorState>
    );
};
