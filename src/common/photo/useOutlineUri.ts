import { useCallback } from 'react';
import type { Photo } from '../../domain/photo/photo';
import { useAppDispatch } from '../../store/hooks';
import { type AsyncValue, useAsyncValue } from '../async/useAsyncValue';
import { renderOutlineUri } from './derivedImageThunks';

/** Draws the main edges of `photo` on a transparent image of the same shape. */
export function useOutlineUri({ thumbnailFilePath }: Photo): AsyncValue<string> {
  const dispatch = useAppDispatch();
  return useAsyncValue(
    useCallback(() => dispatch(renderOutlineUri(thumbnailFilePath)), [dispatch, thumbnailFilePath]),
  );
}
