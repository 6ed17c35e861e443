// Package ratelimit limits the request rate for each key with a token bucket.
package ratelimit

import (
	"fmt"
	"sync"
	"time"

	"github.com/hashicorp/golang-lru/v2/simplelru"
	"golang.org/x/time/rate"

	"marginbook/server/api"
	"marginbook/server/internal/apierror"
)

const (
	burstSeconds = 10
	maxKeyCount  = 100_000
)

// Limiter keeps a bucket for each of the most recently used keys.
type Limiter[Key comparable] struct {
	requestsPerSecond int
	now               func() time.Time
	mutex             sync.Mutex
	buckets           *simplelru.LRU[Key, *rate.Limiter]
}

// New returns a Limiter that allows requestsPerSecond for each key, in bursts of ten times as many.
func New[Key comparable](requestsPerSecond int, now func() time.Time) *Limiter[Key] {
	// NewLRU fails only for a size below 1.
	buckets, _ := simplelru.NewLRU[Key, *rate.Limiter](maxKeyCount, nil)
	return &Limiter[Key]{requestsPerSecond: requestsPerSecond, now: now, buckets: buckets}
}

// Allow counts one request for key, or returns a rate_limited error.
func (l *Limiter[Key]) Allow(key Key) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	bucket, exists := l.buckets.Get(key)
	if !exists {
		bucket = rate.NewLimiter(rate.Limit(l.requestsPerSecond), l.requestsPerSecond*burstSeconds)
		l.buckets.Add(key, bucket)
	}
	if bucket.AllowN(l.now(), 1) {
		return nil
	}
	return &apierror.Error{
		Code:       api.ErrorCodeRateLimited,
		Message:    fmt.Sprintf("the limit is %d requests per second", l.requestsPerSecond),
		RetryAfter: time.Second,
	}
}
