import { type ReactNode, useCallback } from 'react';

import type { Photo } from '../../domain/photo/photo';
import { defineMessage, type Message } from '../../domain/text/translation';
import type { SealStatus } from '../../storage/photoOriginal';
import { useAppDispatch } from '../../store/hooks';
import { checkPhotoSeal } from '../../store/photoThunks';
import { Button } from '../../ui/Button';
import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import type { Tone } from '../../ui/theme';
import { useAsyncValue } from '../async/useAsyncValue';

interface SealNotice {
  tone: Tone;
  title: Message;
  message: Message;
}

const NOTICES: Record<SealStatus, SealNotice> = {
  intact: {
    tone: 'success',
    title: defineMessage('Seal intact'),
    message: defineMessage('Photo and stamp are unchanged.'),
  },
  altered: {
    tone: 'danger',
    title: defineMessage('[photo] Altered'),
    message: defineMessage('The photo or its stamp does not match the seal. Do not rely on it.'),
  },
  unreadable: {
    tone: 'danger',
    title: defineMessage('Original unreadable'),
    message: defineMessage(
      'The sealed original is missing or damaged. Keep any backup that has this job.',
    ),
  },
};

const INTACT_IMPORT_NOTICE: SealNotice = {
  tone: 'info',
  title: defineMessage('Unchanged since its import'),
  message: defineMessage('The seal does not show when or where this photo was taken.'),
};

export function SealStatusNotice({ photo }: { photo: Photo }): ReactNode {
  const { filePath, seal, stamp } = photo;
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const check = useAsyncValue(
    useCallback(
      () => dispatch(checkPhotoSeal({ filePath, seal, stamp })),
      [dispatch, filePath, seal, stamp],
    ),
  );
  if (check.status === 'loading') {
    return (
      <Notice tone="neutral" title={t('Checking the seal…')} message={t('Reading the original.')} />
    );
  }
  if (check.status === 'failed') {
    return (
      <Notice tone="danger" message={t('The seal could not be checked.')}>
        <Button label={t('Try again')} onPress={check.retryLoad} />
      </Notice>
    );
  }
  const { tone, title, message } =
    check.value === 'intact' && stamp.importedFile ? INTACT_IMPORT_NOTICE : NOTICES[check.value];
  return <Notice tone={tone} title={t(title)} message={t(message)} />;
}
