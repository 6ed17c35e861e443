// Package live tells the WebSockets of an account, on every server instance, that it has changed.
package live

import (
	"sync"
	"time"

	"marginbook/server/api"
	"marginbook/server/internal/apierror"
)

// MaxSubscriptionsPerAccount is the most WebSockets that an account has on one instance.
const MaxSubscriptionsPerAccount = 32

var (
	errClosed               = apierror.New(api.ErrorCodeUnavailable, "the server is shutting down")
	errTooManySubscriptions = &apierror.Error{
		Code:       api.ErrorCodeRateLimited,
		Message:    "the account has too many open WebSockets",
		RetryAfter: time.Minute,
	}
)

// Hub holds the subscriptions of one instance.
type Hub struct {
	mutex               sync.Mutex
	subscriptions       map[int64]map[chan struct{}]struct{}
	isClosed            bool
	activeSubscriptions sync.WaitGroup
}

// NewHub returns an empty Hub.
func NewHub() *Hub {
	return &Hub{subscriptions: map[int64]map[chan struct{}]struct{}{}}
}

// Subscribe returns a channel that receives a signal after the account changes, and that is closed
// at shutdown. Signals coalesce, so a slow subscriber blocks nobody. The caller calls unsubscribe once.
func (h *Hub) Subscribe(accountID int64) (changes <-chan struct{}, unsubscribe func(), err error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isClosed {
		return nil, nil, errClosed
	}
	if len(h.subscriptions[accountID]) >= MaxSubscriptionsPerAccount {
		return nil, nil, errTooManySubscriptions
	}
	if h.subscriptions[accountID] == nil {
		h.subscriptions[accountID] = map[chan struct{}]struct{}{}
	}
	channel := make(chan struct{}, 1)
	h.subscriptions[accountID][channel] = struct{}{}
	h.activeSubscriptions.Add(1)
	return channel, func() { h.unsubscribe(accountID, channel) }, nil
}

// Close closes every subscription's channel and waits until all have unsubscribed.
func (h *Hub) Close() {
	h.mutex.Lock()
	h.isClosed = true
	for _, channels := range h.subscriptions {
		for channel := range channels {
			close(channel)
		}
	}
	clear(h.subscriptions)
	h.mutex.Unlock()
	h.activeSubscriptions.Wait()
}

func (h *Hub) unsubscribe(accountID int64, channel chan struct{}) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.subscriptions[accountID], channel)
	if len(h.subscriptions[accountID]) == 0 {
		delete(h.subscriptions, accountID)
	}
	h.activeSubscriptions.Done()
}

func (h *Hub) signalAccount(accountID int64) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	signalChannels(h.subscriptions[accountID])
}

func (h *Hub) signalAllAccounts() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, channels := range h.subscriptions {
		signalChannels(channels)
	}
}

func signalChannels(channels map[chan struct{}]struct{}) {
	for channel := range channels {
		select {
		case channel <- struct{}{}:
		default:
		}
	}
}
