// Package usertext normalises the text that users type.
package usertext

import (
	"crypto/rand"
	"net/mail"
	"strings"
	"unicode"

	"larderly/server/internal/problem"
)

const (
	codeLength = 8
	// codeAlphabet omits 0, O, 1 and I, which readers confuse. Its length divides 256.
	codeAlphabet = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
)

// ParseLine collapses the white space in value and refuses a blank result, naming fieldName.
func ParseLine(fieldName, value string) (string, error) {
	line := strings.Join(strings.Fields(value), " ")
	if line == "" {
		return "", problem.New(problem.InvalidRequest, "%s must not be blank", fieldName)
	}
	return line, nil
}

// ParseEmail returns the bare, lower-case form of an e-mail address.
func ParseEmail(value string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(value))
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email {
		return "", problem.New(problem.InvalidEmail, "email must have the form name@example.com")
	}
	return email, nil
}

// GenerateCode returns a random invite or reset code.
func GenerateCode() string {
	code := make([]byte, codeLength)
	rand.Read(code)
	for index, randomByte := range code {
		code[index] = codeAlphabet[int(randomByte)%len(codeAlphabet)]
	}
	return string(code)
}

// NormalizeCode converts a typed code to the form that GenerateCode returns.
func NormalizeCode(value string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || character == '-' {
			return -1
		}
		return unicode.ToUpper(character)
	}, value)
}
