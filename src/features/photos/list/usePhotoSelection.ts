import { xor } from 'es-toolkit';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

export interface PhotoSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Enters selection mode if necessary, as does `togglePhoto`. */
  selectPhotos: (photoIds: readonly string[]) => void;
  togglePhoto: (photoId: string) => void;
  endSelection: () => void;
}

/** Android's Back button ends selection mode instead of leaving the screen. */
export function usePhotoSelection(): PhotoSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    selectedIds,
    selectPhotos: (photoIds) => setSelectedIds(new Set(photoIds)),
    togglePhoto: (photoId) => setSelectedIds((ids) => new Set(xor([...(ids ?? [])], [photoId]))),
    endSelection: () => setSelectedIds(null),
  };
}
