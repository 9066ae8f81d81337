import type { ReactNode } from 'react';
import type { ReportItem } from '../../domain/backup/backupReport';
import { Card } from '../../ui/Card';
import { List } from '../../ui/List';
import { useTranslator } from '../../ui/LocaleContext';
import { Column } from '../../ui/Stacks';
import { Text } from '../../ui/Text';

/** A card is not virtualized, and a missing part can hold a thousand photos of one job. */
const MAX_LINE_COUNT = 50;

interface ReportListProps {
  items: readonly ReportItem[];
  /** Shown above the items. */
  children: ReactNode;
}

export function ReportList({ items, children }: ReportListProps): ReactNode {
  const t = useTranslator();
  return (
    <List
      header={children}
      items={items}
      getKey={({ id }) => id}
      renderItem={({ jobName, lines }) => (
        <Card>
          <Column accessible>
            <Text variant="bodyStrong">{jobName}</Text>
            <Text color="textSecondary">{lines.slice(0, MAX_LINE_COUNT).join('\n')}</Text>
            {lines.length > MAX_LINE_COUNT && (
              <Text color="textSecondary">
                {t('And {count} more.', { count: lines.length - MAX_LINE_COUNT })}
              </Text>
            )}
          </Column>
        </Card>
      )}
    />
  );
}
