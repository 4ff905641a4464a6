package mail

import (
	"io"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-smtp"
)

// recordingSession is an SMTP session that passes each message to a channel.
type recordingSession chan string

func (recordingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (recordingSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (recordingSession) Reset()                               {}
func (recordingSession) Logout() error                        { return nil }

func (s recordingSession) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	s <- string(data)
	return err
}

// sendOverLoopback sends message through a real SMTP server that offers no TLS.
func sendOverLoopback(t *testing.T, tlsMode string, message Message) (*netmail.Message, error) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		t.Fatal(err)
	}
	received := make(recordingSession, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return received, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })

	sender, err := NewSMTPSender(SMTPConfig{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, From: "Larderly <hello@example.com>", TLS: tlsMode,
	})
	if err != nil {
		t.Fatal(err)
	}
	if err := sender.Send(t.Context(), message); err != nil {
		return nil, err
	}
	return netmail.ReadMessage(strings.NewReader(<-received))
}

func TestSendDeliversTheBodyAsPlainText(t *testing.T) {
	const body = "Zoë <b>invited</b> you"

	delivered, err := sendOverLoopback(t, "none", Message{To: "tom@example.com", Subject: "Hello", Body: body})
	if err != nil {
		t.Fatal(err)
	}

	decoded, _ := io.ReadAll(quotedprintable.NewReader(delivered.Body))
	contentType := delivered.Header.Get("Content-Type")
	if strings.TrimSpace(string(decoded)) != body || !strings.HasPrefix(contentType, "text/plain") {
		t.Errorf("delivered %q as %s, expected %q as text/plain", decoded, contentType, body)
	}
}

func TestLineBreakInTheSubjectAddsNoHeader(t *testing.T) {
	delivered, err := sendOverLoopback(t, "none", Message{To: "tom@example.com", Subject: "Hello\r\nBcc: other@example.com", Body: "Hi"})
	if err != nil {
		t.Fatal(err)
	}

	if bcc := delivered.Header.Get("Bcc"); bcc != "" {
		t.Errorf("Bcc = %q, expected no such header", bcc)
	}
}

func TestDefaultModeRefusesAServerWithoutTLS(t *testing.T) {
	if _, err := sendOverLoopback(t, "starttls", Message{To: "tom@example.com", Subject: "Hello", Body: "Hi"}); err == nil {
		t.Error("Send returned no error for a server that offers no STARTTLS")
	}
}
