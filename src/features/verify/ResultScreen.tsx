import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useCallback } from 'react';
import { TaskProgressBar } from '../../common/async/TaskProgressBar';
import { useAsyncValue } from '../../common/async/useAsyncValue';
import { useTaskMonitor } from '../../common/async/useTaskMonitor';
import { getUserMessage } from '../../domain/errors';
import type { TaskMonitor } from '../../services/TaskMonitor';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { MatchedResult } from './MatchedResult';
import { UnmatchedResult } from './UnmatchedResult';
import { LOCAL_FAULT_MESSAGE } from './verdicts';
import type { VerificationSource } from './Verification';
import type { VerificationThunk } from './verifyClaim';
import { verifyPdf } from './verifyPdf';
import { verifyQrText } from './verifyQrText';

function verifySource(source: VerificationSource, monitor: TaskMonitor): VerificationThunk {
  return source.kind === 'qr'
    ? verifyQrText(source.text, monitor)
    : verifyPdf(source.bytes, monitor);
}

interface ResultScreenProps {
  header: ReactNode;
  source: VerificationSource;
  onCheckAnother: () => void;
}

export function ResultScreen({ header, source, onCheckAnother }: ResultScreenProps): ReactNode {
  const dispatch = useAppDispatch();
  const t = useTranslator();
  const { fraction, createMonitor } = useTaskMonitor();
  const check = useAsyncValue(
    useCallback(
      () => dispatch(verifySource(source, createMonitor())),
      [dispatch, source, createMonitor],
    ),
  );

  if (check.status === 'loading') {
    return (
      <Screen header={header} footer={<Button label={t('Cancel')} onPress={onCheckAnother} />}>
        <TaskProgressBar label={t('Checking the seals')} fraction={fraction} />
      </Screen>
    );
  }

  const footer = (
    <Button variant="primary" icon={ScanLine} label={t('Check another')} onPress={onCheckAnother} />
  );
  if (check.status === 'failed') {
    return (
      <Screen header={header} footer={footer}>
        <Notice
          tone="danger"
          title={t('The check could not finish')}
          message={getUserMessage(check.error, t(LOCAL_FAULT_MESSAGE))}
        >
          <Button label={t('Try again')} onPress={check.retryLoad} />
        </Notice>
      </Screen>
    );
  }

  return check.value.status === 'matched' ? (
    <Screen header={header} footer={footer} isScrollable={false}>
      <MatchedResult verification={check.value} sourceKind={source.kind} />
    </Screen>
  ) : (
    <Screen header={header} footer={footer}>
      <UnmatchedResult verification={check.value} sourceKind={source.kind} />
    </Screen>
  );
}
