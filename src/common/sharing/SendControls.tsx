import type { ReactNode } from 'react';
import { isWithinLimit } from '../../domain/pdf/pdfBudget';
import { Button } from '../../ui/Button';
import { useTranslator } from '../../ui/LocaleContext';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stacks';
import { useJobRecord } from '../job/JobRecordContext';
import { RecipientRow } from './RecipientRow';
import type { OutgoingDocument } from './sendDocument';
import { SendResultNotice } from './SendResultNotice';
import { useDocumentSending } from './useDocumentSending';

/** The footer that sends any of a job's documents to its client. */
export function SendControls({ outgoing }: { outgoing: OutgoingDocument }): ReactNode {
  const t = useTranslator();
  const { job } = useJobRecord();
  const { sending, recording, lastAttempt, deliveryIds } = useDocumentSending(outgoing);
  const { pdfs } = outgoing;
  const canText = isWithinLimit(pdfs.text.byteCount, 'text');
  const isTextPrimary = canText && job.clientPhone !== '';
  const isBusy = sending.isPending || recording.isPending;

  return (
    <>
      <ErrorNotice message={sending.errorMessage} />
      {recording.errorMessage === null ? (
        lastAttempt && !isBusy && <SendResultNotice {...lastAttempt} deliveryIds={deliveryIds} />
      ) : (
        <Notice
          tone="danger"
          title={t('This send is not on record')}
          message={recording.errorMessage}
        >
          <Button label={t('Record it')} onPress={recording.runAction} />
        </Notice>
      )}
      <RecipientRow channel="text" recipient={job.clientPhone} byteCount={pdfs.text.byteCount} />
      <RecipientRow channel="email" recipient={job.clientEmail} byteCount={pdfs.email.byteCount} />
      <Row canWrap>
        <Button
          canGrow
          variant={isTextPrimary ? 'primary' : 'secondary'}
          label={t('[verb] Text')}
          isDisabled={!canText || isBusy}
          onPress={() => sending.runAction('text')}
        />
        <Button
          canGrow
          variant={isTextPrimary ? 'secondary' : 'primary'}
          label={t('[verb] E-mail')}
          isDisabled={isBusy}
          onPress={() => sending.runAction('email')}
        />
        <Button
          canGrow
          label={t('Share')}
          isDisabled={isBusy}
          onPress={() => sending.runAction('shareSheet')}
        />
      </Row>
    </>
  );
}
