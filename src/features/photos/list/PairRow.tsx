import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getAfterCaptureUrl } from '../../../common/navigation/captureUrls';
import { getCollageUrl, getPairUrl } from '../../../common/navigation/photoUrls';
import {
  type CompletePhotoPair,
  hasPairMarkup,
  isPairComplete,
  type PhotoPair,
} from '../../../domain/photo/photoPair';
import { formatPairTitle } from '../../../domain/photo/photoText';
import { IconButton } from '../../../ui/IconButton';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { Column, Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { ToolButton } from '../../../ui/ToolButton';
import { SelectablePhotoTile } from './SelectablePhotoTile';
import type { PhotoSelection } from './usePhotoSelection';

/** Relative to the width of a thumbnail. */
const ACTIONS_WIDTH_RATIO = 1.2;

interface PairRowProps {
  pair: PhotoPair;
  selection: PhotoSelection;
  /** Makes Shoot After the screen's primary action. */
  isOnlyOpenPair: boolean;
}

function openAfterCamera({ id, before }: PhotoPair): void {
  router.navigate(getAfterCaptureUrl(before.stamp.jobId, id));
}

function CompletePairActions({ pair }: { pair: CompletePhotoPair }): ReactNode {
  const t = useTranslator();
  return (
    <>
      <ToolButton
        label={t('Compare')}
        onPress={() => router.navigate(getPairUrl(pair, 'compare'))}
      />
      <Row gap="xs" canWrap>
        <ToolButton variant="tertiary" label={t('Retake')} onPress={() => openAfterCamera(pair)} />
        <IconButton
          icon={Share2}
          accessibilityLabel={t('Share before/after')}
          onPress={() => router.navigate(getCollageUrl(pair, hasPairMarkup(pair)))}
        />
      </Row>
    </>
  );
}

export function PairRow({ pair, selection, isOnlyOpenPair }: PairRowProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const { before, after, earlierAfters } = pair;
  const hasActions = selection.selectedIds === null;
  return (
    <Column gap="xs" style={styles.pair}>
      <Text role="heading" variant="bodyStrong" numberOfLines={1}>
        {formatPairTitle(pair, locale)}
      </Text>
      <Row gap="xs" style={styles.tiles}>
        <SelectablePhotoTile photo={before} selection={selection} />
        {after && <SelectablePhotoTile photo={after} selection={selection} />}
        <Column gap="xs" style={after ? styles.actions : styles.missingAfter}>
          {hasActions && isPairComplete(pair) && <CompletePairActions pair={pair} />}
          {hasActions && !after && (
            <ToolButton
              variant={isOnlyOpenPair ? 'primary' : 'tertiary'}
              icon={Camera}
              label={t('Shoot After')}
              onPress={() => openAfterCamera(pair)}
            />
          )}
        </Column>
      </Row>
      {earlierAfters.length > 0 && (
        <ToolButton
          variant="tertiary"
          label={t('{count, plural, one {# earlier After photo} other {# earlier After photos}}', {
            count: earlierAfters.length,
          })}
          isDisabled={!hasActions}
          onPress={() => router.navigate(getPairUrl(pair, 'earlier'))}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  pair: { paddingBottom: spacing.sm },
  tiles: { alignItems: 'stretch' },
  actions: { flex: ACTIONS_WIDTH_RATIO },
  missingAfter: { flex: 1 + ACTIONS_WIDTH_RATIO, flexBasis: spacing.xs },
});
