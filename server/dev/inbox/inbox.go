// Package inbox is an SMTP server on loopback that keeps what it receives in memory.
package inbox

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"regexp"
	"slices"
	"sync"
	"time"

	"github.com/emersion/go-smtp"

	"maccontrolpad/server/internal/mailer"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Message is one received e-mail.
type Message struct {
	Recipient  string    `json:"recipient"`
	Subject    string    `json:"subject"`
	Code       string    `json:"code"`
	ReceivedAt time.Time `json:"receivedAt"`
}

// Inbox accepts every message.
type Inbox struct {
	// Mailer is the real mailer, configured to send to this inbox.
	Mailer *mailer.Mailer

	listener  net.Listener
	onMessage func(Message)
	mutex     sync.Mutex
	messages  []Message
}

// Start listens on a free port, and calls onMessage for each message.
func Start(onMessage func(Message)) (*Inbox, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	inbox := &Inbox{listener: listener, onMessage: onMessage, messages: []Message{}}
	inbox.Mailer, err = mailer.New(mailer.Config{
		Host:     "127.0.0.1",
		Port:     listener.Addr().(*net.TCPAddr).Port,
		Security: "none",
		From:     "Mac Control Pad <sign-in@example.com>",
	})
	if err != nil {
		inbox.Close()
		return nil, err
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{inbox: inbox}, nil }))
	server.EnableSMTPUTF8 = true
	go server.Serve(listener)
	return inbox, nil
}

// Close stops accepting connections.
func (i *Inbox) Close() {
	i.listener.Close()
}

// ListMessages returns the messages, newest first.
func (i *Inbox) ListMessages() []Message {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	return slices.Clone(i.messages)
}

func (i *Inbox) addMessage(message Message) {
	i.mutex.Lock()
	i.messages = slices.Insert(i.messages, 0, message)
	i.mutex.Unlock()
	i.onMessage(message)
}

// session implements smtp.Session.
type session struct {
	inbox     *Inbox
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               {}
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	parsed, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	if err != nil {
		return err
	}
	s.inbox.addMessage(Message{Recipient: s.recipient, Subject: subject, Code: string(codePattern.Find(body)), ReceivedAt: time.Now()})
	return nil
}
