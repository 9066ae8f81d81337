import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { useJobRecord } from '../../common/job/JobRecordContext';
import type { Photo } from '../../domain/photo/photo';
import {
  type CompletePhotoPair,
  findPhotoPair,
  isPairComplete,
} from '../../domain/photo/photoPair';

/** Returns the photo that the route's `photoId` names, if the job has it. */
export function useRoutePhoto(): Photo | undefined {
  const { photoId } = useLocalSearchParams<{ photoId: string }>();
  return useJobRecord().photos.find(({ id }) => id === photoId);
}

/** Returns the pair that the route's `pairId` names, if the job has both of its photos. */
export function useRoutePair(): CompletePhotoPair | undefined {
  const { pairId } = useLocalSearchParams<{ pairId: string }>();
  const { photos } = useJobRecord();
  const pair = useMemo(() => findPhotoPair(photos, pairId), [photos, pairId]);
  return pair && isPairComplete(pair) ? pair : undefined;
}
