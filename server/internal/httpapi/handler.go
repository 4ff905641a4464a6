// Package httpapi implements the routes of openapi.yaml on top of the services.
package httpapi

import (
	"context"
	"log/slog"
	"maps"
	"net/http"
	"slices"

	"github.com/klauspost/compress/gzhttp"

	"larderly/server/internal/account"
	"larderly/server/internal/api"
	"larderly/server/internal/assistant"
	"larderly/server/internal/auth"
	"larderly/server/internal/cookbook"
	"larderly/server/internal/cooking"
	"larderly/server/internal/database"
	"larderly/server/internal/datasync"
	"larderly/server/internal/household"
	"larderly/server/internal/mealplan"
	"larderly/server/internal/pantry"
	"larderly/server/internal/problem"
	"larderly/server/internal/ratelimit"
	"larderly/server/internal/receipt"
	"larderly/server/internal/shopping"
)

// Server implements api.StrictServerInterface. A method that returns an error has its response
// ignored, and the error is written by writeError.
type Server struct {
	DB         *database.DB
	Logger     *slog.Logger
	Limiter    *ratelimit.Limiter
	RateLimits ratelimit.Limits
	// ClientAddressHeader names the header to which a trusted reverse proxy appends the client's
	// address. When it is empty, the connection's remote address is used.
	ClientAddressHeader string

	Accounts   *account.Service
	Assistant  *assistant.Service
	Auth       *auth.Service
	Cookbook   *cookbook.Service
	Cooking    *cooking.Service
	Households *household.Service
	MealPlan   *mealplan.Service
	Pantry     *pantry.Service
	Receipts   *receipt.Service
	Shopping   *shopping.Service
	Sync       *datasync.Service
}

// NewHandler returns the handler of all routes.
func (s *Server) NewHandler() (http.Handler, error) {
	routes, err := loadRoutes()
	if err != nil {
		return nil, err
	}
	mux := http.NewServeMux()
	mux.HandleFunc("/", func(writer http.ResponseWriter, request *http.Request) {
		s.writeError(writer, request, problem.New(problem.NotFound, "no route has this method and path"))
	})
	strictHandler := api.NewStrictHandlerWithOptions(s, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  s.writeDecodingError,
		ResponseErrorHandlerFunc: s.writeError,
	})
	api.HandlerWithOptions(strictHandler, api.StdHTTPServerOptions{
		BaseRouter:       mux,
		Middlewares:      []api.MiddlewareFunc{s.newContractMiddleware(routes)},
		ErrorHandlerFunc: s.writeDecodingError,
	})
	return gzhttp.GzipHandler(disableCaching(omitEmptyQueryParameters(mux))), nil
}

// disableCaching keeps responses out of a phone's HTTP cache, which outlives a session. A route may override it.
func disableCaching(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		writer.Header().Set("Cache-Control", "no-store")
		next.ServeHTTP(writer, request)
	})
}

// omitEmptyQueryParameters makes "/sync?since=" equivalent to "/sync".
func omitEmptyQueryParameters(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		query := request.URL.Query()
		parameterCount := len(query)
		maps.DeleteFunc(query, func(_ string, values []string) bool { return slices.Equal(values, []string{""}) })
		if len(query) < parameterCount {
			request = request.Clone(request.Context())
			request.URL.RawQuery = query.Encode()
		}
		next.ServeHTTP(writer, request)
	})
}

// CheckHealth implements GET /healthz.
func (s *Server) CheckHealth(ctx context.Context, _ api.CheckHealthRequestObject) (api.CheckHealthResponseObject, error) {
	if err := s.DB.Pool.Ping(ctx); err != nil {
		return nil, problem.New(problem.Unavailable, "the database is unreachable")
	}
	return api.CheckHealth200JSONResponse{Status: "ok"}, nil
}
