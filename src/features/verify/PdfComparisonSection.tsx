import FileSearch from 'lucide-react-native/icons/file-search';
import { type ReactNode, useState } from 'react';

import { useAsyncAction } from '../../common/async/useAsyncAction';
import type { Translator } from '../../domain/text/translation';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { useTranslator } from '../../ui/LocaleContext';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { comparePickedPdf, type PdfComparison } from './comparePickedPdf';
import type { StoredCertificate } from './Verification';

interface ComparisonNotice {
  tone: Tone;
  title: string;
  message: string;
}

function describeComparison(comparison: PdfComparison, t: Translator): ComparisonNotice {
  switch (comparison.status) {
    case 'identical':
      return {
        tone: 'success',
        title: t('This is the issued PDF'),
        message: t('Nothing in the file has changed.'),
      };
    case 'otherVersion':
      return {
        tone: 'warning',
        title: t('This is the PDF of version {version}', { version: comparison.version }),
        message: t(
          'The file is unchanged, but the code you scanned is from another issue of this certificate.',
        ),
      };
    case 'different':
      return {
        tone: 'danger',
        title: t('This is not the issued PDF'),
        message: t('The file was edited, scanned or saved again, or it is another document.'),
      };
  }
}

export function PdfComparisonSection({ stored }: { stored: StoredCertificate }): ReactNode {
  const dispatch = useAppDispatch();
  const t = useTranslator();
  const [comparison, setComparison] = useState<PdfComparison | null>(null);
  const compare = useAsyncAction(async () => {
    setComparison(null);
    setComparison(await dispatch(comparePickedPdf(stored)));
  }, t('That file could not be read. Save it to this phone, then choose it again.'));
  const notice = comparison && describeComparison(comparison, t);
  useAnnouncement(notice?.title);

  return (
    <Section title={t('Have it as a file?')} gap="md">
      {notice ? (
        <Notice {...notice} />
      ) : (
        <Text color="textSecondary">
          {t('Find out if a PDF is exactly the one that was issued.')}
        </Text>
      )}
      <ErrorNotice message={compare.errorMessage} />
      <Button
        icon={FileSearch}
        label={t('Compare a PDF')}
        isPending={compare.isPending}
        onPress={compare.runAction}
      />
    </Section>
  );
}
