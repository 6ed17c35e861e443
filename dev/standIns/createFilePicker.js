/**
 * `showPicker()` resolves to `{name, content}`, or `null` on cancel. `content` is text or bytes.
 * Control: `queueFile({name, content})` answers the next pick.
 */
export const createFilePicker = ({ files, showPicker = async () => null }) => {
    const queuedFiles = [];
    let pickCount = 0;

    return {
        pickFile: async () => {
            const file = queuedFiles.shift() ?? (await showPicker());
            if (file === null) {
                return null;
            }
            pickCount += 1;
            const path = `${files.cacheDirectory}/picked-${pickCount}`;
            const writeContent =
                typeof file.content === "string" ? files.writeText : files.writeBytes;
            await writeContent(path, file.content);
            return { name: file.name, size: await files.getSize(path), path };
        },
        queueFile: file => {
            queuedFiles.push(file);
        },
    };
};
