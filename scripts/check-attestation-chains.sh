#!/usr/bin/env bash
# Compares Kotlin's link results and TypeScript's root results with CORPUS_DIRECTORY/chains.json.
set -euo pipefail
corpus_directory=$(realpath "${1:?Usage: $0 CORPUS_DIRECTORY}")
cd "$(dirname "$0")/.."
source scripts/kotlin-toolchain.sh

output_directory=out/attestation-chains
pem_paths=("$corpus_directory"/*.pem)

rm -rf "$output_directory"
compile_kotlin "$output_directory" android/app/src/main/java/com/sonda/core/attestation test/corpus/PrintChainLinks.kt
run_kotlin_tool java -cp "$output_directory:$kotlin_classpath" PrintChainLinksKt "${pem_paths[@]}" >"$output_directory/links.json"
npm run -s inspect -- attestation "${pem_paths[@]}" >"$output_directory/inspections.json"
npx tsx test/corpus/compareAttestationChains.ts "$corpus_directory/chains.json" "$output_directory"/{links,inspections}.json
