// Package api holds the types and the server interface that are generated from openapi.yaml.
package api

import (
	"github.com/oapi-codegen/runtime"
	"github.com/segmentio/encoding/json"
	"github.com/shopspring/decimal"
)

func init() {
	// The contract declares decimals as JSON numbers.
	decimal.MarshalJSONWithoutQuotes = true
	runtime.SetJSONCodec(responseCodec{})
}

// responseCodec encodes with a faster library, since encoding is a third of the cost of a sync page.
// It decodes requests with the standard library.
type responseCodec struct {
	runtime.StdJSONCodec
}

func (responseCodec) Marshal(value any) ([]byte, error) {
	return json.Marshal(value)
}
