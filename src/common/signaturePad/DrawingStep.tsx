import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { useTranslator } from '../../ui/LocaleContext';
import { MaxFontScaleContext } from '../../ui/MaxFontScaleContext';
import { SelectionRow } from '../../ui/SelectionRow';
import { Column, Row } from '../../ui/Stacks';
import { Text } from '../../ui/Text';
import { colors, MAX_BAR_FONT_SCALE, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { RotatedView } from './RotatedView';
import { SignaturePadField } from './SignaturePadField';
import type { SignatureValues } from './signatureSchema';

/** A window this wide, such as a tablet's, has room for a signature without turning. */
const MIN_UPRIGHT_WIDTH = 560;

interface ControlProps {
  control: Control<SignatureValues>;
}

function SignerNameButton({ control, onPress }: ControlProps & { onPress: () => void }): ReactNode {
  const t = useTranslator();
  const name = useWatch({ control, name: 'signerName' });
  return (
    <Touchable
      accessibilityLabel={t('Signing as {name}. Change the name', { name })}
      onPress={onPress}
      style={styles.name}
    >
      <Row>
        <Text color="textOnDark" numberOfLines={1}>
          {name}
        </Text>
        <Icon icon={Pencil} color="textOnDark" size="iconSmall" />
      </Row>
    </Touchable>
  );
}

function SaveSignatureField({ control }: ControlProps): ReactNode {
  const t = useTranslator();
  const { field } = useController({ control, name: 'shouldSave' });
  return (
    <SelectionRow
      role="checkbox"
      label={t('Save my signature for next time')}
      isSelected={field.value}
      onPress={() => field.onChange(!field.value)}
    />
  );
}

interface DrawingStepProps extends ControlProps {
  summary: string;
  canSave: boolean;
  /** The children of a row. */
  footer: ReactNode;
  onEditName: () => void;
  onBack: () => void;
}

/** The app is locked to portrait, so this screen turns itself to use the phone's long side. */
export function DrawingStep({
  control,
  summary,
  canSave,
  footer,
  onEditName,
  onBack,
}: DrawingStepProps): ReactNode {
  const t = useTranslator();
  const insets = useSafeAreaInsets();
  const [isRotated, setIsRotated] = useState(true);
  return (
    <View
      style={[styles.window, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      onLayout={({ nativeEvent }) => setIsRotated(nativeEvent.layout.width < MIN_UPRIGHT_WIDTH)}
    >
      <RotatedView angleDeg={isRotated ? 90 : 0}>
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
          <Row gap="xs" style={styles.header}>
            <IconButton
              icon={ArrowLeft}
              accessibilityLabel={t('Back')}
              color="textOnDark"
              onPress={onBack}
            />
            <Column isFlexible>
              <Text role="heading" variant="heading" color="textOnDark" numberOfLines={2}>
                {summary}
              </Text>
            </Column>
            <SignerNameButton control={control} onPress={onEditName} />
          </Row>
          <Column isFlexible style={styles.body}>
            <SignaturePadField control={control} isRotated={isRotated} />
            {canSave && (
              <Row>
                <SaveSignatureField control={control} />
              </Row>
            )}
            <Row gap="md" style={!canSave && styles.footer}>
              {footer}
            </Row>
          </Column>
        </MaxFontScaleContext>
      </RotatedView>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceDark },
  header: { paddingHorizontal: spacing.xs },
  name: { maxWidth: '35%', paddingHorizontal: spacing.md },
  body: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
  footer: { paddingTop: spacing.sm },
});
