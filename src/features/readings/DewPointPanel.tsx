import type { ReactNode } from 'react';

import {
  calculateDewPointResult,
  isMarginUnsafe,
  type Measurements,
  MIN_SAFE_MARGIN_C,
} from '../../domain/reading/reading';
import { formatMargin, formatTemperature, type TempUnit } from '../../domain/reading/temperature';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stacks';
import { Text } from '../../ui/Text';

interface DewPointPanelProps {
  /** Null until all three values are valid. */
  measurements: Measurements | null;
  tempUnit: TempUnit;
}

export function DewPointPanel({ measurements, tempUnit }: DewPointPanelProps): ReactNode {
  if (!measurements) {
    return (
      <Notice tone="neutral" message="Enter all three values to see the dew point and margin." />
    );
  }

  const { dewPointC, marginC } = calculateDewPointResult(measurements);
  const isUnsafe = isMarginUnsafe(marginC);
  const threshold = formatMargin(MIN_SAFE_MARGIN_C, tempUnit);
  return (
    <Card>
      <Row gap="xl" canWrap>
        <Column accessible>
          <Text variant="overline" color="textSecondary">
            Dew point
          </Text>
          <Text variant="display">{formatTemperature(dewPointC, tempUnit)}</Text>
        </Column>
        <Column accessible>
          <Text variant="overline" color="textSecondary">
            Margin
          </Text>
          <Text variant="display" color={isUnsafe ? 'danger' : 'success'}>
            {formatMargin(marginC, tempUnit)}
          </Text>
        </Column>
      </Row>
      {isUnsafe ? (
        <Notice
          tone="danger"
          title="Condensation risk"
          message={`The surface is less than ${threshold} above the dew point.`}
        />
      ) : (
        <Notice
          tone="success"
          message={`The surface is at least ${threshold} above the dew point.`}
        />
      )}
    </Card>
  );
}
