import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getPhotoUrl } from '../../../common/navigation/photoUrls';
import { navigateBack } from '../../../common/navigation/routes';
import { PhotoTile } from '../../../common/photo/PhotoTile';
import type { Photo } from '../../../domain/photo/photo';
import { formatPairTitle, formatPhotoTime } from '../../../domain/photo/photoText';
import { EmptyState } from '../../../ui/EmptyState';
import { Header } from '../../../ui/Header';
import { List } from '../../../ui/List';
import { useLocale, useTranslator } from '../../../ui/LocaleContext';
import { Screen } from '../../../ui/Screen';
import { Column, Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import { MakeCurrentButton } from '../MakeCurrentButton';
import { useRoutePair } from '../routeParamHooks';

function EarlierAfterRow({ photo }: { photo: Photo }): ReactNode {
  const locale = useLocale();
  return (
    <Row gap="md">
      <PhotoTile photo={photo} onPress={() => router.navigate(getPhotoUrl(photo))} />
      <Column gap="sm" style={styles.details}>
        <Text>{formatPhotoTime(photo.stamp, locale)}</Text>
        <MakeCurrentButton key={photo.id} photo={photo} onSaved={navigateBack} />
      </Column>
    </Row>
  );
}

/** The After photos of one pair other than its current one. */
export function EarlierAftersScreen(): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const pair = useRoutePair();
  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('Earlier After photos')}
          subtitle={pair && formatPairTitle(pair, locale)}
          onBack={navigateBack}
        />
      }
    >
      <List
        items={pair?.earlierAfters ?? []}
        getKey={({ id }) => id}
        renderItem={(photo) => <EarlierAfterRow photo={photo} />}
        emptyState={
          <EmptyState
            icon={Images}
            title={t('No earlier photos')}
            message={t('Retake the After, and the one it replaces is kept here.')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ details: { flex: 1.5 } });
