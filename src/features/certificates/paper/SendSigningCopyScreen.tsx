import { type ReactNode, useState } from 'react';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useLocaleInfo } from '../../../common/locale/localeHooks';
import type { Report } from '../../../common/sharing/Report';
import { ReportScreen } from '../../../common/sharing/ReportScreen';
import { getHeadlineTotal } from '../../../domain/certificate/certificateTotals';
import type { SigningCopy } from '../../../domain/certificate/signingCopies';
import type { JobRecord } from '../../../domain/job/jobRecord';
import { useTranslator } from '../../../ui/LocaleContext';
import { createSigningCopyMessage } from '../certificateMessage';
import { createPrintableCertificate } from '../printableCertificate';
import { SigningCopyRoute } from './SigningCopyRoute';

function createSigningCopyReport(
  record: JobRecord,
  { content, contractorSignature }: SigningCopy,
  phoneLocale: string,
): Report {
  return {
    ...createPrintableCertificate(record, {
      content,
      changeOrderSignatures: record.signatures,
      contractorSignature: contractorSignature.payload,
      clientSignature: null,
      issue: null,
    }),
    message: createSigningCopyMessage(content, phoneLocale),
    subjects: [
      {
        purpose: 'approval',
        contents: [content],
        totalMinor: getHeadlineTotal(content).amountMinor,
      },
    ],
  };
}

function SigningCopyReport({ signingCopy }: { signingCopy: SigningCopy }): ReactNode {
  const t = useTranslator();
  const record = useJobRecord();
  const { locale } = useLocaleInfo();
  const [report] = useState(() => createSigningCopyReport(record, signingCopy, locale));

  return (
    <ReportScreen
      title={t('Sign on paper')}
      subtitle={t('Send it for the client to sign')}
      report={report}
    />
  );
}

export function SendSigningCopyScreen(): ReactNode {
  return (
    <SigningCopyRoute>
      {(signingCopy) => <SigningCopyReport signingCopy={signingCopy} />}
    </SigningCopyRoute>
  );
}
