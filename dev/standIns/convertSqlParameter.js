/**
 * Converts a parameter so that a desktop driver binds it as the phone's does: a whole number as
 * INTEGER, which these drivers do for a BigInt. Throws for the types that the phone refuses.
 */
export const convertSqlParameter = (value, index) => {
    if (Number.isSafeInteger(value) || typeof value === "boolean") {
        return BigInt(value);
    }
    if (value === null || typeof value === "string" || typeof value === "number") {
        return value;
    }
    throw new TypeError(
        `SQL parameter at index ${index} must be a string, a number or null, got ${typeof value}`,
    );
};
