package httpapi

import (
	"context"
	"net"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"larderly/server/internal/api"
	"larderly/server/internal/auth"
	"larderly/server/internal/problem"
)

const householdHeader = "Larderly-Household"

// role is the access that an operation requires. The zero value is the contract's default.
type role int

const (
	memberRole role = iota
	ownerRole
	accountRole
	publicRole
)

func getRequiredRole(operation *openapi3.Operation) role {
	switch {
	case operation.Security != nil && len(*operation.Security) == 0:
		return publicRole
	case operation.Extensions["x-role"] == "account":
		return accountRole
	case operation.Extensions["x-role"] == "owner":
		return ownerRole
	default:
		return memberRole
	}
}

func (s *Server) authorize(request *http.Request, requiredRole role) (auth.Caller, error) {
	if requiredRole == publicRole {
		return auth.Caller{}, nil
	}
	token := strings.TrimPrefix(request.Header.Get("Authorization"), "Bearer ")
	caller, err := s.Auth.Authenticate(request.Context(), token)
	if err != nil || requiredRole == accountRole {
		return caller, err
	}
	namedHousehold := request.Header.Get(householdHeader)
	switch {
	case caller.HouseholdID == uuid.Nil:
		return caller, problem.New(problem.NotAMember, "the caller has no household")
	case namedHousehold != "" && !strings.EqualFold(namedHousehold, caller.HouseholdID.String()):
		return caller, problem.New(problem.NotAMember, "the caller is not a member of the household in %s", householdHeader)
	case requiredRole == ownerRole && caller.Role != api.RoleOwner:
		return caller, problem.New(problem.OwnerRequired, "the caller is not the household's owner")
	default:
		return caller, nil
	}
}

func (s *Server) findClientAddress(request *http.Request) string {
	if values := request.Header.Values(s.ClientAddressHeader); len(values) > 0 {
		// Only the last entry comes from the proxy. The client chooses any earlier ones.
		entries := strings.Split(values[len(values)-1], ",")
		return strings.TrimSpace(entries[len(entries)-1])
	}
	host, _, _ := net.SplitHostPort(request.RemoteAddr)
	return host
}

type identityKey struct{}

type requestIdentity struct {
	caller        auth.Caller
	clientAddress string
}

func getCaller(ctx context.Context) auth.Caller {
	return ctx.Value(identityKey{}).(requestIdentity).caller
}

func getClientAddress(ctx context.Context) string {
	return ctx.Value(identityKey{}).(requestIdentity).clientAddress
}

// limitCaller counts a request against the signed-in user's limit for action.
func (s *Server) limitCaller(ctx context.Context, action string, limit int) error {
	return s.Limiter.CountRequest(ctx, action, limit, getCaller(ctx).UserID.String())
}

// limitEmail counts a request against the limits of both the client's address and the e-mail address.
func (s *Server) limitEmail(ctx context.Context, action string, limit int, typedEmail string) error {
	return s.Limiter.CountRequest(ctx, action, limit, getClientAddress(ctx), strings.ToLower(strings.TrimSpace(typedEmail)))
}
