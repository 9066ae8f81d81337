import { router } from 'expo-router';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getJobUrl } from '../../../common/navigation/routes';
import { PhotoTag } from '../../../common/photo/PhotoTag';
import { PHOTO_KIND_LABELS } from '../../../domain/photo/photo';
import { Button } from '../../../ui/Button';
import { useTranslator } from '../../../ui/LocaleContext';
import { Column, Row } from '../../../ui/Stacks';
import { Text } from '../../../ui/Text';
import { colors, radii } from '../../../ui/theme';

/** The same house, cracked and then repaired. */
const DRAWINGS = [
  {
    kind: 'before',
    color: colors.outline,
    pathData: 'M60 26 24 58h9v8l14-5 8 9 13-10 8 7 11-6v-3h9ZM33 71v17h54V66l-12 7-7-7-14 10-8-9Z',
  },
  {
    kind: 'after',
    color: colors.text,
    pathData: 'M60 26 24 58h9v30h10V66h13v22h31V58h9ZM65 63h13v13H65Z',
  },
] as const;

/** Replaces the photo list until the job's first photo exists. */
export function FirstPhotoGuide(): ReactNode {
  const t = useTranslator();
  const { job } = useJobRecord();
  return (
    <Column gap="lg">
      <Row aria-hidden>
        {DRAWINGS.map(({ kind, color, pathData }) => (
          <View key={kind} style={styles.frame}>
            <Svg width="100%" height="100%" viewBox="0 0 120 100">
              <Path d={pathData} fill={color} fillRule="evenodd" />
            </Svg>
            <PhotoTag label={t(PHOTO_KIND_LABELS[kind])} />
          </View>
        ))}
      </Row>
      <Column gap="xs">
        <Text role="heading" variant="title">
          {t('Start with the Before photo')}
        </Text>
        <Text color="textSecondary">
          {t(
            'Take it before you touch anything. When the work is done, the camera helps you line up the After from the same spot.',
          )}
        </Text>
      </Column>
      <Button
        variant="tertiary"
        icon={ImagePlus}
        label={t('Import from your library')}
        onPress={() => router.navigate(getJobUrl(job.id, 'import-photos'))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    aspectRatio: 1.2,
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
});
