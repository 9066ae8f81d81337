import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { listFrontPagePhotos } from '../../domain/certificate/certificatePhotos';
import { getById } from '../../domain/job/jobRecord';
import { DetailList } from '../../ui/DetailList';
import { List } from '../../ui/List';
import { useLocale } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Row } from '../../ui/Stacks';
import { PdfComparisonSection } from './PdfComparisonSection';
import { SealedChangeOrderCard } from './SealedChangeOrderCard';
import { listSealedChangeOrders } from './sealedChangeOrders';
import { SealedPhoto } from './SealedPhoto';
import { VerdictBanner } from './VerdictBanner';
import type { MatchedVerification } from './Verification';
import { listContentDetails, listSealDetails, listSummaryDetails } from './verificationDetails';

/** Shows what was sealed, for comparison with the paper. */
export function MatchedResult({ verification }: { verification: MatchedVerification }): ReactNode {
  const locale = useLocale();
  const { record, certificate, isRestored } = verification;
  const { content, keyFingerprint } = certificate.payload;
  return (
    <List
      items={listSealedChangeOrders(verification)}
      getKey={(changeOrder) => changeOrder.content.changeOrderId}
      renderItem={(changeOrder) => <SealedChangeOrderCard {...changeOrder} />}
      header={
        <>
          <VerdictBanner verification={verification} />
          {isRestored && (
            <Notice
              tone="info"
              message="This job came from a backup. Another phone sealed it, so its key fingerprint is not the one in Settings."
            />
          )}
          <Section title="Compare with the paper">
            <DetailList details={listSummaryDetails(certificate, locale)} />
          </Section>
          <Row gap="md" style={styles.pair}>
            {listFrontPagePhotos(content).map(({ stamp }) => (
              <SealedPhoto key={stamp.photoId} photo={getById(record.photos, stamp.photoId)} />
            ))}
          </Row>
          <PdfComparisonSection stored={verification} />
          <Section title="Sealed details">
            <DetailList details={listContentDetails(verification, locale)} />
            <DetailList details={listSealDetails(keyFingerprint, certificate.seal.sealHash)} />
          </Section>
          {content.items.length > 0 && <Section title="Sealed change orders" />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });
