openapi: 3.0.3
info:
    title: Marginbook server
    version: 1.0.0
    description: |
        Keeps the devices of one Dropbox account in sync and mails monthly reports.

        Every error reply is an `Error`. Clients act on its `code`, never on its `message`.

        A push whose reply was lost can be repeated as it is, and so can a renewal, a sign-out and
        a report upload.
security:
    - accessToken: []
tags:
    - name: sessions
    - name: sync
    - name: reportMail
    - name: mailPages
      description: HTML pages that mail links open. The app does not call them.
    - name: operations

paths:
    /sessions:
        post:
            operationId: createSession
            tags: [sessions]
            summary: Sign in with Dropbox
            description: |
                Checks both Dropbox tokens once, stores neither, and creates the account if it is
                new. Call it straight after connecting Dropbox: an ID token lasts about an hour.

                Errors: 401 `reconnect_required` (a token is refused, belongs to another app or
                names another account), 503 `unavailable` (Dropbox cannot be reached).
            security: []
            requestBody:
                required: true
                content:
                    application/json:
                        schema: { $ref: "#/components/schemas/SignInRequest" }
            responses:
                "201":
                    description: The new session.
                    content:
                        application/json:
                            schema: { $ref: "#/components/schemas/Session" }
                default: { $ref: "#/components/responses/Error" }

    /sessions/renew:
        post:
            operationId: renewSession
            tags: [sessions]
            summary: Get a new access token
            description: |
                The refresh token does not rotate, so a lost reply locks nothing out. Each renewal
                extends the session to 180 days from now.

                Errors: 401 `reconnect_required`, 401 `account_deleted`.
            security: []
            requestBody:
                required: true
                content:
                    application/json:
                        schema: { $ref: "#/components/schemas/RefreshTokenRequest" }
            responses:
                "200":
                    description: The session with a new access token and the same refresh token.
                    content:
                        application/json:
                            schema: { $ref: "#/components/schemas/Session" }
                default: { $ref: "#/components/responses/Error" }

    /sessions/revoke:
        post:
            operationId: revokeSession
            tags: [sessions]
            summary: Sign out
            description: |
                Ends the session at once, with its access tokens and WebSockets. An unknown refresh
                token also gives 204.
            security: []
            requestBody:
                required: true
                content:
                    application/json:
                        schema: { $ref: "#/components/schemas/RefreshTokenRequest" }
            responses:
                "204":
                    description: The session no longer exists.
                default: { $ref: "#/components/responses/Error" }

    /account:
        delete:
            operationId: deleteAccount
            tags: [sessions]
            summary: Delete the account's server data
            description: |
                Deletes its records, report addresses, deliveries and stored report files. From then
                on each of its sessions is answered with `account_deleted`, however long its device
                was offline. That includes a repeat of this call, where it means success. A later
                sign-in starts an empty account with a new epoch.
            responses:
                "204":
                    description: The data is deleted.
                default: { $ref: "#/components/responses/Error" }

    /sync/push:
        post:
            operationId: pushRecords
            tags: [sync]
            summary: Send changed records
            description: |
                Stores the valid records in one transaction. A record replaces the stored one with
                the same `table` and `id` if its `updatedAt` is later, or equal with a `deviceId`
                that is greater in UTF-8 byte order. A record that loses is acknowledged too.
                An invalid record is listed in `rejected` and does not affect the others.

                Errors: 413 `batch_too_large` (over 5,000 records), 413 `body_too_large` (over 8 MiB).
            requestBody:
                required: true
                content:
                    application/json:
                        schema: { $ref: "#/components/schemas/PushRequest" }
            responses:
                "200":
                    description: Every record that is not in `rejected` is durably merged.
                    content:
                        application/json:
                            schema: { $ref: "#/components/schemas/PushResponse" }
                default: { $ref: "#/components/responses/Error" }

    /sync/pull:
        get:
            operationId: pullRecords
            tags: [sync]
            summary: Get records changed after a revision
            description: |
                Returns the winning version of each record, oldest change first. A page ends at
                `limit` records or at about 4 MiB, so only `hasMore` tells whether it is the last.

                If `epoch` is not the account's, the page starts from revision 0. If `since` is
                beyond the account's revision, the database was restored from an older dump: the
                account gets a new epoch and the page starts from revision 0. Either way the reply
                is a valid first page of the epoch that it names.
            parameters:
                - name: since
                  in: query
                  required: true
                  description: The `revision` of the last page that the device stored, or 0.
                  schema: { type: integer, format: int64, minimum: 0 }
                - name: epoch
                  in: query
                  description: The epoch that `since` belongs to. Omit it before the first sync.
                  schema: { type: string }
                - name: deviceId
                  in: query
                  description: |
                      The caller's device id. Records with this `deviceId` are left out, so a device
                      does not download its own changes. Omit it to get every record.
                  schema: { type: string }
                - name: limit
                  in: query
                  description: The most records in the page. The default is 5,000.
                  schema: { type: integer, minimum: 1, maximum: 5000 }
            responses:
                "200":
                    description: One page.
                    content:
                        application/json:
                            schema: { $ref: "#/components/schemas/PullResponse" }
                default: { $ref: "#/components/responses/Error" }

    /sync/live:
        get:
            operationId: watchRevisions
            tags: [sync]
            summary: WebSocket that announces new revisions
            description: |
                All messages are JSON text. The URL and headers carry no credentials: the client
                sends one `LiveAuthentication` within 10 seconds of opening, and nothing after it.

                The server sends a `LiveRevision` at once, after each push that changed a record,
                and at least every 25 seconds as a heartbeat. The client pulls when the epoch
                differs from its own or the revision differs from its cursor.

                When the access token expires or the session ends, the server sends a `LiveError`
                and closes with code 4401. After any other close, reconnect with backoff.
            security: []
            responses:
                "101":
                    description: The connection is now a WebSocket.
                default: { $ref: "#/components/responses/Error" }

    /report-mail:
        get:
            operationId: getReportMail
            tags: [reportMail]
            summary: Get the state of report mail
            description: |
                Always answers. Where `isAvailable` is false the app hides the feature, and the
                other report mail routes give 404 `feature_disabled`.
            responses:
                "200": { $ref: "#/components/responses/ReportMail" }
                default: { $ref: "#/components/responses/Error" }

    /report-mail/recipient:
        put:
            operationId: setReportRecipient
            tags: [reportMail]
            summary: Choose the address that receives reports
            description: |
                Mails a confirmation link to an address that has neither confirmed nor stopped this
                account's reports. Setting the current address again changes and sends nothing.
                Deliveries that still wait for another address are canceled.

                Errors: 400 `invalid_address`, 429 `confirmation_limit_reached`.
            requestBody:
                required: true
                content:
                    application/json:
                        schema: { $ref: "#/components/schemas/RecipientRequest" }
            responses:
                "200": { $ref: "#/components/responses/ReportMail" }
                default: { $ref: "#/components/responses/Error" }
        delete:
            operationId: clearReportRecipient
            tags: [reportMail]
            summary: Turn report mail off
            description: |
                Cancels waiting deliveries. The server remembers that an address confirmed or
                stopped, so choosing it again needs no new confirmation.
            responses:
                "200": { $ref: "#/components/responses/ReportMail" }
                default: { $ref: "#/components/responses/Error" }

    /report-mail/recipient/confirmation:
        post:
            operationId: resendConfirmation
            tags: [reportMail]
            summary: Mail the confirmation link again
            description: |
                Sends nothing if the address has already confirmed.

                Errors: 409 `recipient_not_confirmed` (no address is set), 409 `recipient_stopped`,
                429 `confirmation_limit_reached`.
            responses:
                "200": { $ref: "#/components/responses/ReportMail" }
                default: { $ref: "#/components/responses/Error" }

    /report-mail/reports:
        post:
            operationId: sendReport
            tags: [reportMail]
            summary: Upload a report to be mailed
            description: |
                The server chooses the subject, body and file name, and deletes the file after the
                delivery ends. An account gets one `automatic` delivery for a month.

                Errors: 409 `recipient_not_confirmed` (`address` is not the account's confirmed
                address), 409 `recipient_stopped`, 413 `report_too_large`, 429 `report_limit_reached`.
            requestBody:
                required: true
                content:
                    application/json:
                        schema: { $ref: "#/components/schemas/ReportRequest" }
            responses:
                "200":
                    description: |
                        Nothing new is sent: this is the month's earlier automatic delivery, or the
                        earlier delivery with the same `requestId`.
                    content:
                        application/json:
                            schema: { $ref: "#/components/schemas/Delivery" }
                "202":
                    description: The report is queued.
                    content:
                        application/json:
                            schema: { $ref: "#/components/schemas/Delivery" }
                default: { $ref: "#/components/responses/Error" }

    /mail/confirm:
        parameters:
            - $ref: "#/components/parameters/LinkToken"
        get:
            operationId: showConfirmPage
            tags: [mailPages]
            summary: Ask the owner of an address to confirm it; changes nothing
            security: []
            responses:
                default: { $ref: "#/components/responses/Page" }
        post:
            operationId: confirmRecipient
            tags: [mailPages]
            summary: Confirm the address
            security: []
            responses:
                default: { $ref: "#/components/responses/Page" }

    /mail/stop:
        parameters:
            - $ref: "#/components/parameters/LinkToken"
        get:
            operationId: showStopPage
            tags: [mailPages]
            summary: Offer to stop or resume reports; changes nothing
            security: []
            responses:
                default: { $ref: "#/components/responses/Page" }
        post:
            operationId: stopRecipient
            tags: [mailPages]
            summary: Stop all mail from the account to the address
            description: Also the target of one-click unsubscribe (RFC 8058).
            security: []
            responses:
                default: { $ref: "#/components/responses/Page" }

    /mail/resume:
        parameters:
            - $ref: "#/components/parameters/LinkToken"
        post:
            operationId: resumeRecipient
            tags: [mailPages]
            summary: Undo a stop, with the token of the stop link
            security: []
            responses:
                default: { $ref: "#/components/responses/Page" }

    /healthz:
        get:
            operationId: getHealth
            tags: [operations]
            summary: Liveness
            security: []
            responses:
                "200": { $ref: "#/components/responses/Health" }

    /readyz:
        get:
            operationId: getReadiness
            tags: [operations]
            summary: Readiness
            description: Gives 503 `unavailable` while PostgreSQL does not answer.
            security: []
            responses:
                "200": { $ref: "#/components/responses/Health" }
                default: { $ref: "#/components/responses/Error" }

