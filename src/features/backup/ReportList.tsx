import type { ReactNode } from 'react';

import type { ReportItem } from '../../domain/backup/backupReport';
import { Card } from '../../ui/Card';
import { List } from '../../ui/List';
import { Column } from '../../ui/Stacks';
import { Text } from '../../ui/Text';

interface ReportListProps {
  items: readonly ReportItem[];
  /** Shown above the items. */
  children: ReactNode;
}

export function ReportList({ items, children }: ReportListProps): ReactNode {
  return (
    <List
      header={children}
      items={items}
      getKey={({ id }) => id}
      renderItem={({ jobName, description }) => (
        <Card>
          <Column accessible>
            <Text variant="bodyStrong">{jobName}</Text>
            <Text color="textSecondary">{description}</Text>
          </Column>
        </Card>
      )}
    />
  );
}
