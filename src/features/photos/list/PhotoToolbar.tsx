import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getJobUrl } from '../../../common/navigation/routes';
import { defineMessage, type Message } from '../../../domain/text/translation';
import { ChoiceGroup } from '../../../ui/ChoiceGroup';
import { useTranslator } from '../../../ui/LocaleContext';
import { MaxFontScaleContext } from '../../../ui/MaxFontScaleContext';
import { Row } from '../../../ui/Stacks';
import { borderWidths, colors, MAX_BAR_FONT_SCALE, spacing } from '../../../ui/theme';
import { ToolButton } from '../../../ui/ToolButton';
import { PHOTO_FILTERS, type PhotoFilter } from './photoRows';

const FILTER_LABELS: Record<PhotoFilter, Message<'count'>> = {
  all: defineMessage('[photos] All ({count})'),
  missingAfter: defineMessage('No After ({count})'),
  progress: defineMessage('Progress ({count})'),
  unexpected: defineMessage('Unexpected ({count})'),
};

interface PhotoToolbarProps {
  filter: PhotoFilter;
  photoCounts: Record<PhotoFilter, number>;
  isSelecting: boolean;
  onChangeFilter: (filter: PhotoFilter) => void;
  onStartSelection: () => void;
  onSelectAll: () => void;
}

/** Stays above the list. It offers only the filters that match a photo. */
export function PhotoToolbar(props: PhotoToolbarProps): ReactNode {
  const { filter, photoCounts, isSelecting, onChangeFilter, onStartSelection, onSelectAll } = props;
  const t = useTranslator();
  const { job } = useJobRecord();
  const options = PHOTO_FILTERS.filter((value) => photoCounts[value] > 0).map((value) => ({
    value,
    label: t(FILTER_LABELS[value], { count: photoCounts[value] }),
  }));
  return (
    <Row gap="xs" style={styles.toolbar}>
      <ScrollView horizontal style={styles.filters} contentContainerStyle={styles.filtersContent}>
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
          <ChoiceGroup
            accessibilityLabel={t('Photos to show')}
            options={options}
            value={filter}
            onChange={onChangeFilter}
          />
        </MaxFontScaleContext>
      </ScrollView>
      <Row gap="xs" style={styles.actions}>
        {isSelecting ? (
          <ToolButton
            variant="plain"
            icon={CheckCheck}
            label={t('Select all')}
            onPress={onSelectAll}
          />
        ) : (
          <>
            <ToolButton
              variant="plain"
              icon={ImagePlus}
              label={t('Import')}
              onPress={() => router.navigate(getJobUrl(job.id, 'import-photos'))}
            />
            <ToolButton
              variant="plain"
              icon={SquareCheck}
              label={t('Select')}
              onPress={onStartSelection}
            />
          </>
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { borderBottomWidth: borderWidths.thin, borderColor: colors.divider },
  filters: { flex: 1 },
  filtersContent: { paddingStart: spacing.lg },
  actions: {
    paddingHorizontal: spacing.xs,
    borderStartWidth: borderWidths.thin,
    borderColor: colors.divider,
  },
});
