import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import type { ClockConflict } from '../../domain/signature/clockConflict';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { useTranslator } from '../../ui/LocaleContext';
import { Screen } from '../../ui/Screen';
import { useJobRecord } from '../job/JobRecordContext';
import { navigateBack } from '../navigation/routes';
import { checkClock } from './checkClock';
import { useClockMessage } from './useClockMessage';

interface ClockQuestionProps {
  conflict: ClockConflict;
  onConfirm: () => void;
}

/** A screen and not a dialog, because iOS can drop a modal that opens while its route slides in. */
function ClockQuestion({ conflict, onConfirm }: ClockQuestionProps): ReactNode {
  const t = useTranslator();
  const message = useClockMessage(conflict);
  return (
    <Screen
      header={<Header title={t('Signature')} onBack={navigateBack} />}
      footer={<Button label={t('The clock is right')} onPress={onConfirm} />}
    >
      <EmptyState icon={Clock} title={t("Is this phone's clock right?")} message={message} />
    </Screen>
  );
}

/** Mounts `children` only after asking about a clock that is behind. */
export function ClockGate({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const record = useJobRecord();
  const [conflict, setConflict] = useState(() => dispatch(checkClock(record)));
  return conflict ? (
    <ClockQuestion conflict={conflict} onConfirm={() => setConflict(null)} />
  ) : (
    children
  );
}
