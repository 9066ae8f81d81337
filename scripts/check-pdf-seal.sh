#!/bin/sh
# Checks the seal of a PDF without the app. Needs OpenSSL 3. Usage: check-pdf-seal.sh FILE.pdf
set -eu
export LC_ALL=C
pdf=$1
work_directory=$(mktemp -d)
trap 'rm -r "$work_directory"' EXIT
cp "$pdf" "$work_directory/sealed.pdf"
cd "$work_directory"

report_failure() {
  echo "Check failed: $1" >&2
  exit 1
}
decode_field() {
  grep -a "^%BeforeAfter-$1 " sealed.pdf | cut -d ' ' -f 2 | openssl base64 -d
}
decode_field payload > payload.json
decode_field key > key.der
decode_field signature > payload.sig

# The key signed the payload.
openssl dgst -sha256 -binary payload.json > payload.sha256
openssl pkeyutl -verify -pubin -keyform DER -inkey key.der -rawin -in payload.sha256 \
  -sigfile payload.sig > /dev/null || report_failure 'the file has no valid seal'

# The payload has the hash of the printed bytes.
byte_count=$(sed 's/.*"printedByteCount":\([0-9]*\).*/\1/' payload.json)
head -c "$byte_count" sealed.pdf > printed.pdf
grep -q "\"printedHash\":\"$(openssl dgst -sha256 -r printed.pdf | cut -c 1-64)\"" payload.json ||
  report_failure 'the printed bytes differ from printedHash'

# Only the seal's lines and a repeat of the last three printed lines follow them.
ending=$(tail -c "+$((byte_count + 1))" sealed.pdf | grep -avxE '(%BeforeAfter-[A-Za-z0-9+/= ]+)?')
[ "$ending" = "$(tail -n 3 printed.pdf)" ] || report_failure 'other bytes follow the printed ones'

echo "Unchanged since sealing by key $(tail -c 32 key.der | openssl dgst -sha256 -r | cut -c 1-32)"
cat payload.json
