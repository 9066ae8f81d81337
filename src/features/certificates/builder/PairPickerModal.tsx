import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { CaptionedPhotoRow } from '../../../common/certificate/CaptionedPhotoRow';
import type { CompletePhotoPair } from '../../../domain/photo/photoPair';
import { Card } from '../../../ui/Card';
import { FullScreenModal } from '../../../ui/FullScreenModal';
import { Header } from '../../../ui/Header';
import { List } from '../../../ui/List';
import { useTranslator } from '../../../ui/LocaleContext';
import { Screen } from '../../../ui/Screen';
import { SelectionRow } from '../../../ui/SelectionRow';

interface PairPickerModalProps {
  title: string;
  role: 'radio' | 'checkbox';
  pairs: readonly CompletePhotoPair[];
  selectedPairIds: readonly string[];
  footer?: ReactNode;
  onPressPair: (pairId: string) => void;
  onClose: () => void;
}

export function PairPickerModal({
  title,
  role,
  pairs,
  selectedPairIds,
  footer,
  onPressPair,
  onClose,
}: PairPickerModalProps): ReactNode {
  const t = useTranslator();

  return (
    <FullScreenModal onClose={onClose}>
      <Screen
        header={<Header title={title} onBack={onClose} />}
        footer={footer}
        isScrollable={false}
      >
        <List
          items={pairs}
          getKey={({ id }) => id}
          renderItem={({ id, numberText, before, after }) => (
            <Card>
              <SelectionRow
                role={role}
                label={t('Pair {number}', { number: numberText })}
                isSelected={selectedPairIds.includes(id)}
                onPress={() => onPressPair(id)}
              />
              <Pressable accessible={false} onPress={() => onPressPair(id)}>
                <CaptionedPhotoRow photos={[before, after]} />
              </Pressable>
            </Card>
          )}
        />
      </Screen>
    </FullScreenModal>
  );
}
