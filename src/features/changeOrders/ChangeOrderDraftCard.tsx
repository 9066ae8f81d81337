import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { DiscardDraftButton } from '../../common/drafts/DiscardDraftButton';
import type { DraftId } from '../../storage/drafts';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useTranslator } from '../../ui/LocaleContext';
import { Row } from '../../ui/Stacks';
import { StatusChip } from '../../ui/StatusChip';
import { Text } from '../../ui/Text';
import type { ChangeOrderFormInput } from './form/changeOrderFormInput';

interface ChangeOrderDraftCardProps {
  title: string;
  draftId: DraftId;
  draft: ChangeOrderFormInput;
  onResume: () => void;
  onDiscarded: () => void;
}

export function ChangeOrderDraftCard({
  title,
  draftId,
  draft,
  onResume,
  onDiscarded,
}: ChangeOrderDraftCardProps): ReactNode {
  const t = useTranslator();
  return (
    <Card>
      <StatusChip tone="info" icon={Pencil} label={title} />
      <Text numberOfLines={2}>{draft.description.trim() || t('No description yet')}</Text>
      <Row canWrap>
        <DiscardDraftButton draftId={draftId} onDiscarded={onDiscarded} />
        <Button label={t('Resume')} canGrow onPress={onResume} />
      </Row>
    </Card>
  );
}
