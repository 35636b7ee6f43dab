package mailer

import (
	"io"
	"net"
	"os"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// rejectingSession refuses every recipient, and quotes the address as real servers do.
type rejectingSession struct{}

func (rejectingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (rejectingSession) Data(io.Reader) error                 { return nil }
func (rejectingSession) Reset()                               {}
func (rejectingSession) Logout() error                        { return nil }
func (rejectingSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	return &smtp.SMTPError{Code: 550, Message: recipient + " is unknown"}
}

// createMailer returns a mailer, and the listener that it connects to.
func createMailer(t *testing.T, security string) (*Mailer, net.Listener) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	mailer, err := New(Config{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Security: security, From: "pad@example.com"})
	require.NoError(t, err)
	return mailer, listener
}

func rejectRecipients(listener net.Listener) {
	smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return rejectingSession{}, nil })).Serve(listener)
}

func TestStartTLSNeverFallsBackToPlainText(t *testing.T) {
	mailer, listener := createMailer(t, "starttls")
	go rejectRecipients(listener)

	err := mailer.SendCode(t.Context(), "ana@example.com", "123456", "en")

	require.ErrorContains(t, err, "STARTTLS")
}

func TestRejectionReportsItsStatusWithoutTheRecipient(t *testing.T) {
	mailer, listener := createMailer(t, "none")
	go rejectRecipients(listener)

	err := mailer.SendCode(t.Context(), "ana@example.com", "123456", "en")

	require.ErrorContains(t, err, "550")
	require.NotContains(t, err.Error(), "ana@example.com")
}

func TestSilentServerTimesOut(t *testing.T) {
	mailer, _ := createMailer(t, "none")

	err := mailer.SendCode(t.Context(), "ana@example.com", "123456", "en")

	require.ErrorIs(t, err, os.ErrDeadlineExceeded)
}

func TestNewNamesAnInvalidSetting(t *testing.T) {
	for expected, config := range map[string]Config{
		"SMTP_SECURITY": {Host: "mail.example", Port: 25, Security: "ssl", From: "pad@example.com"},
		"MAIL_FROM":     {Host: "mail.example", Port: 25, Security: "tls", From: "pad"},
	} {
		_, err := New(config)

		require.ErrorContains(t, err, expected)
	}
}

func TestTemplateFollowsTheBaseLanguageAndFallsBackToEnglish(t *testing.T) {
	for languageTag, expected := range map[string]string{"de-AT": "de", "ar-EG-u-nu-latn": "ar", "fr": "en", "": "en", "?": "en"} {
		require.Equal(t, templatesByLanguage[expected], selectTemplate(languageTag), languageTag)
	}
}
