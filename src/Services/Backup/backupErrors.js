import { getErrorMessage, UserFacingError } from "../../Domain/errors";
import { TARGET_LABELS } from "./backupTargets";

/** By error code or destination state. */
const getMessages = label => ({
    "no-directory": "Choose a folder for your backups first.",
    "permission-denied":
        "Marginbook is not allowed to use this folder, so backups to it are off. Choose a folder and allow access.",
    "not-configured": `${label} is not set up in this version of the app.`,
    disconnected: `${label} is not connected. Connect it to go on.`,
    unauthorized: `${label} has signed you out. Connect it again to go on.`,
    "access-denied": `${label} did not give access. Connect again and allow everything that it asks.`,
    network: `Could not reach ${label}. Check your connection and try again.`,
    "storage-full": `Your ${label} is full. Free some space there and try again.`,
    "rate-limited": `${label} is busy. Try again in a few minutes.`,
    server: `${label} is having trouble. Try again later.`,
    refused: `${label} refused the request. Check your account there and try again.`,
    "not-found": `This backup is no longer in ${label}.`,
    "too-large": `The backup is too large for ${label}. Use the device folder instead.`,
    "checksum-mismatch": "The backup was damaged on its way. Try again.",
});

export const getProblemMessage = (code, targetId) => getMessages(TARGET_LABELS[targetId])[code];

/** Runs `work()` and rethrows any failure as a `UserFacingError` that names its cause. */
export const explainFailure = async (targetId, fallbackMessage, work) => {
    try {
        return await work();
    } catch (error) {
        if (error instanceof UserFacingError) {
            throw error;
        }
        const message =
            getProblemMessage(error.code, targetId) ?? getErrorMessage(error, fallbackMessage);
        throw new UserFacingError(error.code ?? "unexpected", message, { cause: error });
    }
};

export const assertDestinationReady = ({ state }, targetId) => {
    if (state !== "ready") {
        throw new UserFacingError(state, getProblemMessage(state, targetId));
    }
};
