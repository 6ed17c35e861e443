import { createHash, pbkdf2, randomBytes } from "node:crypto";
import { promisify } from "node:util";

export const nodeCrypto = {
    derivePbkdf2Hex: async (password, saltHex, iterationCount) => {
        const salt = Buffer.from(saltHex, "hex");
        const key = await promisify(pbkdf2)(password, salt, iterationCount, 32, "sha256");
        return key.toString("hex");
    },
    createRandomHex: byteCount => randomBytes(byteCount).toString("hex"),
    hashBytes: (algorithm, bytes) => new Uint8Array(createHash(algorithm).update(bytes).digest()),
};
