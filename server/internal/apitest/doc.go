// Package apitest tests the API through HTTP, on the real wiring and real PostgreSQL.
// Each run creates one database, and each test starts its own server in its own schema.
package apitest
