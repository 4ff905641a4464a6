// Package api holds the types and the server interface that are generated from openapi.yaml.
package api

import "github.com/shopspring/decimal"

func init() {
	// The contract declares decimals as JSON numbers.
	decimal.MarshalJSONWithoutQuotes = true
}
