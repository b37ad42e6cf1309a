#!/usr/bin/env bash
# Runs each module in test/hermes on the Hermes VM, bundled by Metro as for a phone.
set -euo pipefail
cd "$(dirname "$0")/.."

mkdir -p out/hermes
{
  echo "import { runAllChecks } from '../../test/hermes/support/runAllChecks';"
  echo 'runAllChecks({'
  for module_path in test/hermes/*.ts; do
    echo "  '$module_path': () => require('../../$module_path'),"
  done
  echo '});'
} >out/hermes/entry.js

npx react-native bundle --platform android --dev false --minify false \
  --entry-file out/hermes/entry.js --bundle-output out/hermes/checks.bundle
node_modules/hermes-engine-cli/linux64-bin/hermes -w -O out/hermes/checks.bundle | tee out/hermes/output.txt
grep -q '^hermes: [0-9]* passed, 0 failed$' out/hermes/output.txt
