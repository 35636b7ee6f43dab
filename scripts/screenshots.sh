#!/usr/bin/env bash
# Captures every screen and state into build/screenshots, then updates the manual's pictures.
# Further arguments go to Playwright, such as --grep dark.
set -euo pipefail
cd "$(dirname "$0")/.."

npx playwright test --project=screenshots "$@"

cp build/screenshots/tablet-dark/{deck,layout-editor,theme-editor}.png docs/screenshots/
cp build/screenshots/phone-dark/{pairing,library,action-picker,macro-editor,voice,themes}.png docs/screenshots/
cp build/screenshots/phone-dark/{screensaver,widgets,plugins,account,settings}.png docs/screenshots/
