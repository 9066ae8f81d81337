import type { ReactNode } from 'react';

import { Button } from '../../ui/Button';
import { useTranslator } from '../../ui/LocaleContext';
import { Column } from '../../ui/Stacks';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface DiscardSignaturePromptProps {
  onDiscard: () => void;
  onKeep: () => void;
}

/** Inline rather than a dialog, because iOS cannot dismiss two nested modals at once. */
export function DiscardSignaturePrompt({
  onDiscard,
  onKeep,
}: DiscardSignaturePromptProps): ReactNode {
  const t = useTranslator();
  const question = t('Discard this signature?');
  useAnnouncement(question);
  return (
    <>
      <Column isFlexible>
        <Text role="heading" variant="heading">
          {question}
        </Text>
      </Column>
      <Button variant="danger" label={t('Discard')} onPress={onDiscard} />
      <Button variant="primary" label={t('Keep signing')} onPress={onKeep} />
    </>
  );
}
