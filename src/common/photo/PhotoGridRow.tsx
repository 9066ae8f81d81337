import { range } from 'es-toolkit';
import { Fragment, type ReactNode } from 'react';
import type { Photo } from '../../domain/photo/photo';
import { Column, Row } from '../../ui/Stacks';
import { GRID_COLUMN_COUNT } from './gridRows';

interface PhotoGridRowProps {
  /** At most `GRID_COLUMN_COUNT`. */
  photos: readonly Photo[];
  renderTile: (photo: Photo) => ReactNode;
}

export function PhotoGridRow({ photos, renderTile }: PhotoGridRowProps): ReactNode {
  return (
    <Row gap="xs">
      {range(GRID_COLUMN_COUNT).map((index) => {
        const photo = photos[index];
        return <Fragment key={index}>{photo ? renderTile(photo) : <Column isFlexible />}</Fragment>;
      })}
    </Row>
  );
}
