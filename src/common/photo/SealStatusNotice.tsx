import { type ComponentProps, type ReactNode, useCallback } from 'react';

import type { Photo } from '../../domain/photo/photo';
import type { SealStatus } from '../../storage/photoOriginal';
import { useAppDispatch } from '../../store/hooks';
import { checkPhotoSeal } from '../../store/photoThunks';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useAsyncValue } from '../async/useAsyncValue';

const NOTICES: Record<SealStatus, ComponentProps<typeof Notice>> = {
  intact: { tone: 'success', title: 'Seal intact', message: 'Photo and stamp are unchanged.' },
  altered: {
    tone: 'danger',
    title: 'Altered',
    message: 'The photo or its stamp does not match the seal. Do not rely on it.',
  },
  unreadable: {
    tone: 'danger',
    title: 'Original unreadable',
    message: 'The sealed original is missing or damaged. Keep any backup that has this job.',
  },
};

export function SealStatusNotice({ photo }: { photo: Photo }): ReactNode {
  const dispatch = useAppDispatch();
  const check = useAsyncValue(
    useCallback(() => dispatch(checkPhotoSeal(photo)), [dispatch, photo]),
  );
  switch (check.status) {
    case 'loading':
      return <Notice tone="neutral" title="Checking the seal…" message="Reading the original." />;
    case 'loaded':
      return <Notice {...NOTICES[check.value]} />;
    case 'failed':
      return (
        <Notice tone="danger" message="The seal could not be checked.">
          <Button label="Try again" onPress={check.retryLoad} />
        </Notice>
      );
  }
}
