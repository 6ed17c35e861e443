import { Router } from "express";

/** The operations with which a test or a developer inspects the fake cloud and makes it fail. */
export const createControls = ({ accounts, dropboxGrants, googleGrants, faults }) => {
    const forEachProvider = (email, operationName) =>
        [dropboxGrants, googleGrants].map(grants =>
            grants[operationName](accounts.getAccount(email)),
        );

    return {
        addFault: faults.addFault,
        clearFaults: ({ email } = {}) => faults.clearFaults(email),
        expireTokens: ({ email }) => {
            forEachProvider(email, "expireAccessTokens");
        },
        revokeTokens: ({ email }) => {
            forEachProvider(email, "revokeGrants");
        },
        resetCursors: ({ email }) => {
            accounts.getAccount(email).dropboxCursorEpoch += 1;
        },
        setQuota: ({ email, byteCount }) => {
            accounts.getAccount(email).quotaBytes = byteCount;
        },
        describeAccount: ({ email }) => {
            const account = accounts.getAccount(email);
            const listFiles = entries => [...entries.values()].filter(entry => entry.bytes);
            return {
                accountId: account.id,
                dropboxGrantCount: dropboxGrants.countActiveGrants(account),
                googleGrantCount: googleGrants.countActiveGrants(account),
                dropboxPaths: listFiles(account.dropboxEntries).map(file => file.path),
                driveFileNames: listFiles(account.driveFiles).map(file => file.name),
            };
        },
    };
};

/** Serves each control as `POST /<name>`, with its argument as the JSON body. */
export const createControlRouter = controls => {
    const router = Router();
    for (const [name, runControl] of Object.entries(controls)) {
        router.post(`/${name}`, ({ body }, response) => response.json(runControl(body) ?? {}));
    }
    return router;
};
