#!/usr/bin/env bash
# Builds the iOS and Android release bundles, checks that neither contains development code, boots
# each in Node against the real server, and compiles them to Hermes bytecode. It needs no platform SDK.
set -euo pipefail
cd "$(dirname "$0")/.."

export KINGPOST_SERVER_URL="${KINGPOST_SERVER_URL:-https://kingpost.example}"
output_directory=build/bundles
case "$(uname)" in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

mkdir -p "$output_directory"
for platform in ios android; do
  bundle="$output_directory/$platform.jsbundle"
  npx react-native bundle --platform "$platform" --dev false --entry-file index.js \
    --bundle-output "$bundle" --sourcemap-output "$bundle.map" --assets-dest "$output_directory/$platform"
  node scripts/checkBundle.mjs "$bundle"
  npx tsx dev/testing/bundleBoot/main.ts "$platform" "$bundle"
  # As in the release builds, debug information goes to a source map instead of the bytecode.
  "$hermesc" -O -w -emit-binary -output-source-map -out "$output_directory/$platform.hbc" "$bundle"
  echo "$platform: $(wc -c <"$output_directory/$platform.hbc") bytes of bytecode"
done
