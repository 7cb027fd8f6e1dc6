#!/bin/sh
# `pod install` copies API_HOST into the entitlements, so it can be out of date.
set -e
[ "$CONFIGURATION" = Release ] || exit 0

expected_host=$("$NODE_BINARY" "$SRCROOT/../scripts/printApiHost.js")
if [ "$API_HOST" != "$expected_host" ]; then
  echo "error: API_HOST is $API_HOST, but API_URL has $expected_host. Run pod install."
  exit 1
fi
