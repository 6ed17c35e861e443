/** Reads the URL switches that docs/development.md lists. */
export const readOptions = () => {
    const query = new URLSearchParams(location.search);
    const { VITE_SERVER_URL, VITE_FAKE_CLOUD_URL } = import.meta.env;

    return {
        hasDemoData: query.get("data") !== "empty",
        deviceName: query.get("device") ?? "A",
        serverUrl: query.get("server") ?? VITE_SERVER_URL ?? "http://localhost:8080",
        cloudUrl: query.get("cloud") ?? VITE_FAKE_CLOUD_URL ?? "http://localhost:8090",
        time: query.get("time"),
        isDateTimePickerInline: query.get("picker") === "inline",
        textScale: Number(query.get("textScale") ?? 1),
        shouldReset: query.has("reset"),
        rootPath: query.get("root"),
    };
};
