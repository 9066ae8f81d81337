import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { FullScreenModal } from '../../ui/FullScreenModal';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { UncachedImage } from '../../ui/UncachedImage';

const MAX_ZOOM_SCALE = 5;

interface ImageModalProps {
  title: string;
  uri: string;
  onClose: () => void;
}

/** Shows an attached image at full size, with zoom. It is open while mounted. */
export function ImageModal({ title, uri, onClose }: ImageModalProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  return (
    <FullScreenModal onClose={onClose}>
      <Screen isDark isScrollable={false} header={<Header title={title} onBack={onClose} />}>
        <View style={styles.frame} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
          <ResumableZoom extendGestures maxScale={MAX_ZOOM_SCALE} style={StyleSheet.absoluteFill}>
            <View style={[styles.image, { width, height }]}>
              <UncachedImage
                uri={uri}
                accessibilityLabel={title}
                contentFit="contain"
                allowDownscaling={false}
                style={styles.frame}
              />
            </View>
          </ResumableZoom>
        </View>
      </Screen>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  image: { pointerEvents: 'none' },
});
