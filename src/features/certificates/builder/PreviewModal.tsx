import { type ReactNode, useMemo } from 'react';

import type { CertificateContent } from '../../../domain/certificate';
import { FullScreenModal } from '../../../ui/FullScreenModal';
import { Header } from '../../../ui/Header';
import { Screen } from '../../../ui/Screen';
import { useJobRecord } from '../../jobs/JobRecordContext';
import { DocumentView } from '../../printing/DocumentView';
import { previewDocument } from '../../printing/renderDocument';
import { useDocumentTask } from '../../printing/useDocumentTask';
import { createPrintableCertificate } from '../printableCertificate';
import type { SignaturesByRole } from './useCertificateSignatures';

interface PreviewModalProps {
  content: CertificateContent;
  signatures: SignaturesByRole;
  onClose: () => void;
}

export function PreviewModal({ content, signatures, onClose }: PreviewModalProps): ReactNode {
  const record = useJobRecord();
  const printable = useMemo(
    () =>
      createPrintableCertificate(record, {
        content,
        itemSignatures: record.signatures,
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
        header={<Header title="Preview" subtitle="Pinch to zoom" onBack={onClose} />}
      >
        <DocumentView task={preview} accessibilityLabel="Certificate preview" />
      </Screen>
    </FullScreenModal>
  );
}
