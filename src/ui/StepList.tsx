import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Column, Row } from './Stacks';
import { Text } from './Text';
import { borderWidths, colors, radii, spacing } from './theme';

export interface Step {
  icon: IconComponent;
  title: string;
  detail: string;
}

/** Explains a short sequence, with a line from each icon to the next. Titles must be unique. */
export function StepList({ steps }: { steps: readonly Step[] }): ReactNode {
  return (
    <Column>
      {steps.map(({ icon, title, detail }, index) => (
        <Row key={title} accessible gap="lg" style={styles.step}>
          <Column>
            <View style={styles.iconFrame}>
              <Icon icon={icon} color="textOnDark" />
            </View>
            {index < steps.length - 1 && <View style={styles.connector} />}
          </Column>
          <Column isFlexible style={styles.texts}>
            <Text variant="heading">{title}</Text>
            <Text color="textSecondary">{detail}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'stretch' },
  iconFrame: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.surfaceDark },
  connector: {
    flex: 1,
    alignSelf: 'center',
    width: borderWidths.thick,
    backgroundColor: colors.text,
  },
  texts: { paddingBottom: spacing.xl },
});
