#!/usr/bin/env bash
# Checks the format of both Go modules and lints them, the companion for each system that it ships on.
set -euo pipefail
cd "$(dirname "$0")/.."

unformatted_files=$(gofmt -l companion server)
if [ -n "$unformatted_files" ]; then
  printf 'Run gofmt on:\n%s\n' "$unformatted_files" >&2
  exit 1
fi

# Built for this machine first, because GOOS would also apply to the linter's own build.
staticcheck="$PWD/build/staticcheck"
go -C companion build -o "$staticcheck" honnef.co/go/tools/cmd/staticcheck

lint_module() (
  cd "$1"
  go vet -tags desktop ./...
  "$staticcheck" -tags desktop ./...
)

lint_module server
GOOS=linux lint_module companion
CGO_ENABLED=0 GOOS=darwin GOARCH=arm64 lint_module companion
CGO_ENABLED=0 GOOS=darwin GOARCH=amd64 lint_module companion
