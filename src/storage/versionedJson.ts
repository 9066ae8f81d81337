import { NewerFormatError } from './storageErrors';

/** The version of the keys, job records, index, settings and drafts. */
const STORAGE_FORMAT_VERSION = 2;

interface VersionedData {
  formatVersion: number;
  data: unknown;
}

export function serializeVersionedJson(data: unknown): string {
  return JSON.stringify({ formatVersion: STORAGE_FORMAT_VERSION, data } satisfies VersionedData);
}

/** Parses text that this app wrote and authenticated, so only its version is checked. */
export function parseVersionedJson(text: string): unknown {
  const { formatVersion, data } = JSON.parse(text) as VersionedData;
  if (formatVersion > STORAGE_FORMAT_VERSION) throw new NewerFormatError(formatVersion);
  return data;
}
