import { utf8toString } from "@exodus/bytes/utf8.js";
import { CloudError } from "./CloudError";

export const encodeQuery = fields =>
    Object.entries(fields)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => `${encodeURIComponent(name)}=${encodeURIComponent(value)}`)
        .join("&");

export const createFormBody = fields => ({
    headers: { "Content-Type": "application/x-www-form-urlencoded" },
    body: encodeQuery(fields),
});

export const createJsonBody = value => ({
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(value),
});

export const isSuccessful = response => response.status >= 200 && response.status < 300;

export const readJson = response => {
    try {
        return JSON.parse(utf8toString(response.bytes));
    } catch (error) {
        throw new CloudError("server", `The response body is not JSON: ${error.message}`);
    }
};

/** Returns the JSON body of an error response, or `null` for plain text or an HTML page. */
export const readErrorBody = response => {
    try {
        return readJson(response);
    } catch {
        return null;
    }
};

export const addBearerToken = (request, { accessToken }) => ({
    ...request,
    headers: { ...request.headers, Authorization: `Bearer ${accessToken}` },
});
