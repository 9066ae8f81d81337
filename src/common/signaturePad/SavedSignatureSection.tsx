import { type ReactNode, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/sessionSlice';
import { updateSettings } from '../../store/settingsThunks';
import { Button } from '../../ui/Button';
import { useTranslator } from '../../ui/LocaleContext';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { ConfirmActionDialog } from '../async/ConfirmActionDialog';
import { useAsyncAction } from '../async/useAsyncAction';
import { StrokesImage } from './StrokesImage';

/** Shows and removes the contractor's saved signature. It renders nothing when none is saved. */
export function SavedSignatureSection(): ReactNode {
  const dispatch = useAppDispatch();
  const t = useTranslator();
  const { signerName, savedSignatureSvg } = useAppSelector(selectSettings);
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useAsyncAction(async () => {
    await dispatch(updateSettings({ savedSignatureSvg: null }));
    setIsConfirming(false);
  });
  if (savedSignatureSvg === null) return null;

  return (
    <Section title={t('Saved signature')} gap="sm">
      <StrokesImage signerName={signerName} strokesSvg={savedSignatureSvg} />
      <Text variant="bodyStrong">{signerName}</Text>
      <Button label={t('Remove saved signature')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmActionDialog
          title={t('Remove your saved signature?')}
          message={t(
            'Documents that you have already signed keep it. You can save a new one the next time you sign.',
          )}
          confirmLabel={t('Remove')}
          action={removal}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
