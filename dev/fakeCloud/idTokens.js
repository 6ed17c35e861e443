import { generateKeyPairSync, randomUUID } from "node:crypto";
import jwt from "jsonwebtoken";

const LIFETIME_SECONDS = 3600;

const keyId = randomUUID();
const { privateKey, publicKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });

export const PUBLIC_KEY_SET = {
    keys: [{ ...publicKey.export({ format: "jwk" }), kid: keyId, alg: "RS256", use: "sig" }],
};

export const signIdToken = ({ account, issuer, clientId, issuedAt }) =>
    jwt.sign({ email: account.email, iat: Math.floor(issuedAt / 1000) }, privateKey, {
        algorithm: "RS256",
        keyid: keyId,
        issuer,
        audience: clientId,
        subject: account.id,
        expiresIn: LIFETIME_SECONDS,
    });
