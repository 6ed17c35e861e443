import { createHash } from "node:crypto";

const createAccount = email => ({
    email,
    // A Dropbox account id has 40 characters.
    id: `dbid:${createHash("sha256").update(email).digest("base64url").slice(0, 35)}`,
    quotaBytes: Infinity,
    /** Entries by lower-case path. A deleted file stays as a tombstone, for cursors. */
    dropboxEntries: new Map(),
    dropboxRevision: 0,
    dropboxCursorEpoch: 0,
    driveFiles: new Map(),
});

/** Holds the accounts in memory, creating each on first use. One account serves both providers. */
export const createAccountStore = () => {
    const accountsByEmail = new Map();
    return {
        getAccount: email => {
            if (!accountsByEmail.has(email)) {
                accountsByEmail.set(email, createAccount(email));
            }
            return accountsByEmail.get(email);
        },
    };
};

export const exceedsQuota = (account, storedFiles, addedByteCount) =>
    storedFiles.reduce((total, file) => total + (file.bytes?.length ?? 0), addedByteCount) >
    account.quotaBytes;
