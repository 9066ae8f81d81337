import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { AmountRow } from '../../domain/changeOrder/changeOrderText';
import { Column, Row } from '../../ui/Stacks';
import { Text } from '../../ui/Text';
import { borderWidths, colors, spacing } from '../../ui/theme';

interface AmountTableProps {
  /** The last row is the total. */
  rows: readonly AmountRow[];
  /** For a client who is reading before signing. */
  isLarge?: boolean;
}

interface AmountLineProps {
  row: AmountRow;
  isLarge: boolean;
  isTotal?: boolean;
}

/** Fits the longest word of a label at the normal text size. */
const MIN_LABEL_WIDTH = 130;

const TEXT_VARIANTS = {
  regular: { line: 'body', detail: 'caption', totalLabel: 'heading', totalAmount: 'title' },
  large: { line: 'bodyLarge', detail: 'body', totalLabel: 'title', totalAmount: 'display' },
} as const;

function AmountLine({ row, isLarge, isTotal = false }: AmountLineProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const variants = TEXT_VARIANTS[isLarge ? 'large' : 'regular'];
  return (
    <Row accessible canWrap gap="md" style={[styles.line, isTotal && styles.totalLine]}>
      <Column style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
        <Text variant={isTotal ? variants.totalLabel : variants.line}>{row.label}</Text>
        {!!row.detail && (
          <Text variant={variants.detail} color="textSecondary">
            {row.detail}
          </Text>
        )}
      </Column>
      <Text variant={isTotal ? variants.totalAmount : variants.line}>{row.amount}</Text>
    </Row>
  );
}

/** A price table. An amount that does not fit beside its label moves below it. */
export function AmountTable({ rows, isLarge = false }: AmountTableProps): ReactNode {
  const lineRows = rows.slice(0, -1);
  const totalRow = rows.at(-1);

  return (
    <Column>
      {lineRows.length > 0 && (
        <Column style={styles.lines}>
          {lineRows.map((row, index) => (
            <AmountLine key={index} row={row} isLarge={isLarge} />
          ))}
        </Column>
      )}
      {totalRow && <AmountLine row={totalRow} isLarge={isLarge} isTotal />}
    </Column>
  );
}

const styles = StyleSheet.create({
  lines: {
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingBottom: spacing.sm,
    borderBottomWidth: borderWidths.thick,
    borderColor: colors.text,
  },
  line: { alignItems: 'flex-start', justifyContent: 'flex-end', rowGap: 0 },
  totalLine: { alignItems: 'center' },
  label: { flexGrow: 1, flexShrink: 1 },
});
