package httpapi

import (
	"net/netip"
	"strings"

	"github.com/gin-gonic/gin"

	"marginbook/server/internal/accounts"
)

const (
	accountKey = "account"
	liveRoute  = "/sync/live"
	// ipv6ClientBits is the prefix length that one IPv6 subscriber usually controls.
	ipv6ClientBits = 64
)

// checkAccess rate-limits the request, and requires a session on every route that is not listed.
func (h *handler) checkAccess(c *gin.Context) {
	var err error
	switch c.FullPath() {
	case "/healthz", "/readyz":
	case "/sessions", "/sessions/renew", "/sessions/revoke", liveRoute, "/mail/confirm", "/mail/stop", "/mail/resume":
		err = h.ipLimiter.Allow(getClientNetwork(c))
	default:
		err = h.authenticateRequest(c)
	}
	if err != nil {
		abortWithError(c, err)
	}
}

func (h *handler) authenticateRequest(c *gin.Context) error {
	claims, err := h.Accounts.ParseAccessToken(strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
	if err != nil {
		return err
	}
	if err := h.accountLimiter.Allow(claims.AccountID); err != nil {
		return err
	}
	account, err := h.Accounts.Authenticate(c.Request.Context(), claims)
	if err != nil {
		return err
	}
	c.Set(accountKey, account)
	return nil
}

// getAccount returns the caller's account as it was at the start of the request.
func getAccount(c *gin.Context) accounts.Account {
	return c.MustGet(accountKey).(accounts.Account)
}

// getClientNetwork returns the zero prefix, a shared key, for an unreadable address.
func getClientNetwork(c *gin.Context) netip.Prefix {
	address, _ := netip.ParseAddr(c.ClientIP())
	address = address.Unmap()
	return netip.PrefixFrom(address, min(address.BitLen(), ipv6ClientBits)).Masked()
}
