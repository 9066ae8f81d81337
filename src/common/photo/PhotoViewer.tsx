import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { type Photo, PHOTO_KIND_LABELS } from '../../domain/photo/photo';
import { listStampRows, type StampOptions } from '../../domain/photo/stampText';
import { formatFingerprintLines, formatShortHash } from '../../domain/seal';
import { type Detail, DetailList } from '../../ui/DetailList';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { colors, spacing } from '../../ui/theme';
import { SealStatusNotice } from './SealStatusNotice';
import { useStampOptions } from './useStampOptions';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  photo: Photo;
  onBack: () => void;
  /** An icon button for the header. */
  action?: ReactNode;
  /** Shown between the seal check and the stamp. */
  children?: ReactNode;
}

function listPhotoDetails({ stamp, seal }: Photo, stampOptions: StampOptions): Detail[] {
  return [
    ...listStampRows(stamp, stampOptions),
    { label: 'Size', value: `${stamp.widthPx} × ${stamp.heightPx} px` },
    { label: 'Seal', value: formatShortHash(seal.sealHash), isCode: true },
    { label: 'Key', value: formatFingerprintLines(stamp.keyFingerprint), isCode: true },
  ];
}

/** A screen with a zoomable photo, the result of its seal check and its full stamp. */
export function PhotoViewer({ photo, onBack, action, children }: PhotoViewerProps): ReactNode {
  const stampOptions = useStampOptions();
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <Screen
      isScrollable={false}
      isDark={isEnlarged}
      header={
        <Header
          title={PHOTO_KIND_LABELS[photo.stamp.kind]}
          onBack={onBack}
          actions={
            <>
              <IconButton
                icon={isEnlarged ? Minimize2 : Maximize2}
                color="textOnDark"
                accessibilityLabel={isEnlarged ? 'Show stamp' : 'Enlarge photo'}
                onPress={() => setIsEnlarged(!isEnlarged)}
              />
              {action}
            </>
          }
        />
      }
    >
      <View style={styles.photo}>
        {/* A new key resets the zoom, whose offset is valid for one frame size only. */}
        <ZoomablePhoto key={String(isEnlarged)} photo={photo} />
      </View>
      <ScrollView
        style={isEnlarged ? styles.hidden : styles.details}
        contentContainerStyle={styles.detailsContent}
      >
        <SealStatusNotice photo={photo} />
        {children}
        <Section title="Stamp">
          <DetailList details={listPhotoDetails(photo, stampOptions)} />
        </Section>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, backgroundColor: colors.surfaceCamera },
  details: { flex: 1 },
  hidden: { display: 'none' },
  detailsContent: { gap: spacing.sm, padding: spacing.lg },
});
