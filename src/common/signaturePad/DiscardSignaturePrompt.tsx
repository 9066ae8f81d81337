import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { Row } from '../../ui/Stacks';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';

const QUESTION = 'Discard this signature?';

interface DiscardSignaturePromptProps {
  onDiscard: () => void;
  onKeep: () => void;
}

/** Inline rather than a dialog, because iOS cannot dismiss two nested modals at once. */
export function DiscardSignaturePrompt({
  onDiscard,
  onKeep,
}: DiscardSignaturePromptProps): ReactNode {
  useAnnouncement(QUESTION);
  return (
    <>
      <Text role="heading" variant="heading">
        {QUESTION}
      </Text>
      <Row canWrap>
        <Button variant="danger" label="Discard" canGrow onPress={onDiscard} />
        <Button variant="primary" label="Keep signing" canGrow onPress={onKeep} />
      </Row>
    </>
  );
}
