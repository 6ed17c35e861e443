export const clearSecretsAfterReinstall = async () => {};
