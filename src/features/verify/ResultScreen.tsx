import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useCallback } from 'react';

import { TaskProgressBar } from '../../common/async/TaskProgressBar';
import { useAsyncValue } from '../../common/async/useAsyncValue';
import { useTaskMonitor } from '../../common/async/useTaskMonitor';
import { getUserMessage } from '../../domain/errors';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { MatchedResult } from './MatchedResult';
import { UnmatchedResult } from './UnmatchedResult';
import { verifyQrText } from './verifyQrText';

const FAILURE_MESSAGE = 'The fault is on this phone and says nothing about the paper.';

interface ResultScreenProps {
  header: ReactNode;
  qrText: string;
  onScanAnother: () => void;
}

export function ResultScreen({ header, qrText, onScanAnother }: ResultScreenProps): ReactNode {
  const dispatch = useAppDispatch();
  const { fraction, createMonitor } = useTaskMonitor();
  const check = useAsyncValue(
    useCallback(
      () => dispatch(verifyQrText(qrText, createMonitor())),
      [dispatch, qrText, createMonitor],
    ),
  );

  if (check.status === 'loading') {
    return (
      <Screen header={header} footer={<Button label="Cancel" onPress={onScanAnother} />}>
        <TaskProgressBar label="Checking the seals" fraction={fraction} />
      </Screen>
    );
  }

  const footer = (
    <Button variant="primary" icon={ScanLine} label="Scan another" onPress={onScanAnother} />
  );
  if (check.status === 'failed') {
    return (
      <Screen header={header} footer={footer}>
        <Notice
          tone="danger"
          title="The check could not finish"
          message={getUserMessage(check.error, FAILURE_MESSAGE)}
        >
          <Button label="Try again" onPress={check.retryLoad} />
        </Notice>
      </Screen>
    );
  }
  return check.value.status === 'matched' ? (
    <Screen header={header} footer={footer} isScrollable={false}>
      <MatchedResult verification={check.value} />
    </Screen>
  ) : (
    <Screen header={header} footer={footer}>
      <UnmatchedResult verification={check.value} />
    </Screen>
  );
}
