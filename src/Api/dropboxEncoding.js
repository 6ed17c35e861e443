import { toHex } from "@exodus/bytes/hex.js";

const HASH_BLOCK_BYTES = 4 * 1024 * 1024;
const SHA256_BYTES = 32;

/** Dropbox's `content_hash`: the SHA-256 of the concatenated SHA-256 digests of 4 MiB blocks. */
export const calculateContentHash = async (crypto, bytes) => {
    const blockCount = Math.ceil(bytes.length / HASH_BLOCK_BYTES);
    const digests = new Uint8Array(blockCount * SHA256_BYTES);
    for (let index = 0; index < blockCount; index += 1) {
        const block = bytes.subarray(index * HASH_BLOCK_BYTES, (index + 1) * HASH_BLOCK_BYTES);
        digests.set(await crypto.hashBytes("sha256", block), index * SHA256_BYTES);
    }
    return toHex(await crypto.hashBytes("sha256", digests));
};

/** JSON for the `Dropbox-API-Arg` header, which must escape 0x7F and all non-ASCII characters. */
export const encodeHeaderArgument = value =>
    JSON.stringify(value).replace(
        /[\u007f-\uffff]/g,
        character => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
    );
