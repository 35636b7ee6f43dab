// Package mailer sends sign-in codes over SMTP.
package mailer

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/wneessen/go-mail"
)

const sendTimeout = 10 * time.Second

// Config locates the SMTP server.
type Config struct {
	Host string `env:"SMTP_HOST,notEmpty"`
	Port int    `env:"SMTP_PORT" envDefault:"587"`
	// Security is starttls, tls or none.
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

var securityOptions = map[string]mail.Option{
	"starttls": mail.WithTLSPolicy(mail.TLSMandatory),
	"tls":      mail.WithSSL(),
	"none":     mail.WithTLSPolicy(mail.NoTLS),
}

// Mailer opens one SMTP connection for each message.
type Mailer struct {
	client *mail.Client
	from   string
}

// New validates config. It does not contact the server.
func New(config Config) (*Mailer, error) {
	securityOption, isKnown := securityOptions[strings.ToLower(config.Security)]
	if !isKnown {
		return nil, fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, received %q", config.Security)
	}
	if err := mail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	options := []mail.Option{securityOption, mail.WithPort(config.Port), mail.WithTimeout(sendTimeout)}
	if config.Username != "" {
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(config.Username), mail.WithPassword(config.Password))
	}
	client, err := mail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &Mailer{client: client, from: config.From}, nil
}

// SendCode sends code to email, in the supported language that is closest to languageTag.
func (m *Mailer) SendCode(ctx context.Context, email, code, languageTag string) error {
	template := selectTemplate(languageTag)
	message := mail.NewMsg()
	message.Subject(fmt.Sprintf(template.subject, code))
	message.SetBodyString(mail.TypeTextPlain, fmt.Sprintf(template.body, code))
	if err := errors.Join(message.From(m.from), message.To(email)); err != nil {
		return fmt.Errorf("address message: %w", err)
	}

	err := m.client.DialAndSendWithContext(ctx, message)
	if sendError, isSendError := errors.AsType[*mail.SendError](err); isSendError {
		// The server's own text can quote the recipient or the subject, which must stay out of the logs.
		return fmt.Errorf("SMTP status %d: %s", sendError.ErrorCode(), sendError.Reason)
	}
	return err
}
