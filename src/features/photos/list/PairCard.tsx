import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Images from 'lucide-react-native/icons/images';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';

import { getAfterCaptureUrl } from '../../../common/navigation/captureUrls';
import { getPairUrl } from '../../../common/navigation/photoUrls';
import type { PhotoPair } from '../../../domain/photo/photoPair';
import { formatCount } from '../../../domain/text/countText';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import { PhotoTile } from './PhotoTile';
import { ShootAfterTile } from './ShootAfterTile';

interface PairCardProps {
  pair: PhotoPair;
  /** Counts from 1, in the order of the job's Before photos. */
  pairNumber: number;
  /** True for the newest pair that has no After photo. */
  isNextToShoot: boolean;
}

export function PairCard({ pair, pairNumber, isNextToShoot }: PairCardProps): ReactNode {
  const { before, after, earlierAfters } = pair;

  function openCamera(): void {
    router.navigate(getAfterCaptureUrl(before.stamp.jobId, pair.id));
  }

  return (
    <Card>
      <Row isJustified>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {before.caption || `Pair ${pairNumber}`}
        </Text>
        {after && (
          <IconButton
            icon={Share2}
            accessibilityLabel="Share before/after"
            onPress={() => router.navigate(getPairUrl(pair, 'share'))}
          />
        )}
      </Row>
      <Row>
        <PhotoTile photo={before} />
        {after ? (
          <PhotoTile photo={after} />
        ) : (
          <ShootAfterTile isPrimary={isNextToShoot} onPress={openCamera} />
        )}
      </Row>
      {after && (
        <Row canWrap>
          <Button
            icon={Columns2}
            label="Compare"
            canGrow
            onPress={() => router.navigate(getPairUrl(pair, 'compare'))}
          />
          <Button
            variant="tertiary"
            icon={Camera}
            label="Shoot After"
            canGrow
            onPress={openCamera}
          />
        </Row>
      )}
      {earlierAfters.length > 0 && (
        <Button
          variant="tertiary"
          icon={Images}
          label={formatCount(earlierAfters.length, 'earlier After photo')}
          onPress={() => router.navigate(getPairUrl(pair, 'earlier'))}
        />
      )}
    </Card>
  );
}
