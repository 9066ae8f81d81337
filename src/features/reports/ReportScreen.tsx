import { mapValues } from 'es-toolkit';
import type { ReactNode } from 'react';

import { navigateBack } from '../../common/navigation/routes';
import { DocumentView } from '../../common/printing/DocumentView';
import { printDocument } from '../../common/printing/printDocument';
import { useDocumentTask } from '../../common/printing/useDocumentTask';
import { SendControls } from '../../common/sharing/SendControls';
import type { OutgoingPdf } from '../../common/sharing/sendDocument';
import type { Bytes } from '../../domain/bytes';
import { formatCount } from '../../domain/text/countText';
import { Header } from '../../ui/Header';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import type { Report } from './Report';

function createOutgoingPdf(pdfBytes: Bytes): OutgoingPdf {
  return { byteCount: pdfBytes.length, loadBytes: () => Promise.resolve(pdfBytes) };
}

interface ReportScreenProps {
  title: string;
  subtitle: string;
  /** Must be memoized. */
  report: Report;
}

/** Prints `report`, then shows it above the sending controls. */
export function ReportScreen({ title, subtitle, report }: ReportScreenProps): ReactNode {
  const printing = useDocumentTask(printDocument, report);
  const printed = printing.status === 'loaded' ? printing.value : null;
  const pdfs = printed && mapValues(printed.pdfBytes, createOutgoingPdf);
  const unreadableCount = printed?.unreadablePhotoIds.length ?? 0;
  return (
    <Screen
      isScrollable={false}
      header={<Header title={title} subtitle={subtitle} onBack={navigateBack} />}
      footer={pdfs && <SendControls outgoing={{ ...report.message, pdfs }} />}
    >
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(unreadableCount, 'photo')} could not be read. Everything else is included.`}
        />
      )}
      <DocumentView task={printing} accessibilityLabel={`${title} preview`} />
    </Screen>
  );
}
