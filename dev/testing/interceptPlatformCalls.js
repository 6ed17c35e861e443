const interceptMethods = (object, intercept) =>
    Object.fromEntries(
        Object.entries(object).map(([name, member]) => [
            name,
            typeof member === "function"
                ? (...parameters) => intercept(name, () => member(...parameters))
                : member,
        ]),
    );

/**
 * Returns `platform` with its SQL, file and HTTP calls routed through `intercept(step, call)`.
 * `step` is the SQL text, the method's name or the URL; `call()` makes the real call.
 */
export const interceptPlatformCalls = (platform, intercept) => ({
    ...platform,
    files: interceptMethods(platform.files, intercept),
    backupDirectory: interceptMethods(platform.backupDirectory, intercept),
    sendHttpRequest: request => intercept(request.url, () => platform.sendHttpRequest(request)),
    sqlite: {
        openConnection: async name => {
            const connection = await platform.sqlite.openConnection(name);
            return {
                ...connection,
                query: (sql, parameters) => intercept(sql, () => connection.query(sql, parameters)),
            };
        },
    },
});
