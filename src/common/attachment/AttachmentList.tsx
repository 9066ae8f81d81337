import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useCallback } from 'react';
import {
  formatAttachmentTitle,
  type SealedAttachment,
} from '../../domain/approval/sealedAttachment';
import { useAppDispatch } from '../../store/hooks';
import { loadImageUri } from '../../store/imageThunks';
import { IconButton } from '../../ui/IconButton';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { ErrorNotice } from '../../ui/Notice';
import { useAsyncAction } from '../async/useAsyncAction';
import { useAsyncValue } from '../async/useAsyncValue';
import { AttachmentRow } from './AttachmentRow';
import { shareAttachment } from './shareAttachment';

interface StoredAttachmentProps {
  attachment: SealedAttachment;
  title: string;
}

function StoredAttachment({ attachment, title }: StoredAttachmentProps): ReactNode {
  const dispatch = useAppDispatch();
  const t = useTranslator();
  const { filePath, payload } = attachment;
  const isImage = payload.mimeType === 'image/jpeg';
  const image = useAsyncValue(
    useCallback(
      async () => (isImage ? dispatch(loadImageUri(filePath)) : null),
      [dispatch, isImage, filePath],
    ),
  );
  const sharing = useAsyncAction(
    () => dispatch(shareAttachment(attachment, title)),
    t('This file could not be shared. Try again.'),
  );

  return (
    <>
      <AttachmentRow
        title={title}
        detail={isImage ? undefined : t('Share this PDF to read it in another app.')}
        imageUri={image.status === 'loaded' ? image.value : null}
        action={
          <IconButton
            icon={Share2}
            accessibilityLabel={t('Share: {title}', { title })}
            onPress={sharing.runAction}
          />
        }
      />
      {image.status === 'failed' && (
        <ErrorNotice
          message={t('This file could not be read. Restoring a backup may repair it.')}
        />
      )}
      <ErrorNotice message={sharing.errorMessage} />
    </>
  );
}

/** Stored pages or screenshots, each of which can be viewed and shared. */
export function AttachmentList({
  attachments,
}: {
  attachments: readonly SealedAttachment[];
}): ReactNode {
  const locale = useLocale();
  return attachments.map((attachment, index) => (
    <StoredAttachment
      key={attachment.id}
      attachment={attachment}
      title={formatAttachmentTitle(attachment, index + 1, locale)}
    />
  ));
}
