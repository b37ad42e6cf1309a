#!/usr/bin/env bash
# Checks the parts of the Android release build that need no Android SDK.
set -euo pipefail
cd "$(dirname "$0")/.."

output_directory=out/android
rm -rf "$output_directory"
mkdir -p "$output_directory"

npx react-native bundle --platform android --dev false --minify false --entry-file index.js \
  --bundle-output "$output_directory/index.bundle" --sourcemap-output "$output_directory/index.map"
node_modules/hermes-compiler/hermesc/linux64-bin/hermesc -w -O -emit-binary \
  -out "$output_directory/index.hbc" "$output_directory/index.bundle"
npx tsx scripts/checkBundle.ts "$output_directory/index.bundle" "$output_directory/index.map"

# The About screen must list the licence of every package in the bundle.
npx tsx scripts/writeLicenses.ts "$output_directory/index.map"
git diff --exit-code --stat -- src/components/screens/About/licenses.json

node node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js \
  --platform android "$output_directory/schema.json" src/platform
node node_modules/react-native/scripts/generate-specs-cli.js --platform android \
  --schemaPath "$output_directory/schema.json" --outputDir "$output_directory/spec" \
  --libraryName SondaSpec --javaPackageName com.sonda.specs --libraryType modules
test -f "$output_directory/spec/java/com/sonda/specs/NativeDeviceProbeSpec.java"
