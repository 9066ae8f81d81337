import { type ReactNode, useState } from 'react';
import { Button } from '../../../ui/Button';
import { useTranslator } from '../../../ui/LocaleContext';
import { Notice } from '../../../ui/Notice';
import { Row } from '../../../ui/Stacks';
import { FailedSaveDialog } from './FailedSaveDialog';
import type { SaveQueue } from './useSaveQueue';

/** Mount it while `saveQueue` is paused by a failure. */
export function FailedSaveNotice({ saveQueue }: { saveQueue: SaveQueue }): ReactNode {
  const t = useTranslator();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  if (isDialogOpen) {
    return <FailedSaveDialog saveQueue={saveQueue} onCancel={() => setIsDialogOpen(false)} />;
  }
  return (
    <Notice
      tone="danger"
      title={t('{count, plural, one {# photo is not saved} other {# photos are not saved}}', {
        count: saveQueue.unsavedCount,
      })}
      message={saveQueue.errorMessage ?? ''}
    >
      <Row canWrap>
        <Button canGrow label={t('Discard')} onPress={() => setIsDialogOpen(true)} />
        <Button canGrow variant="primary" label={t('Try again')} onPress={saveQueue.retrySave} />
      </Row>
    </Notice>
  );
}
