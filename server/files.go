// Package server embeds the files that the server publishes.
package server

import "embed"

// Files holds the API's contract and the privacy page.
//
//go:embed openapi.yaml static
var Files embed.FS
