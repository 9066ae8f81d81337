import type { ReactNode } from 'react';

import { formatFingerprintLines } from '../../domain/seal';
import { useAppSelector } from '../../store/hooks';
import { selectKeyFingerprint, selectSettings } from '../../store/sessionSlice';
import { useTranslator } from '../../ui/LocaleContext';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

export function KeyFingerprintSections(): ReactNode {
  const t = useTranslator();
  const keyFingerprint = useAppSelector(selectKeyFingerprint);
  const { earlierKeyFingerprints } = useAppSelector(selectSettings);
  return (
    <>
      <Section title={t('Your key fingerprint')} gap="sm">
        <Text selectable variant="code">
          {formatFingerprintLines(keyFingerprint)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(
            'It is printed on every document. Give it to anyone who needs to check that a certificate is yours.',
          )}
        </Text>
      </Section>
      {earlierKeyFingerprints.length > 0 && (
        <Section title={t('Earlier fingerprints')} gap="sm">
          {earlierKeyFingerprints.map((fingerprint) => (
            <Text key={fingerprint} selectable variant="code">
              {formatFingerprintLines(fingerprint)}
            </Text>
          ))}
          <Text variant="caption" color="textSecondary">
            {t('Work that was sealed with an earlier key keeps that fingerprint.')}
          </Text>
        </Section>
      )}
    </>
  );
}
