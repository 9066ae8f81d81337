import { useCallback } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { loadImageUri } from '../../store/imageThunks';
import { type AsyncValue, useAsyncValue } from '../async/useAsyncValue';

/** Decrypts the stored JPEG at `path` into a data URI. */
export function useImageUri(path: string): AsyncValue<string> {
  const dispatch = useAppDispatch();
  return useAsyncValue(useCallback(() => dispatch(loadImageUri(path)), [dispatch, path]));
}
