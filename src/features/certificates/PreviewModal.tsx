import { type ReactNode, useMemo } from 'react';
import { useJobRecord } from '../../common/job/JobRecordContext';
import { DocumentView } from '../../common/printing/DocumentView';
import { previewDocument } from '../../common/printing/renderDocument';
import { useDocumentTask } from '../../common/printing/useDocumentTask';
import type { CertificateContent } from '../../domain/certificate/certificate';
import { FullScreenModal } from '../../ui/FullScreenModal';
import { Header } from '../../ui/Header';
import { useTranslator } from '../../ui/LocaleContext';
import { Screen } from '../../ui/Screen';
import { createPrintableCertificate } from './printableCertificate';
import type { SignaturesByRole } from './sealCertificate';

interface PreviewModalProps {
  content: CertificateContent;
  signatures: SignaturesByRole;
  onClose: () => void;
}

export function PreviewModal({ content, signatures, onClose }: PreviewModalProps): ReactNode {
  const t = useTranslator();
  const record = useJobRecord();
  const printable = useMemo(
    () =>
      createPrintableCertificate(record, {
        content,
        changeOrderSignatures: record.signatures,
        contractorSignature: signatures.contractor,
        clientSignature: signatures.client,
        issue: null,
      }),
    [record, content, signatures],
  );
  const preview = useDocumentTask(previewDocument, printable);
  return (
    <FullScreenModal onClose={onClose}>
      <Screen
        isScrollable={false}
        header={<Header title={t('Preview')} subtitle={t('Pinch to zoom')} onBack={onClose} />}
      >
        <DocumentView task={preview} accessibilityLabel={t('Certificate preview')} />
      </Screen>
    </FullScreenModal>
  );
}
