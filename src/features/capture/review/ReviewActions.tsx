import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { useTranslator } from '../../../ui/LocaleContext';
import { Row } from '../../../ui/Stacks';

interface ReviewActionsProps {
  isPending: boolean;
  isNextShotExpected: boolean;
  onRetake: () => void;
  onKeep: () => void;
  onKeepAndNext?: () => void;
}

export function ReviewActions({
  isPending,
  isNextShotExpected,
  onRetake,
  onKeep,
  onKeepAndNext,
}: ReviewActionsProps): ReactNode {
  const t = useTranslator();
  const keep = { icon: Check, label: t('Keep'), isPending, onPress: onKeep };
  const keepAndNext = onKeepAndNext && {
    icon: Camera,
    label: t('Keep and next'),
    isDisabled: isPending,
    onPress: onKeepAndNext,
  };
  const [primaryAction, secondaryAction] =
    keepAndNext && isNextShotExpected ? [keepAndNext, keep] : [keep, keepAndNext];
  return (
    <>
      <Row canWrap>
        <Button
          canGrow
          icon={RotateCcw}
          label={t('Retake')}
          isDisabled={isPending}
          onPress={onRetake}
        />
        {secondaryAction && <Button canGrow {...secondaryAction} />}
      </Row>
      {/* It lies where the shutter was, so a stray tap there never discards the photo. */}
      <Button variant="primary" {...primaryAction} />
    </>
  );
}
