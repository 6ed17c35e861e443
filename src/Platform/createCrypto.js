import { fromHex, toHex } from "@exodus/bytes/hex.js";

const DERIVED_KEY_BYTE_COUNT = 32;

/** Adapts a module with the API of `node:crypto`, which is react-native-quick-crypto on a phone. */
export const createCrypto = ({ pbkdf2, randomBytes, createHash }) => ({
    derivePbkdf2Hex: (password, saltHex, iterationCount) =>
        new Promise((resolve, reject) => {
            pbkdf2(
                password,
                fromHex(saltHex),
                iterationCount,
                DERIVED_KEY_BYTE_COUNT,
                "sha256",
                (error, key) => (error ? reject(error) : resolve(toHex(key))),
            );
        }),
    createRandomHex: byteCount => toHex(randomBytes(byteCount)),
    hashBytes: (algorithm, bytes) => new Uint8Array(createHash(algorithm).update(bytes).digest()),
});
