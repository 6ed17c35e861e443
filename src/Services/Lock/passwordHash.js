const ITERATION_COUNT = 600_000;
const SALT_BYTE_COUNT = 16;

/** Keyboards differ in how they encode accents, so the password is normalized before hashing. */
const deriveHash = (crypto, password, { salt, iterationCount }) =>
    crypto.derivePbkdf2Hex(password.normalize("NFC"), salt, iterationCount);

/** Returns `{passwordHash, salt, iterationCount}`: PBKDF2-SHA256 with its parameters. */
export const hashPassword = async (crypto, password) => {
    const parameters = {
        salt: crypto.createRandomHex(SALT_BYTE_COUNT),
        iterationCount: ITERATION_COUNT,
    };
    return { ...parameters, passwordHash: await deriveHash(crypto, password, parameters) };
};

export const isPasswordCorrect = async (crypto, password, credential) =>
    (await deriveHash(crypto, password, credential)) === credential.passwordHash;
