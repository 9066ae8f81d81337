import { useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactNode, useMemo, useState } from 'react';

import { IssuedCertificateNotices } from '../../common/certificate/CertificateNotices';
import { useJobRecord } from '../../common/job/JobRecordContext';
import { navigateBack } from '../../common/navigation/routes';
import { DocumentView } from '../../common/printing/DocumentView';
import { previewDocument } from '../../common/printing/renderDocument';
import { useDocumentTask } from '../../common/printing/useDocumentTask';
import { SendControls } from '../../common/sharing/SendControls';
import type { OutgoingDocument, OutgoingPdf } from '../../common/sharing/sendDocument';
import {
  type Certificate,
  getCertificateKind,
  getIssueDate,
  type StoredPdf,
} from '../../domain/certificate/certificate';
import { getHeadlineTotal } from '../../domain/certificate/certificateTotals';
import { getHighestVersion, isSuperseded } from '../../domain/certificate/certificateVersions';
import { calculateBrandingChecksum } from '../../domain/profile/branding';
import { formatDate } from '../../domain/time';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/sessionSlice';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { MessageScreen } from '../../ui/MessageScreen';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { createCertificateMessage } from './certificateMessage';
import { CertificateQrModal } from './CertificateQrModal';
import { readIssuedPdf } from './certificateThunks';
import { buildIssuedDocument, createPrintableCertificate } from './printableCertificate';

/** Sends the PDFs that were stored when `certificate` was issued. */
function CertificateSendControls({ certificate }: { certificate: Certificate }): ReactNode {
  const dispatch = useAppDispatch();
  const { payload, printFormat, pdf, textPdf } = certificate;
  const { content } = payload;
  const createOutgoingPdf = (storedPdf: StoredPdf): OutgoingPdf => ({
    byteCount: storedPdf.byteCount,
    loadBytes: () => dispatch(readIssuedPdf(storedPdf)),
  });
  const outgoing: OutgoingDocument = {
    ...createCertificateMessage(payload, printFormat.locale),
    pdfs: { text: createOutgoingPdf(textPdf), email: createOutgoingPdf(pdf) },
    subjects: [
      { purpose: 'copy', contents: [content], totalMinor: getHeadlineTotal(content).amountMinor },
    ],
  };

  return <SendControls outgoing={outgoing} />;
}

/** The preview is drawn with today's branding, and the stored PDFs never change. */
function EarlierBrandingNotice({ certificate }: { certificate: Certificate }): ReactNode {
  const t = useTranslator();
  const { branding } = useAppSelector(selectSettings);
  const checksum = useMemo(() => calculateBrandingChecksum(branding), [branding]);
  if (checksum === certificate.brandingChecksum) return null;
  return (
    <Notice
      tone="info"
      message={t(
        'The PDF that you send keeps its earlier look. Re-issue it for the look shown here.',
      )}
    />
  );
}

function IssuedCertificate({ certificate }: { certificate: Certificate }): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const record = useJobRecord();
  const [isQrOpen, setIsQrOpen] = useState(false);
  // Built once, because each send changes the record and would prepare the pages again.
  const [printable] = useState(() => ({
    ...createPrintableCertificate(record, buildIssuedDocument(certificate, record.signatures)),
    printFormat: certificate.printFormat,
  }));
  const preview = useDocumentTask(previewDocument, printable);
  const { payload } = certificate;
  const header = (
    <Header
      title={
        getCertificateKind(payload.content) === 'workSignOff'
          ? t('Work sign-off')
          : t('Certificate')
      }
      subtitle={t('Version {version} · Issued {date}', {
        version: payload.content.version,
        date: formatDate(getIssueDate(payload), locale),
      })}
      onBack={navigateBack}
      actions={
        <IconButton
          icon={QrCode}
          color="textOnDark"
          accessibilityLabel={t('Show QR code')}
          onPress={() => setIsQrOpen(true)}
        />
      }
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={<CertificateSendControls certificate={certificate} />}
    >
      {isSuperseded(record, certificate) && (
        <Notice
          tone="warning"
          message={t('Replaced by version {version}.', { version: getHighestVersion(record) })}
        />
      )}
      <IssuedCertificateNotices record={record} certificate={certificate} />
      <EarlierBrandingNotice certificate={certificate} />
      <DocumentView task={preview} accessibilityLabel={t('Issued certificate')} />
      {isQrOpen && (
        <CertificateQrModal certificate={certificate} onClose={() => setIsQrOpen(false)} />
      )}
    </Screen>
  );
}

export function IssuedCertificateScreen(): ReactNode {
  const t = useTranslator();
  const { certId } = useLocalSearchParams<{ certId: string }>();
  const certificate = useJobRecord().certificates.find(({ id }) => id === certId);
  if (certificate) return <IssuedCertificate key={certId} certificate={certificate} />;
  return (
    <MessageScreen
      headerTitle={t('Certificate')}
      icon={FileX}
      onBack={navigateBack}
      title={t('Certificate not found')}
      message={t("The job's Certificate tab lists every issued version.")}
    />
  );
}
