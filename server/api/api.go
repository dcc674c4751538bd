// Package api holds the OpenAPI contract and the types generated from it.
package api

import _ "embed"

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

// Contract is the text of openapi.yaml.
//
//go:embed openapi.yaml
var Contract []byte
