import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import FileBadge from 'lucide-react-native/icons/file-badge';
import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactNode } from 'react';
import { AttachmentList } from '../../../common/attachment/AttachmentList';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getCertificateUrl } from '../../../common/navigation/certificateUrls';
import { findLastDelivery } from '../../../domain/approval/delivery';
import { formatDelivery } from '../../../domain/approval/deliveryText';
import { listSignedPages } from '../../../domain/approval/sealedAttachment';
import type { Certificate } from '../../../domain/certificate/certificate';
import {
  formatCertificateTitle,
  formatVersionLabel,
} from '../../../domain/certificate/certificateText';
import { isSuperseded } from '../../../domain/certificate/certificateVersions';
import { findSignatureBySealHash } from '../../../domain/signature/signatureLookup';
import { formatSignatureMethod } from '../../../domain/signature/signatureText';
import { formatLocalTime } from '../../../domain/time';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { NavigationRow } from '../../../ui/NavigationRow';
import { Section } from '../../../ui/Section';
import { Column } from '../../../ui/Stacks';

function VersionRow({ certificate }: { certificate: Certificate }): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const record = useJobRecord();
  const { content, issuedAtUtc, utcOffsetMinutes, clientSignatureSealHash } = certificate.payload;
  const clientSignature = findSignatureBySealHash(record.signatures, clientSignatureSealHash);
  const [contentHash = ''] = clientSignature?.payload.signedContentHashes ?? [];
  const delivery = findLastDelivery(record, contentHash);
  const versionLabel = formatVersionLabel(record, certificate, locale);
  const isReplaced = isSuperseded(record, certificate);
  const detailLines = compact([
    formatCertificateTitle(content, locale),
    formatLocalTime(issuedAtUtc, utcOffsetMinutes, locale),
    clientSignature && formatSignatureMethod(clientSignature.payload, locale),
    delivery?.purpose === 'copy' && formatDelivery(delivery, locale),
  ]);

  return (
    <Column gap="sm">
      <NavigationRow
        icon={isReplaced ? FileClock : FileBadge}
        label={isReplaced ? t('{versionLabel} (replaced)', { versionLabel }) : versionLabel}
        detail={detailLines.join('\n')}
        onPress={() => router.navigate(getCertificateUrl(record.job.id, certificate.id))}
      />
      {clientSignature && (
        <AttachmentList
          attachments={listSignedPages(record.attachments, clientSignature.payload)}
        />
      )}
    </Column>
  );
}

/** Newest first. */
export function IssuedVersionList(): ReactNode {
  const t = useTranslator();
  const { certificates } = useJobRecord();

  return (
    <Section title={t('Issued versions')}>
      {[...certificates].reverse().map((certificate) => (
        <VersionRow key={certificate.id} certificate={certificate} />
      ))}
    </Section>
  );
}
