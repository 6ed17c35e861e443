const IOS_NO_MAIL_ACCOUNT_CODE = "com.rnshare";

const convertToFileUrl = path => `file://${path.split("/").map(encodeURIComponent).join("/")}`;

/** Adapts react-native-share. Android can share only files in the cache directory. */
export const createSharing = ({ share, os }) => {
    const openShareSheet = async options => {
        await share.open({ ...options, failOnCancel: false });
    };

    return {
        shareFile: ({ path, mimeType, title }) =>
            openShareSheet({ url: convertToFileUrl(path), type: mimeType, title }),

        emailFile: async ({ path, mimeType, recipient, subject, body }) => {
            const options = {
                url: convertToFileUrl(path),
                type: mimeType,
                subject,
                // Without `message`, the iOS composer never opens and the promise never settles.
                message: body ?? "",
                ...(recipient && { email: recipient }),
            };
            // On Android, `shareSingle` targets only Gmail; the chooser reaches every mail app.
            if (os === "android") {
                await openShareSheet(options);
                return;
            }
            try {
                await share.shareSingle({ ...options, social: share.Social.EMAIL });
            } catch (error) {
                if (error.code !== IOS_NO_MAIL_ACCOUNT_CODE) {
                    throw error;
                }
                await openShareSheet(options);
            }
        },
    };
};
