import { type ReactNode, useState } from 'react';

import { type Channel, isWithinLimit } from '../../domain/pdf/pdfBudget';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/Notice';
import { Row } from '../../ui/Stacks';
import { useAsyncAction } from '../async/useAsyncAction';
import { useJobRecord } from '../job/JobRecordContext';
import { RecipientRow } from './RecipientRow';
import { type OutgoingDocument, sendDocument, shareDocument } from './sendDocument';
import { type SendAttempt, SendResultNotice } from './SendResultNotice';

const FAILURE_MESSAGE = 'No other app could be opened to send this. Try again.';

/** The footer that sends any of a job's documents to its client. */
export function SendControls({ outgoing }: { outgoing: OutgoingDocument }): ReactNode {
  const dispatch = useAppDispatch();
  const { job } = useJobRecord();
  const [lastAttempt, setLastAttempt] = useState<SendAttempt | null>(null);
  const { pdfs } = outgoing;
  const recipients = { text: job.clientPhone, email: job.clientEmail };
  const canText = isWithinLimit(pdfs.text.byteCount, 'text');
  const isTextPrimary = canText && job.clientPhone !== '';

  // One action serves all three buttons, because the platforms reject a concurrent call.
  const sending = useAsyncAction(async (target: Channel | 'shareSheet') => {
    setLastAttempt(null);
    if (target === 'shareSheet') return dispatch(shareDocument(outgoing));
    const result = await dispatch(sendDocument(outgoing, target, recipients[target]));
    setLastAttempt({ channel: target, result });
  }, FAILURE_MESSAGE);

  return (
    <>
      <ErrorNotice message={sending.errorMessage} />
      {lastAttempt && <SendResultNotice {...lastAttempt} />}
      <RecipientRow channel="text" recipient={recipients.text} byteCount={pdfs.text.byteCount} />
      <RecipientRow channel="email" recipient={recipients.email} byteCount={pdfs.email.byteCount} />
      <Row canWrap>
        <Button
          canGrow
          variant={isTextPrimary ? 'primary' : 'secondary'}
          label="Text"
          isDisabled={!canText || sending.isPending}
          onPress={() => sending.runAction('text')}
        />
        <Button
          canGrow
          variant={isTextPrimary ? 'secondary' : 'primary'}
          label="E-mail"
          isDisabled={sending.isPending}
          onPress={() => sending.runAction('email')}
        />
        <Button
          canGrow
          label="Share"
          isDisabled={sending.isPending}
          onPress={() => sending.runAction('shareSheet')}
        />
      </Row>
    </>
  );
}
