import type { ReactNode } from 'react';
import type { CertificateContent } from '../../domain/certificate/certificate';
import {
  CERTIFICATE_TEXT_LABELS,
  type CertificateTextName,
  getCertificateTexts,
} from '../../domain/certificate/certificateText';
import { useTranslator } from '../../ui/LocaleContext';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import type { TextVariant } from '../../ui/theme';

interface CertificateTextSectionsProps {
  content: CertificateContent;
  names: readonly CertificateTextName[];
  variant?: TextVariant;
}

/** One section for each of the texts in `names` that `content` has. */
export function CertificateTextSections({
  content,
  names,
  variant,
}: CertificateTextSectionsProps): ReactNode {
  const t = useTranslator();
  const texts = getCertificateTexts(content);

  return names
    .filter((name) => texts[name] !== '')
    .map((name) => (
      <Section key={name} title={t(CERTIFICATE_TEXT_LABELS[name])} gap="sm">
        <Text variant={variant}>{texts[name]}</Text>
      </Section>
    ));
}
