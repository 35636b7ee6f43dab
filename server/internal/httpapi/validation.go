package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	validator "github.com/oapi-codegen/nethttp-middleware"

	"maccontrolpad/server"
	"maccontrolpad/server/internal/failure"
)

// LoadContract parses the embedded openapi.yaml.
func LoadContract() (*openapi3.T, error) {
	document, err := server.Files.ReadFile("openapi.yaml")
	if err != nil {
		return nil, err
	}
	return openapi3.NewLoader().LoadFromData(document)
}

// newRequestValidator returns middleware that refuses a request that violates openapi.yaml.
func newRequestValidator() (func(http.Handler) http.Handler, error) {
	contract, err := LoadContract()
	if err != nil {
		return nil, err
	}
	return validator.OapiRequestValidatorWithOptions(contract, &validator.Options{
		// Each operation that needs a session looks it up itself.
		Options: openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc},
		ErrorHandlerWithOpts: func(_ context.Context, err error, w http.ResponseWriter, r *http.Request, _ validator.ErrorHandlerOpts) {
			writeRequestError(w, r, err)
		},
	}), nil
}

func writeRequestError(w http.ResponseWriter, r *http.Request, err error) {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		writeError(w, r, failure.ErrBodyTooLarge)
		return
	}
	writeError(w, r, failure.NewInvalidRequest(describeRequestError(err)))
}

// describeRequestError names the invalid part of a request. It avoids err.Error(), which quotes the request's values.
func describeRequestError(err error) string {
	schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	requestError, isRequestError := errors.AsType[*openapi3filter.RequestError](err)
	isParameterError := isRequestError && requestError.Parameter != nil
	switch {
	case isParameterError && isSchemaError:
		return fmt.Sprintf("parameter %s: %s", requestError.Parameter.Name, schemaError.Reason)
	case isParameterError:
		return fmt.Sprintf("parameter %s is malformed; a number is written like 38.72", requestError.Parameter.Name)
	case isSchemaError:
		return fmt.Sprintf("body /%s: %s", strings.Join(schemaError.JSONPointer(), "/"), schemaError.Reason)
	default:
		return "a parameter is repeated, or the body is not JSON with Content-Type application/json"
	}
}
