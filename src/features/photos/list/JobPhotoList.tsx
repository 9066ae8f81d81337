import { type ReactNode, useState } from 'react';

import type { Photo } from '../../../domain/photo/photo';
import { ChoiceGroup, type Option } from '../../../ui/ChoiceGroup';
import { FirstPhotoGuide } from './FirstPhotoGuide';
import { PhotoList } from './PhotoList';
import { type GridKind, listGridRows, listGridSections, listPhotoRows } from './photoRows';

type PhotoFilter = GridKind | 'all';

/** All of a job's photos, with a filter that reaches a grid without scrolling past every pair. */
export function JobPhotoList({ photos }: { photos: readonly Photo[] }): ReactNode {
  const [filter, setFilter] = useState<PhotoFilter>('all');
  const sections = listGridSections(photos);
  const selectedSection = sections.find(({ kind }) => kind === filter);
  const options: Option<PhotoFilter>[] = [
    { value: 'all', label: 'All' },
    ...sections.map(({ kind, title }) => ({ value: kind, label: title })),
  ];
  return (
    <PhotoList
      rows={selectedSection ? listGridRows(selectedSection.photos) : listPhotoRows(photos)}
      header={
        sections.length > 0 && (
          <ChoiceGroup
            accessibilityLabel="Photos to show"
            options={options}
            value={selectedSection?.kind ?? 'all'}
            onChange={setFilter}
          />
        )
      }
      emptyState={<FirstPhotoGuide />}
    />
  );
}
