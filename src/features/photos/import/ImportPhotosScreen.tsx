import { partition } from 'es-toolkit';
import Camera from 'lucide-react-native/icons/camera';
import Hammer from 'lucide-react-native/icons/hammer';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useClockSelector } from '../../../common/async/useClockSelector';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { navigateBack } from '../../../common/navigation/routes';
import { PhotoImage } from '../../../common/photo/PhotoImage';
import { usePhotoImport } from '../../../common/photo/usePhotoImport';
import { findClockWarning } from '../../../domain/photo/clockWarning';
import { PHOTO_NAMES } from '../../../domain/photo/photo';
import { isPairComplete, listPhotoPairs, type PhotoPair } from '../../../domain/photo/photoPair';
import { formatPairTitle } from '../../../domain/photo/photoText';
import { defineMessage } from '../../../domain/text/translation';
import { Button } from '../../../ui/Button';
import { Header } from '../../../ui/Header';
import { List } from '../../../ui/List';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { NavigationRow } from '../../../ui/NavigationRow';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { Column, Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import { radii, sizes } from '../../../ui/theme';

/** The picker copies the whole selection into the cache before the first photo is stored. */
const MAX_IMPORTED_PHOTO_COUNT = 50;

const KIND_ROWS = [
  { kind: 'before', icon: Camera, label: defineMessage('Before photos') },
  { kind: 'progress', icon: Hammer, label: defineMessage('Progress photos') },
  { kind: 'unexpected', icon: TriangleAlert, label: defineMessage('Unexpected photos') },
] as const;

function AfterTargetRow({ pair, onPress }: { pair: PhotoPair; onPress: () => void }): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  return (
    <Row gap="md">
      <PhotoImage
        photo={pair.before}
        size="thumbnail"
        accessibilityLabel={t(PHOTO_NAMES.before)}
        style={styles.thumbnail}
      />
      <Column isFlexible>
        <NavigationRow
          icon={ImagePlus}
          label={formatPairTitle(pair, locale)}
          detail={pair.after ? t('Already has an After') : t('Needs an After')}
          onPress={onPress}
        />
      </Column>
    </Row>
  );
}

/** Asks what the photos are, then opens the library. It stays open for the next kind. */
export function ImportPhotosScreen(): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const record = useJobRecord();
  const { job, photos } = record;
  const clockWarning = useClockSelector((timeMs) =>
    findClockWarning(record, { timeMs, fixedAtMs: null }, locale),
  );
  const [importedCount, setImportedCount] = useState(0);
  const { startImport, importDialog } = usePhotoImport((photoIds) =>
    setImportedCount((count) => count + photoIds.length),
  );
  const [completePairs, openPairs] = partition<PhotoPair>(listPhotoPairs(photos), isPairComplete);
  const pairs = [...openPairs, ...completePairs];
  const listHeader = (
    <>
      {clockWarning !== null && <Notice tone="warning" message={clockWarning} />}
      <Text color="textSecondary">
        {t(
          'Photos from your library are labeled Imported. Their seal does not show when or where they were taken.',
        )}
      </Text>
      <Section title={t('Import as')}>
        {KIND_ROWS.map(({ kind, icon, label }) => (
          <NavigationRow
            key={kind}
            icon={icon}
            label={t(label)}
            onPress={() => startImport({ jobId: job.id, kind }, MAX_IMPORTED_PHOTO_COUNT)}
          />
        ))}
      </Section>
      <Section title={t('Import the After of a pair')} />
    </>
  );
  const footer = importedCount > 0 && (
    <>
      <Notice
        tone="success"
        message={t('{count, plural, one {# photo imported} other {# photos imported}}', {
          count: importedCount,
        })}
      />
      <Button variant="primary" label={t('Done')} onPress={navigateBack} />
    </>
  );
  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('Import photos')} onBack={navigateBack} />}
      footer={footer}
    >
      <List
        items={pairs}
        getKey={({ id }) => id}
        renderItem={(pair) => (
          <AfterTargetRow
            pair={pair}
            onPress={() => startImport({ jobId: job.id, kind: 'after', pairId: pair.id }, 1)}
          />
        )}
        header={listHeader}
        emptyState={
          <Text color="textSecondary">
            {t('Add the Before photo first. Its pair then appears here.')}
          </Text>
        }
        gap="sm"
      />
      {importDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radii.sm },
});
