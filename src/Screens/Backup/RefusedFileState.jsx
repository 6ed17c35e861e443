import { Button } from "../../Components/Button";
import { ErrorState } from "../../Components/States/ErrorState";
import { REFUSAL_MESSAGES } from "../../Services/Backup/validateBackupFile";

const ADVICE_BY_CODE = {
    "newer-schema": "Update Marginbook, then restore it.",
    "not-a-backup": "A backup’s name starts with “sales” and ends in “.db”.",
};

/** Says why a file cannot be restored. Without a refusal code, the error's own message does. */
export const RefusedFileState = ({ error, actionLabel, onAction }) => {
    const isRefusal = error.code in REFUSAL_MESSAGES;
    const advice = ADVICE_BY_CODE[error.code] ?? "Try another backup.";
    return (
        <ErrorState
            icon="alert-triangle"
            title={isRefusal ? error.message : "Could not open this file"}
            message={`${isRefusal ? advice : error.message} Your records have not been changed.`}
        >
            <Button label={actionLabel} onPress={onAction} />
        </ErrorState>
    );
};
