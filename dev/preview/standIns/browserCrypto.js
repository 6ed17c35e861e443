import { md5 } from "@noble/hashes/legacy.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, hexToBytes, randomBytes } from "@noble/hashes/utils.js";

// WebCrypto has no MD5 and no synchronous digest.
const HASH_FUNCTIONS = { md5, sha256 };

export const browserCrypto = {
    derivePbkdf2Hex: async (password, saltHex, iterationCount) => {
        const passwordBytes = new TextEncoder().encode(password);
        const key = await crypto.subtle.importKey("raw", passwordBytes, "PBKDF2", false, [
            "deriveBits",
        ]);
        const salt = hexToBytes(saltHex);
        const algorithm = { name: "PBKDF2", hash: "SHA-256", salt, iterations: iterationCount };
        return bytesToHex(new Uint8Array(await crypto.subtle.deriveBits(algorithm, key, 256)));
    },
    createRandomHex: byteCount => bytesToHex(randomBytes(byteCount)),
    hashBytes: (algorithm, bytes) => HASH_FUNCTIONS[algorithm](bytes),
};
