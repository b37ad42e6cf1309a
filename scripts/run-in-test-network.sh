#!/usr/bin/env bash
# Usage: run-in-test-network.sh COMMAND...
# Compiles the Kotlin scan and runs COMMAND in new namespaces that hold a simulated LAN and no real interface.
set -euo pipefail
cd "$(dirname "$0")/.."
source scripts/kotlin-toolchain.sh

output_directory=out/network-kotlin
rm -rf "$output_directory"
compile_kotlin "$output_directory" test/network/jvm \
  android/app/src/main/java/com/sonda/core/{MissingReason.kt,network}
export SONDA_SCAN_CLASSPATH=$output_directory:$kotlin_classpath

# When COMMAND exits, the kernel ends every other process of the PID namespace.
run_kotlin_tool unshare --map-root-user --net --mount --pid --mount-proc --kill-child \
  test/network/create-network.sh "$@"
