import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { type ReactNode, useState } from 'react';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getShootAftersUrl } from '../../../common/navigation/captureUrls';
import { PhotoGridRow } from '../../../common/photo/PhotoGridRow';
import { MissingDetailsOffer } from '../../../common/profile/MissingDetailsOffer';
import { type Photo, PHOTO_KIND_LABELS } from '../../../domain/photo/photo';
import { Button } from '../../../ui/Button';
import { List, type ScrollTarget } from '../../../ui/List';
import { useTranslator } from '../../../ui/LocaleContext';
import { Section } from '../../../ui/Section';
import { Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import { FirstPhotoGuide } from './FirstPhotoGuide';
import { PairRow } from './PairRow';
import { listRowPhotos, type PhotoRow } from './photoRows';
import { SelectablePhotoTile } from './SelectablePhotoTile';
import type { PhotoSelection } from './usePhotoSelection';

interface PhotoListProps {
  rows: readonly PhotoRow[];
  missingAfterCount: number;
  selection: PhotoSelection;
}

function ShootAftersBar({ count, isDisabled }: { count: number; isDisabled: boolean }): ReactNode {
  const t = useTranslator();
  const { job } = useJobRecord();
  return (
    <Row canWrap isJustified>
      <Text variant="bodyStrong">
        {t('{count, plural, one {# After missing} other {# Afters missing}}', { count })}
      </Text>
      <Button
        variant="primary"
        icon={Camera}
        label={t('Shoot Afters')}
        isDisabled={isDisabled}
        onPress={() => router.navigate(getShootAftersUrl(job.id))}
      />
    </Row>
  );
}

/** The list keeps its position on return, so a new photo can lie below the viewport. */
function useNewPhotoTarget(rows: readonly PhotoRow[]): ScrollTarget | undefined {
  const t = useTranslator();
  const { photos } = useJobRecord();
  const [knownPhotos, setKnownPhotos] = useState(photos);
  const isLastPhoto = ({ id }: Photo): boolean => id === photos.at(-1)?.id;
  if (knownPhotos.some(isLastPhoto)) return undefined;

  const index = rows.findIndex((row) => listRowPhotos([row]).some(isLastPhoto));
  if (index === -1) return undefined;
  return { index, buttonLabel: t('Show the new photo'), onReached: () => setKnownPhotos(photos) };
}

export function PhotoList({ rows, missingAfterCount, selection }: PhotoListProps): ReactNode {
  const t = useTranslator();
  const newPhotoTarget = useNewPhotoTarget(rows);

  function renderRow(row: PhotoRow): ReactNode {
    switch (row.type) {
      case 'heading':
        return <Section title={t(PHOTO_KIND_LABELS[row.kind])} />;
      case 'pair':
        return (
          <PairRow pair={row.pair} selection={selection} isOnlyOpenPair={missingAfterCount === 1} />
        );
      case 'grid':
        return (
          <PhotoGridRow
            photos={row.photos}
            renderTile={(photo) => <SelectablePhotoTile photo={photo} selection={selection} />}
          />
        );
    }
  }

  return (
    <List
      items={rows}
      getKey={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      gap="xs"
      scrollTarget={newPhotoTarget}
      header={
        missingAfterCount > 1 && (
          <ShootAftersBar count={missingAfterCount} isDisabled={selection.selectedIds !== null} />
        )
      }
      footer={selection.selectedIds === null && <MissingDetailsOffer />}
      emptyState={<FirstPhotoGuide />}
    />
  );
}
