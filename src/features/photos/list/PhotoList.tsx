import { range } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';

import type { Photo } from '../../../domain/photo/photo';
import { List } from '../../../ui/List';
import { Section } from '../../../ui/Section';
import { Column, Row } from '../../../ui/Stacks';
import { PairCard } from './PairCard';
import { GRID_COLUMN_COUNT, type PhotoRow } from './photoRows';
import { PhotoTile } from './PhotoTile';

function GridRow({ photos }: { photos: readonly Photo[] }): ReactNode {
  return (
    <Row>
      {range(GRID_COLUMN_COUNT).map((index) => {
        const photo = photos[index];
        return photo ? <PhotoTile key={index} photo={photo} /> : <Column key={index} isFlexible />;
      })}
    </Row>
  );
}

function renderRow(row: PhotoRow): ReactNode {
  switch (row.type) {
    case 'heading':
      return <Section title={row.title} />;
    case 'pair':
      return (
        <PairCard pair={row.pair} pairNumber={row.pairNumber} isNextToShoot={row.isNextToShoot} />
      );
    case 'grid':
      return <GridRow photos={row.photos} />;
  }
}

interface PhotoListProps {
  rows: readonly PhotoRow[];
  header?: ReactNode;
  emptyState: ReactElement;
}

export function PhotoList({ rows, ...listProps }: PhotoListProps): ReactNode {
  return (
    <List
      items={rows}
      getKey={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      {...listProps}
    />
  );
}
