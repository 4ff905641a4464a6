package main

import (
	"log/slog"
	"strings"
	"testing"
)

var requiredSettings = map[string]string{
	"DATABASE_URL":         "postgres://127.0.0.1:1/unused",
	"TOKEN_SIGNING_KEY":    strings.Repeat("k", 32),
	"S3_ENDPOINT":          "http://127.0.0.1:1",
	"S3_BUCKET":            "photos",
	"S3_ACCESS_KEY_ID":     "id",
	"S3_SECRET_ACCESS_KEY": "secret",
	"SMTP_HOST":            "127.0.0.1",
	"SMTP_FROM":            "hello@example.com",
}

func requireRefusal(t *testing.T, settingName, value string) {
	t.Helper()
	for name, validValue := range requiredSettings {
		t.Setenv(name, validValue)
	}
	t.Setenv("PROCESS_ROLE", "api")
	t.Setenv(settingName, value)

	if err := run(slog.New(slog.DiscardHandler)); err == nil || !strings.Contains(err.Error(), settingName) {
		t.Errorf("run with %s=%q returned %v, expected an error that names the setting", settingName, value, err)
	}
}

func TestServerRefusesToStartWithoutASetting(t *testing.T) {
	for settingName := range requiredSettings {
		requireRefusal(t, settingName, "")
	}
}

func TestServerRefusesAShortSigningKey(t *testing.T) {
	requireRefusal(t, "TOKEN_SIGNING_KEY", "short")
}
