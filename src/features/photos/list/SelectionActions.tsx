import { router } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getSharePhotosUrl } from '../../../common/navigation/photoUrls';
import { MAX_SHARED_PHOTO_COUNT } from '../../../domain/photo/sharedPhoto';
import { useTranslator } from '../../../ui/LocaleContext';
import { Notice } from '../../../ui/Notice';
import { Row } from '../../../ui/Stacks';
import { ToolButton } from '../../../ui/ToolButton';
import { DeletePhotosDialog } from '../DeletePhotosDialog';

interface SelectionActionsProps {
  photoIds: readonly string[];
  onEndSelection: () => void;
}

export function SelectionActions({ photoIds, onEndSelection }: SelectionActionsProps): ReactNode {
  const t = useTranslator();
  const { job } = useJobRecord();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const count = photoIds.length;
  const isOverShareLimit = count > MAX_SHARED_PHOTO_COUNT;
  return (
    <>
      {isOverShareLimit && (
        <Notice
          tone="neutral"
          message={t('Share up to {count} photos at a time.', { count: MAX_SHARED_PHOTO_COUNT })}
        />
      )}
      <Row gap="xs" canWrap>
        <ToolButton icon={X} label={t('Cancel')} onPress={onEndSelection} />
        <ToolButton
          icon={Trash}
          label={t('Delete ({count})', { count })}
          isDisabled={count === 0}
          onPress={() => setIsConfirmingDeletion(true)}
        />
        <ToolButton
          variant="primary"
          icon={Share2}
          label={t('Share ({count})', { count })}
          isDisabled={count === 0 || isOverShareLimit}
          onPress={() => router.navigate(getSharePhotosUrl(job.id, photoIds))}
        />
      </Row>
      {isConfirmingDeletion && (
        <DeletePhotosDialog
          photoIds={photoIds}
          onDeleted={onEndSelection}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
