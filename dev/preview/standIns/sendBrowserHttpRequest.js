import { createNetworkError } from "../../standIns/createNetwork";

const parseHeaders = text =>
    Object.fromEntries([...text.matchAll(/^([^:]+): (.*)\r\n/gm)].map(match => match.slice(1)));

export const sendBrowserHttpRequest = ({ method, url, headers = {}, body, timeoutMs }) =>
    new Promise((resolve, reject) => {
        const request = new XMLHttpRequest();
        request.open(method, url);
        request.responseType = "arraybuffer";
        request.timeout = timeoutMs;
        Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
        request.onload = () =>
            resolve({
                status: request.status,
                headers: parseHeaders(request.getAllResponseHeaders()),
                bytes: new Uint8Array(request.response),
            });
        request.onerror = () => reject(createNetworkError(`${method} ${url} failed`));
        request.ontimeout = request.onerror;
        request.send(body);
    });
