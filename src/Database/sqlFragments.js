/** Tests membership in a list. Its one parameter is the list as JSON, so the length has no limit. */
export const IN_LIST = "IN (SELECT value FROM json_each(?))";

/** Returns the SQL for an exact sum; it is read as text because it can exceed 2^53. */
export const sumAsText = expression => `CAST(coalesce(sum(${expression}), 0) AS TEXT)`;
