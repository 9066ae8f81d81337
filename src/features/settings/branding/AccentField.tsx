import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ACCENT_NAMES, type AccentName, ACCENTS } from '../../../domain/profile/branding';
import { useTranslator } from '../../../ui/LocaleContext';
import { Section } from '../../../ui/Section';
import { Row } from '../../../ui/Stacks';
import { radii, sizes } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

interface AccentFieldProps {
  accentName: AccentName;
  onChange: (accentName: AccentName) => void;
}

export function AccentField({ accentName, onChange }: AccentFieldProps): ReactNode {
  const t = useTranslator();
  return (
    <Section title={t('Accent color: {name}', { name: t(ACCENTS[accentName].label) })} gap="md">
      <Row role="radiogroup" canWrap>
        {ACCENT_NAMES.map((name) => (
          <Touchable
            key={name}
            role="radio"
            accessibilityLabel={t(ACCENTS[name].label)}
            aria-checked={name === accentName}
            onPress={() => onChange(name)}
            isRepeatable
            style={[styles.swatch, { backgroundColor: ACCENTS[name].color }]}
          >
            {name === accentName && <Check color={ACCENTS[name].textColor} size={sizes.icon} />}
          </Touchable>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});
