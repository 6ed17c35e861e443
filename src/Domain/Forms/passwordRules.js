import { collectErrors } from "./validation";

export const MIN_PASSWORD_LENGTH = 4;
export const MAX_PASSWORD_LENGTH = 32;

/** Returns a message when `password` is not an acceptable new password, or null. */
export const validatePassword = password => {
    const length = [...password].length;
    return length < MIN_PASSWORD_LENGTH || length > MAX_PASSWORD_LENGTH
        ? `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters`
        : null;
};

/** Returns `{fieldName: message}` for a form that sets a password. */
export const validateNewPassword = ({ password, confirmation }) =>
    collectErrors({
        password: validatePassword(password),
        confirmation: confirmation === password ? null : "The passwords don’t match",
    });
