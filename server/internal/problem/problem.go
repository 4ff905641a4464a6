// Package problem defines the errors that the API reports to its clients.
package problem

import "fmt"

// Code identifies a kind of error. The values are the ProblemCode enum of openapi.yaml.
type Code string

// The error codes.
const (
	InvalidRequest           Code = "invalid_request"
	InvalidEmail             Code = "invalid_email"
	PasswordTooLong          Code = "password_too_long"
	InvalidResetCode         Code = "invalid_reset_code"
	UnsupportedImage         Code = "unsupported_image"
	InvalidCredentials       Code = "invalid_credentials" //nolint:gosec // An error code, not a credential.
	InvalidToken             Code = "invalid_token"
	WrongPassword            Code = "wrong_password"
	NotAMember               Code = "not_a_member"
	OwnerRequired            Code = "owner_required"
	NotFound                 Code = "not_found"
	InvalidInviteCode        Code = "invalid_invite_code"
	EmailTaken               Code = "email_taken"
	AlreadyInHousehold       Code = "already_in_household"
	OwnerCannotLeave         Code = "owner_cannot_leave"
	VersionConflict          Code = "version_conflict"
	DuplicateReceipt         Code = "duplicate_receipt"
	PossibleDuplicateReceipt Code = "possible_duplicate_receipt"
	StateConflict            Code = "state_conflict"
	UnitMismatch             Code = "unit_mismatch"
	LimitExceeded            Code = "limit_exceeded"
	PayloadTooLarge          Code = "payload_too_large"
	RateLimited              Code = "rate_limited"
	Unavailable              Code = "unavailable"
	InternalError            Code = "internal_error"
)

// Error is an error whose detail is safe to send to the client.
type Error struct {
	Code   Code
	Detail string
}

// New returns an *Error whose detail is formatted as by fmt.Sprintf.
func New(code Code, format string, arguments ...any) error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Detail
}
