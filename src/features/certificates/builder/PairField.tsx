import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { listCompletePairs } from '../../../domain/certificate/certificatePhotos';
import type { CompletePhotoPair } from '../../../domain/photo/photoPair';
import { Button } from '../../../ui/Button';
import { PairPickerModal } from './PairPickerModal';
import { PairThumbnails } from './PairThumbnails';

interface PairFieldProps {
  value: CompletePhotoPair;
  onChange: (pair: CompletePhotoPair) => void;
}

export function PairField({ value, onChange }: PairFieldProps): ReactNode {
  const record = useJobRecord();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectPair(pair: CompletePhotoPair): void {
    setIsPickerOpen(false);
    onChange(pair);
  }

  return (
    <>
      <PairThumbnails pair={value} />
      {listCompletePairs(record).length > 1 && (
        <Button icon={Images} label="Choose another pair" onPress={() => setIsPickerOpen(true)} />
      )}
      {isPickerOpen && (
        <PairPickerModal
          selectedPairId={value.id}
          onSelect={selectPair}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
