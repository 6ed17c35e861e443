import * as nodeCrypto from "node:crypto";

import { createCrypto } from "./createCrypto";

const crypto = createCrypto(nodeCrypto);

test("derivePbkdf2Hex matches the PBKDF2-HMAC-SHA256 vector of RFC 7914", async () => {
    const saltHex = Buffer.from("salt").toString("hex");

    await expect(crypto.derivePbkdf2Hex("passwd", saltHex, 1)).resolves.toBe(
        "55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc",
    );
});

test("createRandomHex gives two digits per byte", () => {
    expect(crypto.createRandomHex(16)).toMatch(/^[0-9a-f]{32}$/);
});

test("hashBytes gives the digest's bytes", () => {
    const digest = crypto.hashBytes("md5", Buffer.from("abc"));

    expect(Buffer.from(digest).toString("hex")).toBe("900150983cd24fb0d6963f7d28e17f72");
});
