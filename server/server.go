// Package server embeds the files at the root of the module: the API contract and the migrations.
package server

import "embed"

//go:generate go tool -modfile=tools/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml
//go:generate go tool -modfile=tools/go.mod sqlc generate

// OpenAPI is the API contract.
//
//go:embed openapi.yaml
var OpenAPI []byte

// Migrations holds the golang-migrate files in the directory "migrations".
//
//go:embed migrations/*.sql
var Migrations embed.FS
