import { type ReactNode, useState } from 'react';
import { useForegroundTimeMs } from '../../common/backup/useForegroundTimeMs';
import { type BackupSet, isPassphraseCheckDue } from '../../domain/backup/backupSet';
import { Button } from '../../ui/Button';
import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { PassphraseCheckDialog } from './PassphraseCheckDialog';

interface PassphraseReminderProps {
  backupSet: BackupSet;
  onForgotten: () => void;
}

/** Renders nothing until the passphrase has gone untyped for months. It never blocks a backup. */
export function PassphraseReminder({ backupSet, onForgotten }: PassphraseReminderProps): ReactNode {
  const t = useTranslator();
  const timeMs = useForegroundTimeMs();
  const [step, setStep] = useState<'due' | 'checking' | 'confirmed'>('due');
  if (step === 'confirmed') {
    return <Notice tone="success" message={t('That is the right passphrase.')} />;
  }
  if (!isPassphraseCheckDue(backupSet, timeMs)) return null;
  return (
    <Notice
      tone="warning"
      title={t('Do you still know your passphrase?')}
      message={t('Without it, your backup cannot be restored.')}
    >
      <Button label={t('Check your passphrase')} onPress={() => setStep('checking')} />
      {step === 'checking' && (
        <PassphraseCheckDialog
          onConfirmed={() => setStep('confirmed')}
          onForgotten={onForgotten}
          onCancel={() => setStep('due')}
        />
      )}
    </Notice>
  );
}
