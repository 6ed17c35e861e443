import { convertCancellationToNull } from "./convertCancellationToNull";

// The copy has a fixed name because react-native-fs parses Android paths as URIs, so a `#`, `?`
// or `%` from the original name would make it unreadable.
const COPY_NAME = "picked";

/** Adapts @react-native-documents/picker. Any type is allowed: Android providers mislabel CSV. */
export const createFilePicker = ({ picker, files }) => ({
    pickFile: async () => {
        const documents = await convertCancellationToNull(picker.pick());
        if (documents === null) {
            return null;
        }

        const [{ uri, name }] = documents;
        const [copy] = await picker.keepLocalCopy({
            files: [{ uri, fileName: COPY_NAME }],
            destination: "cachesDirectory",
        });
        if (copy.status !== "success") {
            throw new Error(`Copying picked file ${name} failed: ${copy.copyError}`);
        }

        // The library puts each copy in a uniquely named subdirectory of the cache.
        const directory = `${files.cacheDirectory}/${copy.localUri.split("/").at(-2)}`;
        const path = `${directory}.${COPY_NAME}`;
        try {
            await files.move(`${directory}/${COPY_NAME}`, path);
        } finally {
            await files.remove(directory);
        }
        return { name: name ?? "Unnamed file", size: await files.getSize(path), path };
    },
});
