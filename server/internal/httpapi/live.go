package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"marginbook/server/api"
	"marginbook/server/internal/apierror"
)

const (
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 10 * time.Second
	heartbeatInterval     = 25 * time.Second
	pongTimeout           = time.Minute
	maxLiveMessageBytes   = 4 << 10
	closeCodeUnauthorized = 4401
)

func (h *handler) WatchRevisions(c *gin.Context) {
	upgrader := websocket.Upgrader{
		// Any origin is safe: the client authenticates with a message, never with a cookie.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(_ http.ResponseWriter, _ *http.Request, _ int, reason error) {
			abortWithError(c, apierror.New(api.ErrorCodeInvalidRequest, "%v", reason))
		},
	}
	// Upgrade writes to the hijacked connection, so this status only reaches the request log.
	c.Status(http.StatusSwitchingProtocols)
	connection, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return
	}
	defer connection.Close()
	connection.SetReadLimit(maxLiveMessageBytes)

	if err := h.serveConnection(c.Request.Context(), connection); err != nil {
		abortWithError(c, err)
		closeWithError(connection, toAPIError(err))
	}
}

// serveConnection returns nil when the client disconnects or the server shuts down.
func (h *handler) serveConnection(ctx context.Context, connection *websocket.Conn) error {
	accessToken := readAccessToken(connection)
	claims, err := h.Accounts.ParseAccessToken(accessToken)
	if err != nil {
		return err
	}
	// The subscription precedes the first read of the revision, so no push falls between them.
	changes, unsubscribe, err := h.Hub.Subscribe(claims.AccountID)
	if err != nil {
		return err
	}
	defer unsubscribe()

	disconnected := watchDisconnect(connection)
	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()
	for {
		message, err := h.readRevision(ctx, accessToken)
		if err != nil {
			return err
		}
		if !writeMessage(connection, message) {
			return nil
		}
		select {
		case <-disconnected:
			return nil
		case <-heartbeat.C:
			writeControl(connection, websocket.PingMessage, nil)
		case _, isOpen := <-changes:
			if !isOpen {
				writeControl(connection, websocket.CloseMessage, websocket.FormatCloseMessage(websocket.CloseGoingAway, ""))
				return nil
			}
		}
	}
}

// readRevision authenticates again each time, so a connection ends with its token or session.
func (h *handler) readRevision(ctx context.Context, accessToken string) (api.LiveRevision, error) {
	claims, err := h.Accounts.ParseAccessToken(accessToken)
	if err != nil {
		return api.LiveRevision{}, err
	}
	ctx, cancel := context.WithTimeout(ctx, writeTimeout)
	defer cancel()
	account, err := h.Accounts.Authenticate(ctx, claims)
	return api.LiveRevision{Type: api.LiveRevisionTypeRevision, Epoch: account.Epoch, Revision: account.Revision}, err
}

// readAccessToken returns an empty token unless the first message is a timely LiveAuthentication.
func readAccessToken(connection *websocket.Conn) string {
	var message api.LiveAuthentication
	_ = connection.SetReadDeadline(time.Now().Add(authenticationTimeout))
	if connection.ReadJSON(&message) != nil || !message.Type.Valid() {
		return ""
	}
	return message.AccessToken
}

// watchDisconnect processes control frames, and closes the returned channel when the client closes
// the connection or stops answering pings.
func watchDisconnect(connection *websocket.Conn) <-chan struct{} {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		err := extendDeadline("")
		for err == nil {
			_, _, err = connection.NextReader()
		}
	}()
	return disconnected
}

func closeWithError(connection *websocket.Conn, apiError *apierror.Error) {
	closeCode := websocket.CloseTryAgainLater
	if statusCodes[apiError.Code] == http.StatusUnauthorized {
		closeCode = closeCodeUnauthorized
	}
	writeMessage(connection, api.LiveError{Type: api.LiveErrorTypeError, Code: apiError.Code, Message: apiError.Message})
	writeControl(connection, websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, string(apiError.Code)))
}

// writeMessage reports whether the client is still connected.
func writeMessage(connection *websocket.Conn, message any) bool {
	return connection.SetWriteDeadline(time.Now().Add(writeTimeout)) == nil && connection.WriteJSON(message) == nil
}

// writeControl ignores a failure, which also fails the next read or write.
func writeControl(connection *websocket.Conn, messageType int, data []byte) {
	_ = connection.WriteControl(messageType, data, time.Now().Add(writeTimeout))
}
