import { createCloudAccounts } from "../../src/Services/Cloud/createCloudAccounts";

/** Returns the account of `provider` on `platform`, without the rest of the app's services. */
export const createTestAccount = (platform, provider) =>
    createCloudAccounts({ platform, externalFlows: { run: flow => flow() } })[provider];

export const connectTestAccount = async (platform, provider) => {
    const account = createTestAccount(platform, provider);
    await account.connect();
    return account;
};
