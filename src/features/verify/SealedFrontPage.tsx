import type { ReactNode } from 'react';
import { AttachmentList } from '../../common/attachment/AttachmentList';
import { CaptionedPhotoRow } from '../../common/certificate/CaptionedPhotoRow';
import { CertificateTextSections } from '../../common/certificate/CertificateTextSections';
import { SignatureImage } from '../../common/signaturePad/SignatureImage';
import { listSignedPages } from '../../domain/approval/sealedAttachment';
import { listFrontPagePhotos, resolveSnapshots } from '../../domain/certificate/certificatePhotos';
import type { JobRecord } from '../../domain/job/jobRecord';
import { indexById } from '../../domain/job/recordEntries';
import { findSignatureBySealHash } from '../../domain/signature/signatureLookup';
import { DetailList } from '../../ui/DetailList';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import type { StoredCertificate } from './Verification';
import {
  listContractorDetails,
  listJobDetails,
  listSealDetails,
  listSummaryDetails,
} from './verificationDetails';

interface SignatureSectionProps {
  title: string;
  record: JobRecord;
  sealHash: string;
}

function SealedSignatureSection({ title, record, sealHash }: SignatureSectionProps): ReactNode {
  const signature = findSignatureBySealHash(record.signatures, sealHash)?.payload;
  if (!signature) return null;

  return (
    <Section title={title} gap="sm">
      <SignatureImage signature={signature} />
      <AttachmentList attachments={listSignedPages(record.attachments, signature)} />
    </Section>
  );
}

/** Every sealed fact of a certificate, except those in `listSealedEntries`. */
export function SealedFrontPage({ record, certificate }: StoredCertificate): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const { content, contractorSignatureSealHash, clientSignatureSealHash } = certificate.payload;

  return (
    <>
      <Section title={t('What was sealed')}>
        <DetailList
          details={[...listSummaryDetails(certificate, locale), ...listJobDetails(content, locale)]}
        />
      </Section>
      <CaptionedPhotoRow
        photos={resolveSnapshots(indexById(record.photos), listFrontPagePhotos(content))}
      />
      <Section title={t('Contractor')}>
        <DetailList
          details={[
            ...listContractorDetails(content, locale),
            ...listSealDetails(certificate, locale),
          ]}
        />
      </Section>
      <CertificateTextSections
        content={content}
        names={['workSummary', 'warranty', 'outstandingItems', 'paymentInstructions', 'terms']}
      />
      <Section title={t('Statement')} gap="sm">
        <Text>{content.completionStatement}</Text>
      </Section>
      <SealedSignatureSection
        title={t('Contractor signature')}
        record={record}
        sealHash={contractorSignatureSealHash}
      />
      <SealedSignatureSection
        title={t('Client signature')}
        record={record}
        sealHash={clientSignatureSealHash}
      />
    </>
  );
}
