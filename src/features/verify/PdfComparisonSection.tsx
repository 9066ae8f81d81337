import FileSearch from 'lucide-react-native/icons/file-search';
import { type ReactNode, useState } from 'react';

import { useAsyncAction } from '../../common/async/useAsyncAction';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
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

function describeComparison(comparison: PdfComparison): ComparisonNotice {
  switch (comparison.status) {
    case 'identical':
      return {
        tone: 'success',
        title: 'This is the issued PDF',
        message: 'Nothing in the file has changed.',
      };
    case 'otherVersion':
      return {
        tone: 'warning',
        title: `This is the PDF of version ${comparison.version}`,
        message: 'The file is unchanged, but the code you scanned is from another version.',
      };
    case 'different':
      return {
        tone: 'danger',
        title: 'This is not the issued PDF',
        message: 'The file was edited, scanned or saved again, or it is another document.',
      };
  }
}

export function PdfComparisonSection({ stored }: { stored: StoredCertificate }): ReactNode {
  const dispatch = useAppDispatch();
  const [comparison, setComparison] = useState<PdfComparison | null>(null);
  const compare = useAsyncAction(async () => {
    setComparison(null);
    setComparison(await dispatch(comparePickedPdf(stored)));
  }, 'That file could not be read. Save it to this phone, then choose it again.');
  const notice = comparison && describeComparison(comparison);
  useAnnouncement(notice?.title);

  return (
    <Section title="Have it as a file?" gap="md">
      {notice ? (
        <Notice {...notice} />
      ) : (
        <Text color="textSecondary">Find out if a PDF is exactly the one that was issued.</Text>
      )}
      <ErrorNotice message={compare.errorMessage} />
      <Button
        icon={FileSearch}
        label="Compare a PDF"
        isPending={compare.isPending}
        onPress={compare.runAction}
      />
    </Section>
  );
}
