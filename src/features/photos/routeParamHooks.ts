import { useLocalSearchParams } from 'expo-router';

import { useJobRecord } from '../../common/job/JobRecordContext';
import type { Photo } from '../../domain/photo/photo';
import {
  type CompletePhotoPair,
  isPairComplete,
  listPhotoPairs,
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
  return listPhotoPairs(photos.filter(({ stamp }) => stamp.pairId === pairId)).find(isPairComplete);
}
