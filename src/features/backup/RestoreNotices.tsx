import type { ReactNode } from 'react';
import { formatPartNumbers, type RestoreReport } from '../../domain/backup/restoreReport';
import type { Translator } from '../../domain/text/translation';
import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';

function describeIdentity(
  { keyOutcome, hasAdoptedSettings }: RestoreReport,
  t: Translator,
): string | null {
  if (keyOutcome === 'kept') {
    return hasAdoptedSettings
      ? t(
          "This phone keeps its own key, and now has the backup's business details. Settings lists both fingerprints.",
        )
      : t('This phone keeps its own key and business details. Settings lists both fingerprints.');
  }
  if (keyOutcome === 'adopted') {
    return hasAdoptedSettings
      ? t("This phone now has the backup's signing key, business details and preferences.")
      : t("This phone now has the backup's signing key, but not its business details.");
  }
  if (keyOutcome === 'absent' && !hasAdoptedSettings) return null;
  return hasAdoptedSettings
    ? t("This phone now has the backup's business details and preferences.")
    : t('This phone keeps its own business details and preferences.');
}

/** What a restore did or found beyond its jobs. */
export function RestoreNotices({ report }: { report: RestoreReport }): ReactNode {
  const t = useTranslator();
  const { missingPartNumbers, unreadablePartCount, otherPassphrasePartCount } = report;
  const identityMessage = describeIdentity(report, t);
  return (
    <>
      {identityMessage !== null && <Notice tone="info" message={identityMessage} />}
      {missingPartNumbers.length > 0 && (
        <Notice
          tone="warning"
          title={t(
            '{count, plural, one {Part {numbers} was} other {Parts {numbers} were}} not among these files',
            {
              count: missingPartNumbers.length,
              numbers: formatPartNumbers(missingPartNumbers),
            },
          )}
          message={t(
            'The number is in each file name. Restore any that you have not restored yet.',
          )}
        />
      )}
      {unreadablePartCount > 0 && (
        <Notice
          tone="warning"
          title={t('{count, plural, one {# file} other {# files}} could not be read', {
            count: unreadablePartCount,
          })}
          message={t(
            'Check that the drive is connected and the files are downloaded, then restore again.',
          )}
        />
      )}
      {otherPassphrasePartCount > 0 && (
        <Notice
          tone="warning"
          title={t('{count, plural, one {# file has} other {# files have}} another passphrase', {
            count: otherPassphrasePartCount,
          })}
          message={t('Restore again with that passphrase to get the rest.')}
        />
      )}
    </>
  );
}
