/** A refusal with an `ErrorCode` of server/api/openapi.yaml. */
export class ApiError extends Error {
    constructor(status, code, message) {
        super(message);
        this.status = status;
        this.code = code;
    }
}
