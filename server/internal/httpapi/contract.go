package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"

	"larderly/server"
	"larderly/server/internal/api"
	"larderly/server/internal/problem"
	"larderly/server/internal/receipt"
)

const (
	maxJSONBodyBytes = 1 << 20
	// maxUploadBytes leaves 1 MB for the multipart framing.
	maxUploadBytes = receipt.MaxImageCount*receipt.MaxImageBytes + 1<<20
)

// route is one operation of openapi.yaml.
type route struct {
	contract     *routers.Route
	requiredRole role
	// isUpload is true for a multipart body, which streams past the validator.
	isUpload bool
}

// loadRoutes returns the operations by their ServeMux pattern, such as "GET /receipts/{id}".
func loadRoutes() (map[string]route, error) {
	document, err := openapi3.NewLoader().LoadFromData(server.OpenAPI)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	routes := make(map[string]route)
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			body := operation.RequestBody
			routes[method+" "+path] = route{
				contract:     &routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: operation},
				requiredRole: getRequiredRole(operation),
				isUpload:     body != nil && body.Value.Content["multipart/form-data"] != nil,
			}
		}
	}
	return routes, nil
}

// newContractMiddleware authorises a request before it reads the body, and then validates the request.
func (s *Server) newContractMiddleware(routes map[string]route) api.MiddlewareFunc {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			matchedRoute := routes[request.Pattern]
			caller, err := s.authorize(request, matchedRoute.requiredRole)
			if err != nil {
				s.writeError(writer, request, err)
				return
			}
			identity := requestIdentity{caller: caller, clientAddress: s.findClientAddress(request)}
			request = request.WithContext(context.WithValue(request.Context(), identityKey{}, identity))
			if err := validateRequest(writer, request, matchedRoute); err != nil {
				s.writeError(writer, request, err)
				return
			}
			next.ServeHTTP(writer, request)
		})
	}
}

func validateRequest(writer http.ResponseWriter, request *http.Request, matchedRoute route) error {
	var maxBodyBytes int64 = maxJSONBodyBytes
	if matchedRoute.isUpload {
		maxBodyBytes = maxUploadBytes
	}
	if request.ContentLength > maxBodyBytes {
		return &http.MaxBytesError{Limit: maxBodyBytes}
	}
	if request.Body != http.NoBody {
		request.Body = http.MaxBytesReader(writer, request.Body, maxBodyBytes)
	}

	pathParams := make(map[string]string)
	for _, parameter := range matchedRoute.contract.PathItem.Parameters {
		pathParams[parameter.Value.Name] = request.PathValue(parameter.Value.Name)
	}
	input := &openapi3filter.RequestValidationInput{
		Request:    request,
		PathParams: pathParams,
		Route:      matchedRoute.contract,
		Options:    &openapi3filter.Options{KeepValidatedValue: true},
	}
	// ValidateRequest would also read the whole body for its security check, which authorize has done.
	for _, parameter := range slices.Concat(matchedRoute.contract.PathItem.Parameters, matchedRoute.contract.Operation.Parameters) {
		if err := openapi3filter.ValidateParameter(request.Context(), input, parameter.Value); err != nil {
			return describeValidationError(err, "parameter "+parameter.Value.Name)
		}
	}
	if body := matchedRoute.contract.Operation.RequestBody; body != nil && !matchedRoute.isUpload {
		if err := openapi3filter.ValidateRequestBody(request.Context(), input, body.Value); err != nil {
			return describeValidationError(err, "body")
		}
	}
	return nil
}

// describeValidationError names the field and the broken constraint, and never quotes the submitted value.
func describeValidationError(err error, subject string) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return err
	}
	reason := "is missing or malformed"
	var fieldPath []string
	// A schema that is composed with allOf wraps the error that names the constraint.
	for {
		schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
		if !isSchemaError {
			break
		}
		reason, err = schemaError.Reason, schemaError.Origin
		if len(fieldPath) == 0 {
			fieldPath = schemaError.JSONPointer()
		}
	}
	if len(fieldPath) > 0 {
		subject = strings.Join(fieldPath, ".")
	}
	return problem.New(problem.InvalidRequest, "%s: %s", subject, reason)
}
