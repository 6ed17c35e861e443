/** Creates an error with one of the `code` values that the platform contract names. */
export const createCodedError = (code, message) => Object.assign(new Error(message), { code });
