#!/usr/bin/env bash
# Tests the real companion against Xvfb, OBS and mDNS: first by itself, then from the app.
set -euo pipefail
cd "$(dirname "$0")/.."

go -C companion mod download
bash scripts/run-isolated.sh go -C companion test -tags desktop -count 1 ./test/desktop
bash scripts/run-isolated.sh npx playwright test --project desktop
