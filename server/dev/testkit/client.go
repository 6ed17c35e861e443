package testkit

import (
	"bytes"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"time"

	json "github.com/go-json-experiment/json/v1"
	"github.com/gorilla/websocket"

	"marginbook/server/api"
)

// ResponseError is an error response of the API.
type ResponseError struct {
	Status int
	Header http.Header
	Body   api.Error
}

func (e *ResponseError) Error() string {
	return fmt.Sprintf("status %d, %s: %s", e.Status, e.Body.Code, e.Body.Message)
}

// Client calls the API as one device, over connections of its own.
type Client struct {
	BaseURL string
	Session api.Session
	// Epoch and Revision are the pull cursor.
	Epoch    string
	Revision int64

	httpClient *http.Client
}

// NewClient returns a Client without a session.
func NewClient(baseURL string) *Client {
	return &Client{BaseURL: baseURL, httpClient: &http.Client{Transport: &http.Transport{}, Timeout: time.Minute}}
}

// SignIn returns a new Client with a session of accountID.
func SignIn(baseURL string, dropbox *Dropbox, accountID string) (*Client, error) {
	credentials, err := dropbox.IssueCredentials(accountID, nil)
	if err != nil {
		return nil, err
	}
	client := NewClient(baseURL)
	_, err = client.Call(http.MethodPost, "/sessions", credentials, &client.Session)
	return client, err
}

// Call sends body, as it is if it is an io.Reader and otherwise as JSON, and decodes the response
// into result unless that is nil. An error status gives a *ResponseError.
func (c *Client) Call(method, path string, body, result any) (int, error) {
	reader, isReader := body.(io.Reader)
	if body != nil && !isReader {
		encoded, err := json.Marshal(body)
		if err != nil {
			return 0, err
		}
		reader = bytes.NewReader(encoded)
	}
	request, err := http.NewRequest(method, c.BaseURL+path, reader)
	if err != nil {
		return 0, err
	}
	request.Header.Set("Authorization", "Bearer "+c.Session.AccessToken)
	response, err := c.httpClient.Do(request)
	if err != nil {
		return 0, err
	}
	defer response.Body.Close()
	return response.StatusCode, decodeResponse(response, result)
}

// Renew replaces the access token.
func (c *Client) Renew() error {
	_, err := c.Call(http.MethodPost, "/sessions/renew", api.RefreshTokenRequest{RefreshToken: c.Session.RefreshToken}, &c.Session)
	return err
}

// Push sends records without a cursor.
func (c *Client) Push(records ...api.SyncRecord) (response api.PushResponse, err error) {
	body := map[string]any{"records": append([]api.SyncRecord{}, records...)}
	_, err = c.Call(http.MethodPost, "/sync/push", body, &response)
	return response, err
}

// PullPage gets the page after the cursor, with the extra parameters in query, and advances the cursor.
func (c *Client) PullPage(query url.Values) (page api.PullResponse, err error) {
	cursor := url.Values{"since": {strconv.FormatInt(c.Revision, 10)}, "epoch": {c.Epoch}}
	if _, err := c.Call(http.MethodGet, "/sync/pull?"+cursor.Encode()+"&"+query.Encode(), nil, &page); err != nil {
		return page, err
	}
	c.Epoch, c.Revision = page.Epoch, page.Revision
	return page, nil
}

// PullAll gets every page after the cursor.
func (c *Client) PullAll(query url.Values) ([]api.SyncRecord, error) {
	var records []api.SyncRecord
	for {
		page, err := c.PullPage(query)
		records = append(records, page.Records...)
		if err != nil || !page.HasMore {
			return records, err
		}
	}
}

// OpenWebSocket connects to /sync/live, with the Origin that a phone sends, and sends the access token.
func (c *Client) OpenWebSocket() (*websocket.Conn, error) {
	liveURL := "ws" + strings.TrimPrefix(c.BaseURL, "http") + "/sync/live"
	connection, response, err := websocket.DefaultDialer.Dial(liveURL, http.Header{"Origin": {"http://phone.test"}})
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	authentication := api.LiveAuthentication{Type: api.LiveAuthenticationTypeAuthenticate, AccessToken: c.Session.AccessToken}
	return connection, connection.WriteJSON(authentication)
}

// Close closes the client's idle HTTP connections.
func (c *Client) Close() {
	c.httpClient.CloseIdleConnections()
}

func decodeResponse(response *http.Response, result any) error {
	body, err := io.ReadAll(response.Body)
	if err != nil {
		return err
	}
	if response.StatusCode >= http.StatusBadRequest {
		responseError := &ResponseError{Status: response.StatusCode, Header: response.Header}
		if err := json.Unmarshal(body, &responseError.Body); err != nil {
			return fmt.Errorf("status %d with a body that is not an Error: %q", response.StatusCode, body)
		}
		return responseError
	}
	if result == nil {
		return nil
	}
	return json.Unmarshal(body, result)
}
