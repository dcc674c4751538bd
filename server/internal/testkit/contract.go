package testkit

import (
	"bytes"
	"context"
	"io"
	"net/http"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"

	"timepoint/server/api"
)

var loadContract = sync.OnceValues(func() (*openapi3.T, error) {
	openapi3filter.RegisterBodyDecoder("text/html", openapi3filter.PlainBodyDecoder)
	contract, err := openapi3.NewLoader().LoadFromData(api.Contract)
	if err != nil {
		return nil, err
	}
	return contract, contract.Validate(context.Background())
})

// validateResponse checks response against the contract. It accepts any response to an unlisted operation.
func validateResponse(request *http.Request, response Response) error {
	contract, err := loadContract()
	if err != nil {
		return err
	}
	pathItem := contract.Paths.Value(request.URL.Path)
	if pathItem == nil || pathItem.GetOperation(request.Method) == nil {
		return nil
	}
	route := &routers.Route{Spec: contract, PathItem: pathItem, Operation: pathItem.GetOperation(request.Method)}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
	})
}
