package devenv

import (
	"context"
	"fmt"
	"os"
	"path/filepath"
	"time"

	"larderly/server/internal/mail"
)

// MailDirectory is a mail.Sender that writes each message to a text file in the directory at this path.
type MailDirectory string

// Send implements mail.Sender.
func (d MailDirectory) Send(_ context.Context, message mail.Message) error {
	if err := os.MkdirAll(string(d), 0o750); err != nil {
		return err
	}
	fileName := time.Now().UTC().Format("20060102-150405.000000000") + ".txt"
	text := fmt.Sprintf("To: %s\nSubject: %s\n\n%s", message.To, message.Subject, message.Body)
	return os.WriteFile(filepath.Join(string(d), fileName), []byte(text), 0o600)
}
