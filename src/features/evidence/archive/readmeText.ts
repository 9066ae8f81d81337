import { compact, uniq } from 'es-toolkit';

import type { JobRecord } from '../../../domain/job/jobRecord';
import { formatFingerprint } from '../../../domain/seal';
import { getTranslator } from '../../../domain/text/translation';
import { formatUtcTime } from '../../../domain/time';
import { ARCHIVE_LOCALE } from './archiveLocale';
import { CHECK_STEPS, type CheckStep } from './checkSteps';
import { FAULT_DESCRIPTIONS, type FileFault } from './FileFault';

export interface ArchiveSubject {
  record: JobRecord;
  businessName: string;
  exportedAtUtc: string;
}

const CONTENTS_TEXT = `
- photos/ has the original photos (.jpg), each with its stamp of time,
  position, heading and reading (.json) and its seal (.sig). A stamp with
  "importedFile" is of a photo from the phone's library: its time is that of the
  import, and "importedFile" holds what the file itself claimed. A photo's
  current markup (.svg) opens in a web browser, and is not sealed.
- records/ has the signatures and certificates (.json), each with its seal
  (.sig). A signature holds a name, the drawn strokes, a time and a consent.
  With "method":"saved" the contractor applied stored strokes. With
  "method":"paper" it has no strokes, names its pages in attachments/, and its
  time is when they were attached.
- attachments/ has the pages that the client signed on paper and screenshots of
  a yes (.jpg or .pdf). Each has a record (.json) that lists the sent content
  that it answers, and a seal (.sig).
- content/ has what each signer was shown and what was sent for approval, in
  files named by their SHA-256. Only content that a signature lists is signed.
  Amounts there are in the currency's smallest unit, such as cents.
- documents/ has each certificate PDF as issued, and its small copy for texting.
- keys/ has the public key of each phone that sealed something here.
- photos.csv, readings.csv and change-orders.csv open in a spreadsheet. So does
  deliveries.csv, which lists each send when there was one.

A folder is absent when the job has nothing for it.`;

const SHOWN_TEXT = `
- Each photo and its stamp are unchanged since a key in keys/ sealed them.
- So is each signature, with the prices, photos and wording that it covers.
- So is each certificate, with the two signatures on it.
- So is each returned page and screenshot, with the content that it answers.`;

const NOT_SHOWN_TEXT = `
- Whose key it is. Anyone can make a key and seal files with it. Compare each
  fingerprint above with one that you got another way, such as on a document
  that the client received at the time.
- That times and positions are true. They are the phone's own report, and the
  holder of a key can seal new content at any time. Readings were typed in.
- When or where a photo with "imported" in its name was taken, or that it was
  not edited before. It came from the phone's library, and was converted to
  JPEG and sealed at the time in its stamp.
- Who drew a signature, or that a photo shows the site named here.
- That the client signed a returned page, or that it shows the content that its
  record lists. The contractor attached it. Read it and compare.
- That anything sent was received.
- That nothing is missing. A photo or record that no other file refers to could
  have been left out.
- That this file or the tables are unchanged. They carry no seal. Where they
  differ from photos/, records/ or content/, rely on those.
- That the PDFs in documents/ are unchanged. Verify in the app checks those.`;

const CHECKING_TEXT = `
You need sha256sum and OpenSSL 3.0 or later, but not the app. Use a terminal on
Linux, or Git Bash on Windows. On macOS, first install coreutils and openssl
from Homebrew. Unzip this archive, open the terminal in its folder, and paste
each block of commands. Every result should say OK, and none FAILED.`;

function formatSection(title: string, body: string): string {
  return `${title}\n${'='.repeat(title.length)}\n\n${body.trim()}\n`;
}

function formatMetadata({ record, businessName, exportedAtUtc }: ArchiveSubject): string {
  const { job, photos, signatures, certificates, attachments } = record;
  const keyFingerprints = uniq([
    ...photos.map(({ stamp }) => stamp.keyFingerprint),
    ...[...signatures, ...certificates, ...attachments].map(
      ({ payload }) => payload.keyFingerprint,
    ),
  ]);
  const fields = [
    { label: 'Business', value: businessName },
    { label: 'Client', value: job.clientName },
    { label: 'Job', value: job.title },
    { label: 'Site', value: job.siteLabel },
    { label: 'Address', value: job.address },
    { label: 'Reference', value: job.reference },
    { label: 'Exported', value: formatUtcTime(exportedAtUtc) },
    ...keyFingerprints.map(formatFingerprint).map((value) => ({ label: 'Key fingerprint', value })),
  ].filter(({ value }) => value !== '');
  // Users' text stays on its own line, so that it cannot pass for a fingerprint or a command.
  return fields
    .map(({ label, value }) => `${label}: ${value.replace(/[\s\p{Cc}]+/gu, ' ')}`)
    .join('\n');
}

function formatFaults(faults: readonly FileFault[]): string {
  const t = getTranslator(ARCHIVE_LOCALE);
  const lines = faults.map(({ path, reason }) => `- ${path}: ${t(FAULT_DESCRIPTIONS[reason])}`);
  return `${lines.join('\n')}\n\nA check below that depends on one of these files says FAILED.`;
}

function formatStep({ title, explanation, command }: CheckStep, index: number): string {
  const indentedCommand = command.trim().replace(/^/gm, '    ');
  return `${index + 1}. ${title}.\n${explanation.trim()}\n\n${indentedCommand}`;
}

export function formatReadme(subject: ArchiveSubject, faults: readonly FileFault[]): string {
  const steps = CHECK_STEPS.filter(({ isApplicable }) => isApplicable(subject.record));
  return compact([
    formatSection('Evidence for one job', formatMetadata(subject)),
    faults.length > 0 && formatSection('Damaged files', formatFaults(faults)),
    formatSection('What is here', CONTENTS_TEXT),
    formatSection('What it shows when every check passes', SHOWN_TEXT),
    formatSection('What it does not show', NOT_SHOWN_TEXT),
    formatSection('How to check it', [CHECKING_TEXT, ...steps.map(formatStep)].join('\n\n')),
  ]).join('\n');
}
