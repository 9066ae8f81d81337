import type { ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/sessionSlice';
import { updateSettings } from '../../store/settingsThunks';
import { useTranslator } from '../../ui/LocaleContext';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { ConfirmActionButton } from '../async/ConfirmActionButton';
import { StrokesImage } from './StrokesImage';

/** Shows and removes the contractor's saved signature. It renders nothing when none is saved. */
export function SavedSignatureSection(): ReactNode {
  const dispatch = useAppDispatch();
  const t = useTranslator();
  const { signerName, savedSignatureSvg } = useAppSelector(selectSettings);

  if (savedSignatureSvg === null) return null;

  return (
    <Section title={t('Saved signature')} gap="sm">
      <StrokesImage signerName={signerName} strokesSvg={savedSignatureSvg} />
      <Text variant="bodyStrong">{signerName}</Text>
      <ConfirmActionButton
        label={t('Remove saved signature')}
        title={t('Remove your saved signature?')}
        message={t(
          'Documents that you have already signed keep it. You can save a new one the next time you sign.',
        )}
        confirmLabel={t('Remove')}
        onConfirm={() => dispatch(updateSettings({ savedSignatureSvg: null }))}
      />
    </Section>
  );
}
