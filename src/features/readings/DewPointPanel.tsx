import type { ReactNode } from 'react';

import {
  calculateDewPointResult,
  isMarginUnsafe,
  type Measurements,
  MIN_SAFE_MARGIN_C,
} from '../../domain/reading/reading';
import { formatMargin, formatTemperature, type TempUnit } from '../../domain/reading/temperature';
import { Card } from '../../ui/Card';
import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stacks';
import { Text } from '../../ui/Text';

interface DewPointPanelProps {
  /** Null until all three values are valid. */
  measurements: Measurements | null;
  tempUnit: TempUnit;
}

function MarginNotice({ marginC, tempUnit }: { marginC: number; tempUnit: TempUnit }): ReactNode {
  const t = useTranslator();
  const threshold = formatMargin(MIN_SAFE_MARGIN_C, tempUnit);
  if (marginC < 0) {
    return (
      <Notice
        tone="danger"
        title={t('Below the dew point')}
        message={t('Expect condensation on the surface.')}
      />
    );
  }
  return isMarginUnsafe(marginC) ? (
    <Notice
      tone="danger"
      title={t('Condensation risk')}
      message={t('The surface is less than {threshold} above the dew point.', { threshold })}
    />
  ) : (
    <Notice
      tone="success"
      message={t('The surface is at least {threshold} above the dew point.', { threshold })}
    />
  );
}

export function DewPointPanel({ measurements, tempUnit }: DewPointPanelProps): ReactNode {
  const t = useTranslator();
  if (!measurements) {
    return (
      <Notice
        tone="neutral"
        message={t('Enter all three values to see the dew point and margin.')}
      />
    );
  }

  const { dewPointC, marginC } = calculateDewPointResult(measurements);
  const isUnsafe = isMarginUnsafe(marginC);
  return (
    <Card>
      <Row gap="xl" canWrap>
        <Column accessible>
          <Text variant="overline" color="textSecondary">
            {t('Dew point')}
          </Text>
          <Text variant="display">{formatTemperature(dewPointC, tempUnit)}</Text>
        </Column>
        <Column accessible>
          <Text variant="overline" color="textSecondary">
            {t('[dew point] Margin')}
          </Text>
          <Text variant="display" color={isUnsafe ? 'danger' : 'success'}>
            {formatMargin(marginC, tempUnit)}
          </Text>
        </Column>
      </Row>
      <MarginNotice marginC={marginC} tempUnit={tempUnit} />
    </Card>
  );
}
