import type { ReactNode } from 'react';
import { IssuedCertificateNotices } from '../../common/certificate/CertificateNotices';
import { useDisplayFormat } from '../../common/locale/localeHooks';
import { collectInvalidReadingIds } from '../../domain/reading/reading';
import { List } from '../../ui/List';
import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { PdfComparisonSection } from './PdfComparisonSection';
import { listSealedEntries } from './sealedEntries';
import { SealedEntryRow } from './SealedEntryRow';
import { SealedFrontPage } from './SealedFrontPage';
import { VerdictBanner } from './VerdictBanner';
import type { MatchedVerification, SourceKind } from './Verification';

interface MatchedResultProps {
  verification: MatchedVerification;
  sourceKind: SourceKind;
}

/** Shows everything that was sealed, for comparison with the paper. */
export function MatchedResult({ verification, sourceKind }: MatchedResultProps): ReactNode {
  const t = useTranslator();
  const { record, certificate, isRestored } = verification;
  const options = {
    ...useDisplayFormat(),
    invalidReadingIds: collectInvalidReadingIds(record.readings),
  };

  return (
    <List
      items={listSealedEntries(verification)}
      getKey={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={(entry) => <SealedEntryRow entry={entry} options={options} />}
      header={
        <>
          <VerdictBanner verification={verification} sourceKind={sourceKind} />
          <IssuedCertificateNotices record={record} certificate={certificate} />
          {isRestored && (
            <Notice
              tone="info"
              message={t(
                'This job came from a backup. Another phone sealed it, so its key fingerprint is not the one in Settings.',
              )}
            />
          )}
          <SealedFrontPage record={record} certificate={certificate} />
          {sourceKind === 'qr' && <PdfComparisonSection stored={verification} />}
        </>
      }
    />
  );
}
