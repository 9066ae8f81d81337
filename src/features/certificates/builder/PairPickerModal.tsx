import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import {
  type CompletePhotoPair,
  isPairComplete,
  listPhotoPairs,
} from '../../../domain/photo/photoPair';
import { Card } from '../../../ui/Card';
import { FullScreenModal } from '../../../ui/FullScreenModal';
import { Header } from '../../../ui/Header';
import { Icon } from '../../../ui/Icon';
import { List } from '../../../ui/List';
import { Screen } from '../../../ui/Screen';
import { Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { PairThumbnails } from './PairThumbnails';

interface PairPickerModalProps {
  selectedPairId: string;
  onSelect: (pair: CompletePhotoPair) => void;
  onClose: () => void;
}

/** Lists the complete pairs under the numbers that they have among all pairs. */
export function PairPickerModal({
  selectedPairId,
  onSelect,
  onClose,
}: PairPickerModalProps): ReactNode {
  const options = listPhotoPairs(useJobRecord().photos).flatMap((pair, index) =>
    isPairComplete(pair) ? { pair, label: `Pair ${index + 1}` } : [],
  );
  return (
    <FullScreenModal onClose={onClose}>
      <Screen header={<Header title="Choose a pair" onBack={onClose} />} isScrollable={false}>
        <List
          items={options}
          getKey={({ pair }) => pair.id}
          renderItem={({ pair, label }) => (
            <Touchable
              role="radio"
              accessibilityLabel={label}
              accessibilityHint={pair.before.caption}
              aria-checked={pair.id === selectedPairId}
              onPress={() => onSelect(pair)}
            >
              <Card>
                <Row>
                  <Icon icon={pair.id === selectedPairId ? CircleCheck : Circle} />
                  <Text variant="heading">{label}</Text>
                </Row>
                <PairThumbnails pair={pair} />
              </Card>
            </Touchable>
          )}
        />
      </Screen>
    </FullScreenModal>
  );
}
