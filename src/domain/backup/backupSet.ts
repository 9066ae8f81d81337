import { MS_PER_DAY } from '../time';

const PASSPHRASE_CHECK_INTERVAL_MS = 90 * MS_PER_DAY;

export type BackupDestination =
  { type: 'directory'; uri: string; name: string } | { type: 'share' };

/** What the phone remembers about one file of its backup set. */
export interface BackupPart {
  id: string;
  number: number;
  byteCount: number;
  /** The CRC-32 of the URI at which the part was last seen; null after the share sheet. */
  uriChecksum: number | null;
  /** The last listing of the destination lacked it. A later listing may find it again. */
  isMissing: boolean;
}

/** The parts that share one passphrase key. */
export interface BackupSet {
  /** The salt of that key, which identifies the set. */
  salt: string;
  destination: BackupDestination;
  parts: BackupPart[];
  /** That of the newest part. */
  logicalTimeMs: number;
  /** The hash of the key, settings and deleted job ids that part `partId` holds. */
  metadata: { partId: string; hash: string } | null;
  /** When a backup last ran to its end. Only reminders depend on it. */
  completedAtMs: number | null;
  passphraseTypedAtMs: number;
}

export function listPresentParts({ parts }: BackupSet): BackupPart[] {
  return parts.filter(({ isMissing }) => !isMissing);
}

export function isPassphraseCheckDue({ passphraseTypedAtMs }: BackupSet, timeMs: number): boolean {
  return Math.abs(timeMs - passphraseTypedAtMs) >= PASSPHRASE_CHECK_INTERVAL_MS;
}
