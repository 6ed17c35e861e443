package config

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func createEnvironment(overrides map[string]string) map[string]string {
	environment := map[string]string{
		"DATABASE_URL":         "postgres://database.test/marginbook",
		"SESSION_SECRET":       "0123456789abcdef0123456789abcdef",
		"DROPBOX_APP_KEY":      "app-key",
		"PUBLIC_URL":           "https://marginbook.test",
		"REDIS_URL":            "redis://redis.test",
		"SMTP_URL":             "smtp://smtp.test:587",
		"MAIL_FROM":            "reports@marginbook.test",
		"S3_BUCKET":            "reports",
		"S3_ACCESS_KEY_ID":     "id",
		"S3_SECRET_ACCESS_KEY": "secret",
	}
	maps.Copy(environment, overrides)
	return environment
}

func TestInvalidVariableIsNamed(t *testing.T) {
	for _, variable := range [][2]string{
		{"DATABASE_URL", ""},
		{"SESSION_SECRET", ""},
		{"SESSION_SECRET", "short"},
		{"DROPBOX_APP_KEY", ""},
		{"ACCOUNT_RATE_LIMIT", "0"},
		{"MAIL_FROM", ""},
		{"S3_SECRET_ACCESS_KEY", ""},
		{"PUBLIC_URL", "marginbook.test"},
		{"MAIL_RETRY_DELAY", "0s"},
	} {
		name, value := variable[0], variable[1]
		t.Run(name+"="+value, func(t *testing.T) {
			_, err := Parse(createEnvironment(map[string]string{name: value}))
			assert.ErrorContains(t, err, name)
		})
	}
}

func TestReportMailIsOffWithoutOneOfItsServices(t *testing.T) {
	for _, name := range []string{"REDIS_URL", "SMTP_URL", "S3_BUCKET"} {
		t.Run(name, func(t *testing.T) {
			config, err := Parse(createEnvironment(map[string]string{name: ""}))
			require.NoError(t, err)
			assert.False(t, config.ReportMail.IsEnabled())
		})
	}
}
