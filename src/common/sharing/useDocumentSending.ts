import { once } from 'es-toolkit';
import { useState } from 'react';
import type { DeliveryRoute } from '../../domain/approval/delivery';
import { useServices } from '../../services/ServicesContext';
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
  /** The deliveries that the last attempt recorded. */
  deliveryIds: string[];
}

/** Sends `outgoing` to the job's client, and records each send that was not cancelled. */
export function useDocumentSending(outgoing: OutgoingDocument): DocumentSending {
  const dispatch = useAppDispatch();
  const t = useTranslator();
  const { system } = useServices();
  const { job } = useJobRecord();
  const [lastAttempt, setLastAttempt] = useState<SendAttempt | null>(null);
  const [lastOutcome, setLastOutcome] = useState<DeliveryOutcome | null>(null);
  const [deliveryIds, setDeliveryIds] = useState<string[]>([]);

  const recording = useAsyncAction(async (outcome: DeliveryOutcome) => {
    setLastOutcome(outcome);
    setDeliveryIds(await dispatch(recordDelivery(job.id, outgoing.subjects ?? [], outcome)));
  });

  /** Resolves null when the user cancelled. */
  async function openRoute(route: DeliveryRoute): Promise<DeliveryOutcome | null> {
    if (route === 'shareSheet') {
      await dispatch(shareDocument(outgoing));
      setLastAttempt({ route, result: 'unknown' });
      return { route, isConfirmed: false };
    }
    const recipient = route === 'text' ? job.clientPhone : job.clientEmail;
    const result = await dispatch(sendDocument(outgoing, route, recipient));
    setLastAttempt({ route, result });
    if (result === 'cancelled') return null;
    return { route: result === 'shareSheet' ? result : route, isConfirmed: result === 'sent' };
  }

  const sending = useAsyncAction(async (route: DeliveryRoute) => {
    setLastAttempt(null);
    setDeliveryIds([]);
    const recordOnce = once(recording.runAction);
    // Android can end this process while the other app is in front, so the record cannot wait.
    const unsubscribe = system.watchForeground((isForeground) => {
      if (!isForeground) recordOnce({ route, isConfirmed: false });
    });
    const outcome = await openRoute(route).finally(unsubscribe);
    if (outcome) recordOnce(outcome);
  }, t('No other app could be opened to send this. Try again.'));

  function retryRecording(): void {
    if (lastOutcome) recording.runAction(lastOutcome);
  }

  return {
    sending,
    recording: { ...recording, runAction: retryRecording },
    lastAttempt,
    deliveryIds,
  };
}
