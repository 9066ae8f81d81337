import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraStartError } from '../../common/camera/CameraStartError';
import { useServices } from '../../services/ServicesContext';
import { useTranslator } from '../../ui/LocaleContext';
import { Column } from '../../ui/Stacks';
import { Text } from '../../ui/Text';
import { borderWidths, colors, radii, spacing } from '../../ui/theme';

const TARGET_SIZE = 240;

/** The viewfinder with an aiming frame. Mount it inside a `CameraGate`. */
export function QrScanner({ onScan }: { onScan: (text: string) => void }): ReactNode {
  const t = useTranslator();
  const { QrScannerView } = useServices().camera;
  const [hasMountError, setHasMountError] = useState(false);

  if (hasMountError) return <CameraStartError onRetry={() => setHasMountError(false)} />;
  return (
    <>
      <Column isFlexible>
        <QrScannerView onScan={onScan} onMountError={() => setHasMountError(true)} />
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <View style={styles.target} />
        </View>
      </Column>
      <Text variant="heading" color="textOnDark" style={styles.instruction}>
        {t('Point at the QR code on page 1')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  target: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    borderWidth: borderWidths.accent,
    borderColor: colors.primary,
    borderRadius: radii.md,
  },
  instruction: { padding: spacing.lg, textAlign: 'center' },
});
