package reportmail

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestRetryDelayDoublesUpToItsLimit(t *testing.T) {
	for retryCount, expected := range map[int]time.Duration{
		0:             30 * time.Second,
		1:             time.Minute,
		3:             4 * time.Minute,
		maxRetryCount: 30 * time.Minute,
	} {
		assert.Equal(t, expected, calculateRetryDelay(30*time.Second, retryCount))
	}
}
