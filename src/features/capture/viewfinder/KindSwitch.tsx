import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PHOTO_KIND_LABELS } from '../../../domain/photo/photo';
import { useTranslator } from '../../../ui/LocaleContext';
import { Row } from '../../../ui/Stacks';
import { borderWidths, colors } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import type { ShotSequence } from '../useShotSequence';
import { CameraText } from './CameraText';

const SELECTABLE_KINDS = ['before', 'progress'] as const;

export function KindSwitch({ shots }: { shots: ShotSequence }): ReactNode {
  const t = useTranslator();
  return (
    <Row role="radiogroup" accessibilityLabel={t('Kind of photo')} style={styles.group}>
      {SELECTABLE_KINDS.map((kind) => {
        const isSelected = kind === shots.kind;
        const label = t(PHOTO_KIND_LABELS[kind]);
        return (
          <Touchable
            key={kind}
            role="radio"
            accessibilityLabel={label}
            aria-checked={isSelected}
            onPress={() => shots.selectKind(kind)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <CameraText
              variant="bodyStrong"
              color={isSelected ? 'textOnDark' : 'textSecondaryOnDark'}
            >
              {label}
            </CameraText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { justifyContent: 'center' },
  option: {
    minWidth: '30%',
    alignItems: 'center',
    borderBottomWidth: borderWidths.accent,
    borderColor: colors.surfaceCamera,
  },
  selected: { borderColor: colors.primary },
});
