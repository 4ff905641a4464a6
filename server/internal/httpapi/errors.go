package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"

	"larderly/server/internal/api"
	"larderly/server/internal/database"
	"larderly/server/internal/problem"
)

var statusByCode = map[problem.Code]int{
	problem.InvalidRequest:           http.StatusBadRequest,
	problem.InvalidEmail:             http.StatusBadRequest,
	problem.PasswordTooLong:          http.StatusBadRequest,
	problem.InvalidResetCode:         http.StatusBadRequest,
	problem.UnitMismatch:             http.StatusBadRequest,
	problem.InvalidCredentials:       http.StatusUnauthorized,
	problem.InvalidToken:             http.StatusUnauthorized,
	problem.WrongPassword:            http.StatusForbidden,
	problem.NotAMember:               http.StatusForbidden,
	problem.OwnerRequired:            http.StatusForbidden,
	problem.NotFound:                 http.StatusNotFound,
	problem.InvalidInviteCode:        http.StatusNotFound,
	problem.EmailTaken:               http.StatusConflict,
	problem.AlreadyInHousehold:       http.StatusConflict,
	problem.OwnerCannotLeave:         http.StatusConflict,
	problem.VersionConflict:          http.StatusConflict,
	problem.DuplicateReceipt:         http.StatusConflict,
	problem.PossibleDuplicateReceipt: http.StatusConflict,
	problem.StateConflict:            http.StatusConflict,
	problem.PayloadTooLarge:          http.StatusRequestEntityTooLarge,
	problem.UnsupportedImage:         http.StatusUnsupportedMediaType,
	problem.LimitExceeded:            http.StatusUnprocessableEntity,
	problem.RateLimited:              http.StatusTooManyRequests,
	problem.InternalError:            http.StatusInternalServerError,
	problem.Unavailable:              http.StatusServiceUnavailable,
}

// writeError sends err as problem details. An unexpected error is logged, and its text is not sent.
func (s *Server) writeError(writer http.ResponseWriter, request *http.Request, err error) {
	reported := convertToProblem(err)
	if reported.Code == problem.InternalError && request.Context().Err() == nil {
		s.Logger.ErrorContext(request.Context(), "request failed", "route", request.Pattern, "error", err)
	}
	status := statusByCode[reported.Code]
	writer.Header().Set("Content-Type", "application/problem+json")
	writer.WriteHeader(status)
	// Encoding fails only when the client has gone.
	_ = json.NewEncoder(writer).Encode(api.Problem{
		Status: status, Title: http.StatusText(status), Code: reported.Code, Detail: reported.Detail,
	})
}

// writeDecodingError reports a parameter or a body that does not fit its Go type.
func (s *Server) writeDecodingError(writer http.ResponseWriter, request *http.Request, err error) {
	s.writeError(writer, request, problem.New(problem.InvalidRequest, "%.200s", err.Error()))
}

func convertToProblem(err error) *problem.Error {
	if reported, isProblem := errors.AsType[*problem.Error](err); isProblem {
		return reported
	}
	if tooLarge, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return &problem.Error{Code: problem.PayloadTooLarge, Detail: fmt.Sprintf("the body is at most %d MB", tooLarge.Limit>>20)}
	}
	if database.IsInvalidText(err) {
		return &problem.Error{Code: problem.InvalidRequest, Detail: "text must not contain the NUL character"}
	}
	return &problem.Error{Code: problem.InternalError, Detail: "the request failed and can be retried"}
}
