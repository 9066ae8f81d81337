import { sumBy } from 'es-toolkit';

import { hashBytes } from '../../../crypto/hash';
import type { JobRecord } from '../../../domain/job/jobRecord';
import type { PlaintextFile } from '../../../storage/encryptedFiles';
import type { StorageContext } from '../../../storage/StorageContext';
import { formatChangeOrdersCsv } from './changeOrdersCsv';
import { formatDeliveriesCsv } from './deliveriesCsv';
import type { FileFault } from './FileFault';
import { listMarkupFiles } from './markupFiles';
import { formatPhotosCsv, formatReadingsCsv } from './measurementCsvs';
import { type ArchiveSubject, formatReadme } from './readmeText';
import { generateSealedFiles } from './sealedFiles';

/** A record's text recurs in the JSON files, the tables, SHA256SUMS and the ZIP's headers. */
const BYTES_PER_RECORD_CHARACTER = 3;

export function estimateArchiveByteCount(record: JobRecord): number {
  return (
    sumBy(record.photos, ({ stamp }) => stamp.imageByteCount) +
    sumBy(record.certificates, ({ pdf, textPdf }) => pdf.byteCount + textPdf.byteCount) +
    sumBy(record.attachments, ({ payload }) => payload.byteCount) +
    JSON.stringify(record).length * BYTES_PER_RECORD_CHARACTER
  );
}

function createTextFile({ services }: StorageContext, path: string, text: string): PlaintextFile {
  return { path, bytes: services.codecs.convertToBytes(text, 'utf8') };
}

async function* generateListedFiles(
  context: StorageContext,
  subject: ArchiveSubject,
  faults: FileFault[],
): AsyncGenerator<PlaintextFile> {
  const { record } = subject;
  for await (const { path, bytes, isAltered } of generateSealedFiles(context, record)) {
    if (isAltered) faults.push({ path, reason: 'altered' });
    if (bytes) yield { path, bytes };
    else faults.push({ path, reason: 'unreadable' });
  }
  for (const { path, text } of listMarkupFiles(record)) yield createTextFile(context, path, text);
  yield createTextFile(context, 'photos.csv', formatPhotosCsv(record));
  yield createTextFile(context, 'readings.csv', formatReadingsCsv(record));
  yield createTextFile(context, 'change-orders.csv', formatChangeOrdersCsv(record));
  if (record.deliveries.length > 0) {
    yield createTextFile(context, 'deliveries.csv', formatDeliveriesCsv(record));
  }
  yield createTextFile(context, 'README.txt', formatReadme(subject, faults));
}

/** Yields every file of the archive, and appends each damaged one to `faults`. */
export async function* generateArchiveFiles(
  context: StorageContext,
  subject: ArchiveSubject,
  faults: FileFault[],
): AsyncGenerator<PlaintextFile> {
  const checksumLines: string[] = [];
  for await (const file of generateListedFiles(context, subject, faults)) {
    checksumLines.push(`${await hashBytes(context.services, file.bytes)}  ${file.path}\n`);
    yield file;
  }
  yield createTextFile(context, 'SHA256SUMS', checksumLines.join(''));
}