components:
    securitySchemes:
        accessToken:
            type: http
            scheme: bearer
            bearerFormat: JWT

    parameters:
        LinkToken:
            name: token
            in: query
            description: The secret of the link in the mail.
            schema: { type: string }

    responses:
        Error:
            description: A refusal or failure. A 429 has a `Retry-After` header in seconds.
            content:
                application/json:
                    schema: { $ref: "#/components/schemas/Error" }
        ReportMail:
            description: The current state of report mail.
            content:
                application/json:
                    schema: { $ref: "#/components/schemas/ReportMail" }
        Page:
            description: A page for the owner of the address; 404 for an unknown or expired link.
            content:
                text/html:
                    schema: { type: string }
        Health:
            description: The check passed.
            content:
                application/json:
                    schema: { $ref: "#/components/schemas/Health" }

    schemas:
        Error:
            type: object
            required: [code, message]
            properties:
                code: { $ref: "#/components/schemas/ErrorCode" }
                message:
                    type: string
                    description: For developers and logs, not for display.
                retryAfterSeconds:
                    type: integer
                    description: Set on every 429.

        ErrorCode:
            type: string
            description: |
                | Code | Status | What the client does |
                | --- | --- | --- |
                | `renewal_required` | 401 | The access token is missing, expired or unreadable. Renew the session and repeat the call. |
                | `reconnect_required` | 401 | The session is revoked, expired or unknown (also after the server lost its database), or a sign-in was refused. Ask the seller to reconnect Dropbox. |
                | `account_deleted` | 401 | The account's server data was deleted. Turn sharing off. |
                | `invalid_request` | 400 | Do not repeat the call. |
                | `invalid_address` | 400 | Ask for another email address. |
                | `not_found` | 404 | There is no such route. |
                | `feature_disabled` | 404 | Hide report mail. |
                | `recipient_not_confirmed` | 409 | Set the recipient, or wait for its confirmation. |
                | `recipient_stopped` | 409 | Only the owner of the address can resume, from the stop link. |
                | `body_too_large`, `batch_too_large` | 413 | Send smaller batches. |
                | `report_too_large` | 413 | Choose a smaller format. |
                | `rate_limited` | 429 | Repeat after `retryAfterSeconds`. |
                | `confirmation_limit_reached`, `report_limit_reached` | 429 | A 24-hour limit; it lifts after `retryAfterSeconds`. |
                | `internal`, `unavailable` | 500, 503 | Repeat with backoff. |
            enum:
                - renewal_required
                - reconnect_required
                - account_deleted
                - invalid_request
                - invalid_address
                - not_found
                - feature_disabled
                - recipient_not_confirmed
                - recipient_stopped
                - body_too_large
                - batch_too_large
                - report_too_large
                - rate_limited
                - confirmation_limit_reached
                - report_limit_reached
                - internal
                - unavailable

        Health:
            type: object
            required: [status]
            properties:
                status: { type: string, example: ok }

        SignInRequest:
            type: object
            required: [accountId, accessToken, idToken]
            properties:
                accountId:
                    type: string
                    description: The Dropbox account id (`dbid:...`).
                accessToken:
                    type: string
                    description: The Dropbox access token.
                idToken:
                    type: string
                    description: The OpenID `id_token` from the same authorization.

        RefreshTokenRequest:
            type: object
            required: [refreshToken]
            properties:
                refreshToken: { type: string }

        Session:
            type: object
            required: [accessToken, expiresInSeconds, refreshToken]
            properties:
                accessToken:
                    type: string
                    description: The bearer token of the other routes.
                expiresInSeconds:
                    type: integer
                    description: The access token's lifetime; relative, as device clocks can be wrong.
                refreshToken:
                    type: string
                    description: Renews or revokes the session. Keep it in the secure store.

        SyncRecord:
            type: object
            description: |
                One version of one row. `table`, `id` and `deviceId` are opaque, non-empty, at most
                512 bytes of UTF-8, and hold no U+0000 and no unpaired surrogate.
            required: [table, id, updatedAt, deviceId, deleted, fields]
            properties:
                table: { type: string }
                id: { type: string }
                updatedAt:
                    type: string
                    description: |
                        Exactly as JavaScript's `toISOString` writes it, in the years 0000 to 9999.
                        It is never compared with the server's clock and is returned unchanged.
                    pattern: '^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$'
                    example: "2026-03-14T09:26:53.589Z"
                deviceId:
                    type: string
                    description: The device that wrote this version, which need not be the sender.
                deleted: { type: boolean }
                fields:
                    type: object
                    additionalProperties: true
                    description: Any JSON object of at most 256 KiB. It is kept whole and never read.
                    x-go-type: jsontext.Value
                    x-go-type-import: { path: github.com/go-json-experiment/json/jsontext }

        Epoch:
            type: string
            description: |
                Identifies the account's history on the server. When it differs from the one that a
                device stored, the server lost data: the device resets its cursor and sends every
                record again.

        PushRequest:
            type: object
            required: [records]
            properties:
                records:
                    type: array
                    maxItems: 5000
                    items: { $ref: "#/components/schemas/SyncRecord" }
                    # Decoded one by one, so that an invalid record does not fail the batch.
                    x-go-type: "[]jsontext.Value"
                    x-go-type-import: { path: github.com/go-json-experiment/json/jsontext }
                since:
                    type: integer
                    format: int64
                    minimum: 0
                    description: |
                        The device's pull cursor. Send it with `epoch`, so that a database restored
                        from an older dump is detected before this push raises the revision.
                epoch:
                    type: string
                    description: The epoch that `since` belongs to.

        PushResponse:
            type: object
            required: [epoch, revision, rejected]
            properties:
                epoch: { $ref: "#/components/schemas/Epoch" }
                revision:
                    type: integer
                    format: int64
                    description: The account's revision after the push. It is not a pull cursor.
                rejected:
                    type: array
                    items: { $ref: "#/components/schemas/RejectedRecord" }

        RejectedRecord:
            type: object
            required: [index, table, id, reason]
            properties:
                index:
                    type: integer
                    description: The zero-based index in `records`.
                table:
                    type: string
                    description: Empty if the record has no readable `table`.
                id:
                    type: string
                    description: Empty if the record has no readable `id`.
                reason: { type: string }

        PullResponse:
            type: object
            required: [epoch, revision, latestRevision, hasMore, records]
            properties:
                epoch: { $ref: "#/components/schemas/Epoch" }
                revision:
                    type: integer
                    format: int64
                    description: The next `since`. Store it in the same transaction as the records.
                latestRevision:
                    type: integer
                    format: int64
                    description: The account's revision. `revision / latestRevision` estimates progress.
                hasMore: { type: boolean }
                records:
                    type: array
                    items: { $ref: "#/components/schemas/SyncRecord" }

        LiveAuthentication:
            type: object
            required: [type, accessToken]
            properties:
                type: { type: string, enum: [authenticate] }
                accessToken: { type: string }

        LiveRevision:
            type: object
            required: [type, epoch, revision]
            properties:
                type: { type: string, enum: [revision] }
                epoch: { $ref: "#/components/schemas/Epoch" }
                revision: { type: integer, format: int64 }

        LiveError:
            type: object
            required: [type, code, message]
            properties:
                type: { type: string, enum: [error] }
                code: { $ref: "#/components/schemas/ErrorCode" }
                message: { type: string }

        ReportMail:
            type: object
            required: [isAvailable, maxReportBytes]
            properties:
                isAvailable:
                    type: boolean
                    description: False if the server has no Redis, bucket and SMTP configured.
                maxReportBytes:
                    type: integer
                    description: The largest `content`, in UTF-8 bytes.
                recipient: { $ref: "#/components/schemas/Recipient" }
                lastDelivery: { $ref: "#/components/schemas/Delivery" }
                lastAutomaticMonth:
                    type: string
                    description: |
                        The `month` of the newest automatic delivery. A device need not build that
                        month's report again.

        RecipientRequest:
            type: object
            required: [address]
            properties:
                address:
                    type: string
                    maxLength: 254
                    description: One bare email address, without a display name.

        Recipient:
            type: object
            required: [address, status]
            properties:
                address:
                    type: string
                    description: In lower case. The server compares addresses without case.
                status:
                    type: string
                    enum: [pending, confirmed, stopped]

        ReportFormat:
            type: string
            enum: [csv, html, xml]

        ReportTrigger:
            type: string
            description: "`manual` is the Send now button."
            enum: [automatic, manual]

        ReportRequest:
            type: object
            required: [address, month, format, trigger, content]
            properties:
                address:
                    type: string
                    description: The seller's default report address, as this device knows it.
                month:
                    type: string
                    pattern: '^\d{4}-\d{2}$'
                    example: "2026-02"
                format: { $ref: "#/components/schemas/ReportFormat" }
                trigger: { $ref: "#/components/schemas/ReportTrigger" }
                content:
                    type: string
                    description: The text of the file, attached as UTF-8; at most 10 MiB.
                requestId:
                    type: string
                    maxLength: 64
                    description: A new random id for each tap on Send now, so a retry sends no second mail.

        Delivery:
            type: object
            required: [address, month, format, trigger, status, createdAt, updatedAt]
            properties:
                address: { type: string }
                month: { type: string }
                format: { $ref: "#/components/schemas/ReportFormat" }
                trigger: { $ref: "#/components/schemas/ReportTrigger" }
                status:
                    type: string
                    description: |
                        `retrying`: an attempt failed and another follows. `failed`: the mail server
                        refused the mail or the attempts ran out. `canceled`: the address was
                        stopped, replaced or turned off first.
                    enum: [queued, retrying, sent, failed, canceled]
                createdAt: { type: string, format: date-time }
                updatedAt:
                    type: string
                    format: date-time
                    description: When `status` last changed; for `sent`, the time of sending.
