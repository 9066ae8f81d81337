import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Stacks';
import { Text } from './Text';
import { borderWidths, colors, spacing } from './theme';

export interface Detail {
  label: string;
  value: string;
  isWarning?: boolean;
  /** For a hash or fingerprint. */
  isCode?: boolean;
}

/** Read-only facts, one label and value a row. Labels must be unique. */
export function DetailList({ details }: { details: readonly Detail[] }): ReactNode {
  return (
    <Column>
      {details.map(({ label, value, isWarning, isCode }) => (
        <Row key={label} accessible canWrap isJustified style={styles.row}>
          <Text color="textSecondary">{label}</Text>
          <Text variant={isCode ? 'code' : 'bodyStrong'} color={isWarning ? 'danger' : 'text'}>
            {value}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    rowGap: 0,
    paddingVertical: spacing.sm,
    borderBottomWidth: borderWidths.thin,
    borderColor: colors.divider,
  },
});
