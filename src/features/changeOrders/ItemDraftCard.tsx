import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { DiscardDraftButton } from '../../common/drafts/DiscardDraftButton';
import type { DraftId } from '../../storage/drafts';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Stacks';
import { StatusChip } from '../../ui/StatusChip';
import { Text } from '../../ui/Text';
import type { ItemFormInput } from './form/itemFormInput';

interface ItemDraftCardProps {
  title: string;
  draftId: DraftId;
  draft: ItemFormInput;
  onResume: () => void;
  onDiscarded: () => void;
}

export function ItemDraftCard({
  title,
  draftId,
  draft,
  onResume,
  onDiscarded,
}: ItemDraftCardProps): ReactNode {
  return (
    <Card>
      <StatusChip tone="info" icon={Pencil} label={title} />
      <Text numberOfLines={2}>{draft.description.trim() || 'No description yet'}</Text>
      <Row canWrap>
        <DiscardDraftButton draftId={draftId} onDiscarded={onDiscarded} />
        <Button label="Resume" canGrow onPress={onResume} />
      </Row>
    </Card>
  );
}
