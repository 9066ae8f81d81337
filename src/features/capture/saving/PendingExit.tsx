import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LoadingState } from '../../../ui/LoadingState';
import { useTranslator } from '../../../ui/LocaleContext';
import { colors } from '../../../ui/theme';
import { FailedSaveDialog } from './FailedSaveDialog';
import type { SaveQueue } from './useSaveQueue';

interface PendingExitProps {
  saveQueue: SaveQueue;
  onCancel: () => void;
}

/** Covers the camera while the last photos are saved, and asks what to do when that fails. */
export function PendingExit({ saveQueue, onCancel }: PendingExitProps): ReactNode {
  const t = useTranslator();
  return (
    <View style={styles.cover}>
      {saveQueue.errorMessage === null ? (
        <LoadingState message={t('Saving…')} />
      ) : (
        <FailedSaveDialog saveQueue={saveQueue} onCancel={onCancel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.surface },
});
