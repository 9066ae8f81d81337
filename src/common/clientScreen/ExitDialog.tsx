import type { ReactNode } from 'react';

import { getTranslator } from '../../domain/text/translation';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useTranslator } from '../../ui/LocaleContext';
import { Text } from '../../ui/Text';

interface ExitDialogProps {
  clientLocale: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Addresses the client in `clientLocale`. Only the contractor's button is in the app's language. */
export function ExitDialog({ clientLocale, onConfirm, onCancel }: ExitDialogProps): ReactNode {
  const t = getTranslator(clientLocale);
  return (
    <Dialog title={t('Please return the phone')} onClose={onCancel}>
      <Text>{t('The next screen is for the contractor.')}</Text>
      <ContractorButton onPress={onConfirm} />
      <Button variant="primary" label={t('Stay here')} onPress={onCancel} />
    </Dialog>
  );
}

function ContractorButton({ onPress }: { onPress: () => void }): ReactNode {
  const t = useTranslator();
  return <Button label={t('I am the contractor')} onPress={onPress} />;
}
