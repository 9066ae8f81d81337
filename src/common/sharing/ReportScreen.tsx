import { mapValues } from 'es-toolkit';
import type { ReactNode } from 'react';

import type { Bytes } from '../../domain/bytes';
import { Header } from '../../ui/Header';
import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { navigateBack } from '../navigation/routes';
import { DocumentView } from '../printing/DocumentView';
import { printDocument } from '../printing/printDocument';
import { useDocumentTask } from '../printing/useDocumentTask';
import type { Report } from './Report';
import { SendControls } from './SendControls';
import type { OutgoingPdf } from './sendDocument';

function createOutgoingPdf(pdfBytes: Bytes): OutgoingPdf {
  return { byteCount: pdfBytes.length, loadBytes: () => Promise.resolve(pdfBytes) };
}

interface ReportScreenProps {
  title: string;
  subtitle: string;
  /** Must keep its identity when a send changes the job, or it is printed again. */
  report: Report;
  /** Controls that are shown above the pages. */
  children?: ReactNode;
}

/** Prints `report`, then shows it above the sending controls. */
export function ReportScreen({ title, subtitle, report, children }: ReportScreenProps): ReactNode {
  const t = useTranslator();
  const printing = useDocumentTask(printDocument, report);
  const printed = printing.status === 'loaded' ? printing.value : null;
  const pdfs = printed && mapValues(printed.pdfBytes, createOutgoingPdf);
  const unreadableCount = printed?.unreadablePhotoIds.length ?? 0;
  return (
    <Screen
      isScrollable={false}
      header={<Header title={title} subtitle={subtitle} onBack={navigateBack} />}
      footer={
        pdfs && <SendControls outgoing={{ ...report.message, pdfs, subjects: report.subjects }} />
      }
    >
      {children}
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          message={t(
            '{count, plural, one {# photo} other {# photos}} could not be read. Everything else is included.',
            { count: unreadableCount },
          )}
        />
      )}
      <DocumentView task={printing} accessibilityLabel={t('{title} preview', { title })} />
    </Screen>
  );
}
