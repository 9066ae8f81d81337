import { useState } from 'react';
import type { DeliveryRoute } from '../../domain/approval/delivery';
import { useAppDispatch } from '../../store/hooks';
import { useTranslator } from '../../ui/LocaleContext';
import { type AsyncAction, useAsyncAction } from '../async/useAsyncAction';
import { useJobRecord } from '../job/JobRecordContext';
import { type DeliveryOutcome, recordDelivery } from './recordDelivery';
import { type OutgoingDocument, sendDocument, shareDocument } from './sendDocument';
import type { SendAttempt } from './SendResultNotice';

interface DocumentSending {
  /** One action serves every route, because the platforms reject a concurrent call. */
  sending: AsyncAction<[route: DeliveryRoute]>;
  /** Runs after each send. Run it again after a failure. */
  recording: AsyncAction;
  lastAttempt: SendAttempt | null;
}

/** Sends `outgoing` to the job's client, and records each send that was not cancelled. */
export function useDocumentSending(outgoing: OutgoingDocument): DocumentSending {
  const dispatch = useAppDispatch();
  const t = useTranslator();
  const { job } = useJobRecord();
  const [lastAttempt, setLastAttempt] = useState<SendAttempt | null>(null);
  const [lastOutcome, setLastOutcome] = useState<DeliveryOutcome | null>(null);

  const recording = useAsyncAction((outcome: DeliveryOutcome) => {
    setLastOutcome(outcome);
    return dispatch(recordDelivery(job.id, outgoing.subjects ?? [], outcome));
  });

  const sending = useAsyncAction(async (route: DeliveryRoute) => {
    setLastAttempt(null);
    if (route === 'shareSheet') {
      await dispatch(shareDocument(outgoing));
      return recording.runAction({ route, isConfirmed: false });
    }
    const recipient = route === 'text' ? job.clientPhone : job.clientEmail;
    const result = await dispatch(sendDocument(outgoing, route, recipient));
    setLastAttempt({ channel: route, result });
    if (result === 'cancelled') return;
    recording.runAction({
      route: result === 'shareSheet' ? result : route,
      isConfirmed: result === 'sent',
    });
  }, t('No other app could be opened to send this. Try again.'));

  function retryRecording(): void {
    if (lastOutcome) recording.runAction(lastOutcome);
  }

  return { sending, recording: { ...recording, runAction: retryRecording }, lastAttempt };
}
