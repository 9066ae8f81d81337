import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Hammer from 'lucide-react-native/icons/hammer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useMemo, useState } from 'react';

import { useJobRecord } from '../../common/job/JobRecordContext';
import { getCaptureUrl } from '../../common/navigation/captureUrls';
import { getNewChangeOrderUrl } from '../../common/navigation/changeOrderUrls';
import { useTranslator } from '../../ui/LocaleContext';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stacks';
import { ToolButton } from '../../ui/ToolButton';
import { PhotoList } from './list/PhotoList';
import {
  countPhotosByFilter,
  listPhotoRows,
  listRowPhotos,
  type PhotoFilter,
} from './list/photoRows';
import { PhotoToolbar } from './list/PhotoToolbar';
import { SelectionActions } from './list/SelectionActions';
import { usePhotoSelection } from './list/usePhotoSelection';

function AddActions({ isBeforePrimary }: { isBeforePrimary: boolean }): ReactNode {
  const t = useTranslator();
  const { job } = useJobRecord();
  return (
    <Row gap="xs" canWrap>
      <ToolButton
        icon={TriangleAlert}
        label={t('+ UNEXPECTED')}
        onPress={() => router.navigate(getNewChangeOrderUrl(job.id))}
      />
      <ToolButton
        icon={Hammer}
        label={t('Add Progress')}
        onPress={() => router.navigate(getCaptureUrl(job.id, 'progress'))}
      />
      <ToolButton
        variant={isBeforePrimary ? 'primary' : 'secondary'}
        icon={Camera}
        label={t('Add Before')}
        onPress={() => router.navigate(getCaptureUrl(job.id, 'before'))}
      />
    </Row>
  );
}

export function PhotosTab(): ReactNode {
  const { photos } = useJobRecord();
  const selection = usePhotoSelection();
  const { selectedIds, selectPhotos, endSelection } = selection;
  const [filter, setFilter] = useState<PhotoFilter>('all');
  const photoCounts = useMemo(() => countPhotosByFilter(photos), [photos]);
  const rows = useMemo(() => listPhotoRows(photos, filter), [photos, filter]);
  if (filter !== 'all' && photoCounts[filter] === 0) setFilter('all');

  /** A selection must not hold photos that the filter hides. */
  function changeFilter(newFilter: PhotoFilter): void {
    endSelection();
    setFilter(newFilter);
  }

  return (
    <Screen
      isScrollable={false}
      footer={
        selectedIds ? (
          <SelectionActions photoIds={[...selectedIds]} onEndSelection={endSelection} />
        ) : (
          <AddActions isBeforePrimary={photoCounts.missingAfter === 0} />
        )
      }
    >
      {photos.length > 0 && (
        <PhotoToolbar
          filter={filter}
          photoCounts={photoCounts}
          isSelecting={selectedIds !== null}
          onChangeFilter={changeFilter}
          onStartSelection={() => selectPhotos([])}
          onSelectAll={() => selectPhotos(listRowPhotos(rows).map(({ id }) => id))}
        />
      )}
      {/* A new key scrolls to the top, which only a change of filter may do. */}
      <PhotoList
        key={filter}
        rows={rows}
        missingAfterCount={rows.some(({ type }) => type === 'pair') ? photoCounts.missingAfter : 0}
        selection={selection}
      />
    </Screen>
  );
}
