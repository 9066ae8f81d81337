import type { ReactNode } from 'react';
import { useAsyncAction } from '../../common/async/useAsyncAction';
import type { Photo } from '../../domain/photo/photo';
import { useAppDispatch } from '../../store/hooks';
import { saveCurrentAfter } from '../../store/photoThunks';
import { Button } from '../../ui/Button';
import { useTranslator } from '../../ui/LocaleContext';
import { ErrorNotice } from '../../ui/Notice';

interface MakeCurrentButtonProps {
  /** An After photo other than its pair's current one. */
  photo: Photo;
  onSaved?: () => void;
}

export function MakeCurrentButton({ photo, onSaved }: MakeCurrentButtonProps): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { runAction, isPending, errorMessage } = useAsyncAction(async () => {
    await dispatch(saveCurrentAfter(photo.stamp.jobId, photo.id));
    onSaved?.();
  });
  return (
    <>
      <ErrorNotice message={errorMessage} />
      <Button label={t('Use this After')} isPending={isPending} onPress={runAction} />
    </>
  );
}
