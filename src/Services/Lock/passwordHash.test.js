import { pbkdf2Sync } from "node:crypto";
import { nodeCrypto } from "../../../dev/testing/nodeCrypto";
import { hashPassword, isPasswordCorrect } from "./passwordHash";

test("the stored credential is a salted PBKDF2-SHA256 hash of 600,000 rounds", async () => {
    const credential = await hashPassword(nodeCrypto, "kiln-1280");
    const salt = Uint8Array.from(credential.salt.match(/../g), pair => parseInt(pair, 16));
    expect(credential).toEqual({
        salt: expect.stringMatching(/^[\da-f]{32}$/),
        iterationCount: 600_000,
        passwordHash: pbkdf2Sync("kiln-1280", salt, 600_000, 32, "sha256").toString("hex"),
    });
});

test("an accent matches in its composed and decomposed form", async () => {
    const credential = await hashPassword(nodeCrypto, "crème");
    expect(await isPasswordCorrect(nodeCrypto, "cre\u0300me", credential)).toBe(true);
});
