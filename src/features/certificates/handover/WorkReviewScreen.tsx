import { compact } from 'es-toolkit';
import FileText from 'lucide-react-native/icons/file-text';
import PenLine from 'lucide-react-native/icons/pen-line';
import { type ReactNode, useState } from 'react';
import { CertificateTextSections } from '../../../common/certificate/CertificateTextSections';
import { ClientScreen } from '../../../common/clientScreen/ClientScreen';
import { SignaturePadModal } from '../../../common/signaturePad/SignaturePadModal';
import type { CertificateContent } from '../../../domain/certificate/certificate';
import { formatCertificateTitle } from '../../../domain/certificate/certificateText';
import {
  getHeadlineTotal,
  hasAmounts,
  listBalanceTotals,
} from '../../../domain/certificate/certificateTotals';
import { formatTotalRows } from '../../../domain/pdf/documentSummary';
import type { SignatureInput } from '../../../domain/signature/signature';
import { formatDate } from '../../../domain/time';
import { Button } from '../../../ui/Button';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { Section } from '../../../ui/Section';
import { Column, Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import { CertificateAmounts } from '../CertificateAmounts';
import { PreviewModal } from '../PreviewModal';
import type { SignaturesByRole } from '../sealCertificate';
import { formatSigningSummary } from '../signingSummary';
import { FurtherPairsSection, WorkPhotos } from './WorkPhotos';

function WorkHeading({ content }: { content: CertificateContent }): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const { title, clientName, siteLabel, address } = content.job;

  return (
    <Column gap="xs">
      <Text variant="overline" color="success">
        {t('Completed {date}', { date: formatDate(content.completedOn, locale) })}
      </Text>
      <Text role="heading" variant="display">
        {title || t('Your job is done')}
      </Text>
      <Text color="textSecondary">{compact([clientName, siteLabel, address]).join(' · ')}</Text>
    </Column>
  );
}

/** Stays above the Sign button, so that the client sees the amounts without scrolling. */
function SignedTotals({ content }: { content: CertificateContent }): ReactNode {
  const locale = useLocale();
  const totals = [getHeadlineTotal(content), ...listBalanceTotals(content).slice(-1)];

  return (
    <Column>
      {formatTotalRows(totals, content.job.currency, locale).map(({ label, amount }) => (
        <Row key={label} accessible canWrap isJustified>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="title">{amount}</Text>
        </Row>
      ))}
    </Column>
  );
}

interface WorkReviewScreenProps {
  content: CertificateContent;
  signatures: SignaturesByRole;
  onSign: (signature: SignatureInput) => void;
}

/** Everything that the client signs for. It shows nothing of the job beyond `content`. */
export function WorkReviewScreen({
  content,
  signatures,
  onSign,
}: WorkReviewScreenProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const [openModal, setOpenModal] = useState<'pad' | 'preview' | null>(null);

  const footer = (
    <>
      {hasAmounts(content) && <SignedTotals content={content} />}
      <Button
        variant="primary"
        icon={PenLine}
        label={t('Sign')}
        onPress={() => setOpenModal('pad')}
      />
    </>
  );

  return (
    <ClientScreen
      title={content.business.businessName}
      subtitle={formatCertificateTitle(content, locale)}
      footer={footer}
    >
      <WorkPhotos content={content} />
      <WorkHeading content={content} />
      <CertificateTextSections
        content={content}
        names={['workSummary', 'outstandingItems', 'warranty']}
        variant="bodyLarge"
      />
      {hasAmounts(content) && (
        <Section title={t('Price')} gap="md">
          <CertificateAmounts content={content} isLarge />
        </Section>
      )}
      <CertificateTextSections content={content} names={['paymentInstructions', 'terms']} />
      <FurtherPairsSection content={content} />
      <Section title={t('What you sign')} gap="md">
        <Text variant="bodyLarge">{content.completionStatement}</Text>
        <Button
          icon={FileText}
          label={t('See every page')}
          onPress={() => setOpenModal('preview')}
        />
      </Section>
      {openModal === 'preview' && (
        <PreviewModal
          content={content}
          signatures={signatures}
          onClose={() => setOpenModal(null)}
        />
      )}
      {openModal === 'pad' && (
        <SignaturePadModal
          role="client"
          summary={formatSigningSummary(content, 'client', locale)}
          defaultSignerName={signatures.client?.signerName ?? content.job.clientName}
          onAccept={onSign}
          onCancel={() => setOpenModal(null)}
        />
      )}
    </ClientScreen>
  );
}
