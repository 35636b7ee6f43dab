// Package test exercises the whole server over HTTP, on real PostgreSQL and a local SMTP server.
// Every reply is checked against openapi.yaml.
package test
