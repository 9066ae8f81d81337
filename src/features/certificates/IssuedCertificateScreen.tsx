import { useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import QrCode from 'lucide-react-native/icons/qr-code';
import { type ReactNode, useMemo, useState } from 'react';

import { useJobRecord } from '../../common/job/JobRecordContext';
import { navigateBack } from '../../common/navigation/routes';
import { DocumentView } from '../../common/printing/DocumentView';
import { previewDocument } from '../../common/printing/renderDocument';
import { useDocumentTask } from '../../common/printing/useDocumentTask';
import { SendControls } from '../../common/sharing/SendControls';
import type { OutgoingPdf } from '../../common/sharing/sendDocument';
import type { Certificate, StoredPdf } from '../../domain/certificate/certificate';
import { formatDate, getLocalDate } from '../../domain/time';
import { useAppDispatch } from '../../store/hooks';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { useLocale } from '../../ui/LocaleContext';
import { MessageScreen } from '../../ui/MessageScreen';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { createCertificateMessage } from './certificateMessage';
import { CertificateQrModal } from './CertificateQrModal';
import { readIssuedPdf } from './certificateThunks';
import { buildIssuedDocument, createPrintableCertificate } from './printableCertificate';

/** Shows the sealed content, and sends the PDFs that were stored when it was issued. */
function IssuedCertificate({ certificate }: { certificate: Certificate }): ReactNode {
  const dispatch = useAppDispatch();
  const record = useJobRecord();
  const locale = useLocale();
  const [isQrOpen, setIsQrOpen] = useState(false);
  const printable = useMemo(
    () => ({
      ...createPrintableCertificate(record, buildIssuedDocument(certificate, record.signatures)),
      printFormat: certificate.printFormat,
    }),
    [record, certificate],
  );
  const preview = useDocumentTask(previewDocument, printable);

  const { payload } = certificate;
  const { version } = payload.content;
  const latestVersion = record.certificates.length;
  const issuedOn = formatDate(getLocalDate(payload.issuedAtUtc, payload.utcOffsetMinutes), locale);
  const createOutgoingPdf = (storedPdf: StoredPdf): OutgoingPdf => ({
    byteCount: storedPdf.byteCount,
    loadBytes: () => dispatch(readIssuedPdf(storedPdf)),
  });
  const pdfs = {
    text: createOutgoingPdf(certificate.textPdf),
    email: createOutgoingPdf(certificate.pdf),
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title="Certificate"
          subtitle={`Version ${version} · Issued ${issuedOn}`}
          onBack={navigateBack}
          actions={
            <IconButton
              icon={QrCode}
              color="textOnDark"
              accessibilityLabel="Show QR code"
              onPress={() => setIsQrOpen(true)}
            />
          }
        />
      }
      footer={<SendControls outgoing={{ ...createCertificateMessage(payload), pdfs }} />}
    >
      {version < latestVersion && (
        <Notice tone="warning" message={`Replaced by version ${latestVersion}.`} />
      )}
      <DocumentView task={preview} accessibilityLabel="Issued certificate" />
      {isQrOpen && (
        <CertificateQrModal certificate={certificate} onClose={() => setIsQrOpen(false)} />
      )}
    </Screen>
  );
}

export function IssuedCertificateScreen(): ReactNode {
  const { certId } = useLocalSearchParams<{ certId: string }>();
  const certificate = useJobRecord().certificates.find(({ id }) => id === certId);
  if (certificate) return <IssuedCertificate certificate={certificate} />;
  return (
    <MessageScreen
      headerTitle="Certificate"
      icon={FileX}
      onBack={navigateBack}
      title="Certificate not found"
      message="The job's Certificate tab lists every issued version."
    />
  );
}
