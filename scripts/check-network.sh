#!/usr/bin/env bash
# Tests the Kotlin scan and the TypeScript readers together, over real sockets and against Avahi.
set -euo pipefail
cd "$(dirname "$0")/.."

scripts/run-in-test-network.sh node --import tsx --test-reporter spec test/network/scan.test.ts
