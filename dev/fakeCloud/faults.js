const replaceBody = (response, sendBody) => {
    const end = response.end.bind(response);
    response.end = body => sendBody(Buffer.from(body ?? ""), end);
};

const FAULT_HANDLERS = {
    /** Replies with `fault.status` in the provider's error format. */
    status: ({ fault, response, sendStatusError }) => {
        if (fault.status === 429) {
            response.set("Retry-After", String(fault.retryAfterSeconds ?? 0));
        }
        sendStatusError(response, fault.status);
    },
    /** Never replies. */
    timeout: () => {},
    /** Closes the connection without handling the request. */
    connectionReset: ({ request }) => request.socket.destroy(),
    /** Handles the request, then closes the connection without a reply. */
    lostReply: ({ request, response, next }) => {
        replaceBody(response, () => request.socket.destroy());
        next();
    },
    /** Sends half of the body, then closes the connection. */
    cutBody: ({ request, response, next }) => {
        replaceBody(response, body => {
            // An empty body has to promise a byte in order to be incomplete.
            response.set("Content-Length", String(Math.max(body.length, 1)));
            response.write(body.subarray(0, body.length / 2), () => request.socket.destroy());
        });
        next();
    },
    /** Sends a body of the right length with its last byte changed. */
    corruptBody: ({ response, next }) => {
        replaceBody(response, (body, end) => {
            body[body.length - 1] += 1;
            end(body);
        });
        next();
    },
};

const matchesRequest = (fault, request, account) =>
    fault.count > 0 &&
    request.originalUrl.includes(fault.path) &&
    (!fault.method || fault.method === request.method) &&
    (!fault.email || fault.email === account?.email);

export const createFaultInjector = () => {
    let faults = [];

    return {
        /**
         * Makes the next `count` matching requests fail, after letting `skipCount` of them pass.
         * `type` is a key of `FAULT_HANDLERS`; `path` (a substring of the URL), `method` and `email`
         * select the requests.
         */
        addFault: fault => {
            if (!Object.hasOwn(FAULT_HANDLERS, fault.type)) {
                throw new Error(`Unknown fault type "${fault.type}"`);
            }
            faults.push({ path: "", count: 1, skipCount: 0, ...fault });
        },

        clearFaults: email => {
            faults = faults.filter(fault => email && fault.email !== email);
        },

        createMiddleware:
            ({ findRequestAccount, sendStatusError }) =>
            (request, response, next) => {
                if (request.path === "/oauth2/authorize") {
                    return next();
                }
                const account = findRequestAccount(request);
                const fault = faults.find(candidate => matchesRequest(candidate, request, account));
                if (!fault || fault.skipCount-- > 0) {
                    return next();
                }
                fault.count -= 1;
                FAULT_HANDLERS[fault.type]({ fault, request, response, next, sendStatusError });
            },
    };
};
