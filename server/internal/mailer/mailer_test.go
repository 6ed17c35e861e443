package mailer

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"marginbook/server/dev/standins"
)

const fromAddress = "reports@marginbook.test"

func TestInvalidURLIsRefusedWithoutQuotingItsPassword(t *testing.T) {
	for _, smtpURL := range []string{"smtp://user:hunter2@smtp.test", "http://user:hunter2@smtp.test:25", "smtp://user:hunter2%@smtp.test:25"} {
		_, err := New(smtpURL, fromAddress)

		require.ErrorContains(t, err, "SMTP_URL")
		assert.NotContains(t, err.Error(), "hunter2")
	}
}

func TestSMTPSchemeNeverSendsWithoutTLS(t *testing.T) {
	mailbox, err := standins.StartMailbox("127.0.0.1:0")
	require.NoError(t, err)
	defer mailbox.Close()
	mailer, err := New("smtp://"+mailbox.Address, fromAddress)
	require.NoError(t, err)

	err = mailer.Send(t.Context(), Message{ID: "id", To: "accountant@example.com", Body: "Hello"})

	require.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, mailbox.ListMessages())
}
