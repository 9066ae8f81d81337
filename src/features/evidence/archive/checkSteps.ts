import type { JobRecord } from '../../../domain/job/jobRecord';

/** One check that the README describes. */
export interface CheckStep {
  /** What a pass shows. */
  title: string;
  explanation: string;
  /** POSIX shell that needs no earlier step and prints OK or FAILED for each file. */
  command: string;
  /** False when the job has none of the files that `command` reads. */
  isApplicable: (record: JobRecord) => boolean;
}

/** Canonical JSON sorts its keys, which makes the last "keyFingerprint" the top-level one. */
const VERIFY_HASH_COMMAND = String.raw`
  fingerprint=$(sed 's/.*"keyFingerprint":"\([0-9a-f]*\)".*/\1/' "$json")
  openssl pkeyutl -verify -pubin -inkey "keys/$fingerprint.pem" \
    -rawin -in hash.tmp -sigfile "$sig" > /dev/null &&`;

export const CHECK_STEPS: CheckStep[] = [
  {
    title: 'No file was damaged or lost in copying',
    explanation: 'Anyone can rewrite SHA256SUMS, so this step alone proves nothing more.',
    isApplicable: () => true,
    command: 'sha256sum -c SHA256SUMS',
  },
  {
    title: 'Each key has the fingerprint in its file name',
    explanation: `
A fingerprint is the first 32 hex digits of SHA-256 of the raw Ed25519 key.
Compare every name printed here with a fingerprint that you already trust.`,
    isApplicable: ({ photos, signatures, attachments }) =>
      photos.length + signatures.length + attachments.length > 0,
    command: String.raw`
for pem in keys/*.pem; do
  fingerprint=$(openssl pkey -pubin -in "$pem" -outform DER |
    tail -c 32 | sha256sum | cut -c 1-32)
  [ "$pem" = "keys/$fingerprint.pem" ] &&
    echo "$pem: OK" || echo "$pem: FAILED"
done`,
  },
  {
    title: 'Each photo and its stamp are unchanged since they were sealed',
    explanation: 'The .sig file signs SHA-256 of the .jpg file followed by the .json file.',
    isApplicable: ({ photos }) => photos.length > 0,
    command: String.raw`
for jpg in $(find photos -name '*.jpg' | sort); do
  json=photos/$(basename "$jpg" .jpg).json
  sig=photos/$(basename "$jpg" .jpg).sig
  cat "$jpg" "$json" | openssl dgst -sha256 -binary > hash.tmp${VERIFY_HASH_COMMAND}
    echo "$jpg: OK" || echo "$jpg: FAILED"
done
rm -f hash.tmp`,
  },
  {
    title: 'Each signature and certificate is unchanged since it was sealed',
    explanation: 'The .sig file signs SHA-256 of the .json file.',
    isApplicable: ({ signatures }) => signatures.length > 0,
    command: String.raw`
for json in records/*.json; do
  sig=records/$(basename "$json" .json).sig
  openssl dgst -sha256 -binary "$json" > hash.tmp${VERIFY_HASH_COMMAND}
    echo "$json: OK" || echo "$json: FAILED"
done
rm -f hash.tmp`,
  },
  {
    title: 'Each signature covers these exact files in content/',
    explanation: 'A signature lists SHA-256 of everything that its signer was shown.',
    isApplicable: ({ signatures }) => signatures.length > 0,
    command: String.raw`
for json in records/signature-*.json; do
  echo "$json covers:"
  grep -o '"signedContentHashes":[^]]*' "$json" | grep -oE '[0-9a-f]{64}' |
    sed 's|.*|&  content/&.json|' | sha256sum -c -
done`,
  },
  {
    title: 'Each photo and signature that signed content names is here',
    explanation: 'Content names them by seal hash. photos.csv has the hash of each photo.',
    isApplicable: ({ signatures }) => signatures.length > 0,
    command: String.raw`
sha256sum records/*.json > seals.tmp
for jpg in $(find . -path './photos/*.jpg'); do
  cat "$jpg" "photos/$(basename "$jpg" .jpg).json" | sha256sum >> seals.tmp
done
for seal in $(grep -ohE '[sS]ealHash":"[0-9a-f]{64}' content/*.json |
  cut -d '"' -f 3 | sort -u); do
  grep -q "^$seal" seals.tmp && echo "$seal: OK" || echo "$seal: FAILED"
done
rm -f seals.tmp`,
  },
  {
    title: 'Each certificate holds the content that both parties signed',
    explanation: 'Both signatures list the hash of its content, and it lists theirs.',
    isApplicable: ({ certificates }) => certificates.length > 0,
    command: String.raw`
for json in records/certificate-*.json; do
  content=$(sed 's/^{[^{]*//; s/,"contractorSignatureSealHash".*//' "$json" |
    tr -d '\n' | sha256sum | cut -c 1-64)
  for role in contractor client; do
    signature=records/signature-$role-$(basename "$json")
    grep -qF "\"signedContentHashes\":[\"$content\"]" "$signature" &&
      grep -q "$(sha256sum "$signature" | cut -c 1-64)" "$json" &&
      echo "$signature: OK" || echo "$signature: FAILED"
  done
done`,
  },
  {
    title: 'Each returned page and screenshot is unchanged since it was sealed',
    explanation: `
The .sig file signs SHA-256 of the file followed by its .json file, which lists
the files in content/ that it answers.`,
    isApplicable: ({ attachments }) => attachments.length > 0,
    command: String.raw`
for file in $(find attachments -name '*.jpg' -o -name '*.pdf' | sort); do
  json=$(echo "$file" | sed 's/...$/json/')
  sig=$(echo "$file" | sed 's/...$/sig/')
  cat "$file" "$json" | openssl dgst -sha256 -binary > hash.tmp${VERIFY_HASH_COMMAND}
    echo "$file: OK" || echo "$file: FAILED"
  for hash in $(grep -oE '[0-9a-f]{64}' "$json"); do
    echo "$hash  content/$hash.json" | sha256sum -c -
  done
done
rm -f hash.tmp`,
  },
  {
    title: 'Each page that a signature on paper names is here',
    explanation: 'The signature names them by seal hash.',
    isApplicable: ({ signatures }) => signatures.some(({ payload }) => payload.paper),
    command: String.raw`
for file in $(find attachments -name '*.jpg' -o -name '*.pdf'); do
  cat "$file" "$(echo "$file" | sed 's/...$/json/')" | sha256sum
done > seals.tmp
for seal in $(grep -oh '"attachmentSealHashes":[^]]*' records/signature-*.json |
  grep -oE '[0-9a-f]{64}'); do
  grep -q "^$seal" seals.tmp && echo "$seal: OK" || echo "$seal: FAILED"
done
rm -f seals.tmp`,
  },
];
