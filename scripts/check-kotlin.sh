#!/usr/bin/env bash
# Lints all Kotlin, then compiles and tests com.sonda.core, which imports no Android class.
set -euo pipefail
cd "$(dirname "$0")/.."
source scripts/kotlin-toolchain.sh

core_directory=android/app/src/main/java/com/sonda/core
test_root=android/app/src/test/java
output_directory=out/kotlin

run_kotlin_tool ktlint --relative 'android/**/*.kt' 'test/**/*.kt' 'bench/**/*.kt'

rm -rf "$output_directory"
compile_kotlin "$output_directory" "$core_directory" "$test_root"
mapfile -t test_classes < <(find "$test_root" -name '*Test.kt' -printf '%P\n' | sed 's/\.kt$//; s#/#.#g' | sort)
run_kotlin_tool java -cp "$output_directory:$kotlin_classpath" org.junit.runner.JUnitCore "${test_classes[@]}"
