/**
 * Records each call in `calls` as its options plus `type` (`"share"` or `"email"`), `name`, `bytes`
 * and `text`, then passes that record to `showSheet`.
 * Control: `setMailAccount(false)` makes `emailFile` fall back to the share sheet.
 */
export const createSharing = ({ files, showSheet = async () => {} }) => {
    const calls = [];
    let hasMailAccount = true;

    const presentFile = async (type, options) => {
        const bytes = await files.readBytes(options.path);
        const name = options.path.split("/").pop();
        const call = { type, ...options, name, bytes, text: new TextDecoder().decode(bytes) };
        calls.push(call);
        await showSheet(call);
    };

    return {
        shareFile: options => presentFile("share", options),
        emailFile: options => {
            const { path, mimeType, subject } = options;
            return hasMailAccount
                ? presentFile("email", options)
                : presentFile("share", { path, mimeType, title: subject });
        },
        calls,
        setMailAccount: value => {
            hasMailAccount = value;
        },
    };
};
