import { useCallback } from 'react';
import { type AlignmentHint, getAlignmentHint } from '../../domain/photo/alignmentHint';
import type { Photo } from '../../domain/photo/photo';
import { alignUnsavedAfter } from '../../store/alignmentThunks';
import { useAppDispatch } from '../../store/hooks';
import type { UnsavedPhoto } from '../../store/newPhotoThunks';
import { useAsyncValue } from '../async/useAsyncValue';

/** Null until the estimate arrives, and for good when there is none. */
export function useAlignmentHint(before: Photo, after: UnsavedPhoto): AlignmentHint | null {
  const dispatch = useAppDispatch();
  const alignment = useAsyncValue(
    useCallback(() => dispatch(alignUnsavedAfter(before, after)), [dispatch, before, after]),
  );
  return alignment.status === 'loaded' && alignment.value
    ? getAlignmentHint(alignment.value)
    : null;
}
