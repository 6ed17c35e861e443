/** An error whose `message` is written for the seller; `code` is for callers to branch on. */
export class UserFacingError extends Error {
    constructor(code, message, options) {
        super(message, options);
        this.name = "UserFacingError";
        this.code = code;
    }
}

const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space/i;

/** Returns the text to show the seller for any thrown `error`. */
export const getErrorMessage = (error, fallback = "Something went wrong. Please try again.") => {
    if (error instanceof UserFacingError) {
        return error.message;
    }
    return STORAGE_FULL_PATTERN.test(error?.message)
        ? "This device is out of storage. Free some space, then try again."
        : fallback;
};
