// Package config reads the server's configuration from environment variables.
package config

import (
	"errors"
	"fmt"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const minSessionSecretBytes = 32

// Config is the whole configuration. docs/server.md describes each variable.
type Config struct {
	Host                   string   `env:"HOST"`
	Port                   int      `env:"PORT" envDefault:"8080"`
	DatabaseURL            string   `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int      `env:"DATABASE_MAX_CONNECTIONS" envDefault:"32"`
	SessionSecret          string   `env:"SESSION_SECRET,notEmpty"`
	AllowedOrigins         []string `env:"CORS_ALLOWED_ORIGINS"`
	TrustedProxies         []string `env:"TRUSTED_PROXIES"`
	AccountRateLimit       int      `env:"ACCOUNT_RATE_LIMIT" envDefault:"30"`
	IPRateLimit            int      `env:"IP_RATE_LIMIT" envDefault:"5"`
	Dropbox                Dropbox
	ReportMail             ReportMail
}

// Dropbox identifies the Dropbox app and the endpoints that verify a sign-in.
type Dropbox struct {
	AppKey  string `env:"DROPBOX_APP_KEY,notEmpty"`
	APIURL  string `env:"DROPBOX_API_URL" envDefault:"https://api.dropboxapi.com"`
	JWKSURL string `env:"DROPBOX_JWKS_URL" envDefault:"https://www.dropbox.com/.well-known/jwks"`
	Issuer  string `env:"DROPBOX_ISSUER" envDefault:"https://www.dropbox.com"`
}

// ReportMail configures the optional report mail feature.
type ReportMail struct {
	PublicURL  string        `env:"PUBLIC_URL"`
	RedisURL   string        `env:"REDIS_URL"`
	SMTPURL    string        `env:"SMTP_URL"`
	From       string        `env:"MAIL_FROM"`
	RetryDelay time.Duration `env:"MAIL_RETRY_DELAY" envDefault:"30s"`
	Bucket     Bucket
}

// Bucket locates an S3-compatible bucket.
type Bucket struct {
	Name            string `env:"S3_BUCKET"`
	Endpoint        string `env:"S3_ENDPOINT"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY"`
}

// Parse builds a validated Config from environment, a map of variable names to values.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if len(config.SessionSecret) < minSessionSecretBytes {
		return Config{}, fmt.Errorf("SESSION_SECRET must have at least %d bytes", minSessionSecretBytes)
	}
	if min(config.DatabaseMaxConnections, config.AccountRateLimit, config.IPRateLimit) < 1 {
		return Config{}, errors.New("DATABASE_MAX_CONNECTIONS, ACCOUNT_RATE_LIMIT and IP_RATE_LIMIT must be positive")
	}
	if config.ReportMail.IsEnabled() {
		if err := config.ReportMail.validate(); err != nil {
			return Config{}, err
		}
	}
	return config, nil
}

// IsEnabled reports whether Redis, the bucket and SMTP are all configured.
func (r ReportMail) IsEnabled() bool {
	return r.RedisURL != "" && r.SMTPURL != "" && r.Bucket.Name != ""
}

func (r ReportMail) validate() error {
	var missingNames []string
	for name, value := range map[string]string{
		"PUBLIC_URL":           r.PublicURL,
		"MAIL_FROM":            r.From,
		"S3_ACCESS_KEY_ID":     r.Bucket.AccessKeyID,
		"S3_SECRET_ACCESS_KEY": r.Bucket.SecretAccessKey,
	} {
		if value == "" {
			missingNames = append(missingNames, name)
		}
	}
	if len(missingNames) > 0 {
		slices.Sort(missingNames)
		return fmt.Errorf("report mail also needs %s", strings.Join(missingNames, ", "))
	}
	publicURL, err := url.Parse(r.PublicURL)
	if err != nil || publicURL.Host == "" || (publicURL.Scheme != "https" && publicURL.Scheme != "http") {
		return fmt.Errorf("PUBLIC_URL %q is not an absolute HTTP URL", r.PublicURL)
	}
	if r.RetryDelay <= 0 {
		return errors.New("MAIL_RETRY_DELAY must be positive")
	}
	return nil
}
