import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useJobRecord } from '../../common/job/JobRecordContext';
import { ReportScreen } from '../../common/sharing/ReportScreen';
import { createDefaultSelection, type ReportSelection } from '../../domain/report/reportSelection';
import { formatVolumeLabel, planReportVolumes } from '../../domain/report/reportVolumes';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectKeyFingerprint, selectProfile } from '../../store/sessionSlice';
import { IconButton } from '../../ui/IconButton';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { NavigationRow } from '../../ui/NavigationRow';
import { Column, Row } from '../../ui/Stacks';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { createJobReport } from './jobReport';
import { ReportContentsScreen } from './ReportContentsScreen';

export function JobReportScreen(): ReactNode {
  const record = useJobRecord();
  const profile = useAppSelector(selectProfile);
  const keyFingerprint = useAppSelector(selectKeyFingerprint);
  const t = useTranslator();
  const { clock } = useServices();
  const locale = useLocale();
  const [selection, setSelection] = useState(() => createDefaultSelection(record));
  const [volumeIndex, setVolumeIndex] = useState(0);
  const [isSelecting, setIsSelecting] = useState(false);
  const volumes = useMemo(() => planReportVolumes(record, selection), [record, selection]);
  const volume = volumes[volumeIndex] ?? volumes[0];
  const report = useMemo(
    () => createJobReport(record, profile, keyFingerprint, clock.getCurrentTime(), volume),
    [record, profile, keyFingerprint, clock, volume],
  );

  function applySelection(newSelection: ReportSelection): void {
    setSelection(newSelection);
    setVolumeIndex(0);
    setIsSelecting(false);
  }

  function stepVolume(offset: number): void {
    setVolumeIndex((volumeIndex + offset + volumes.length) % volumes.length);
  }

  return (
    <ReportScreen title={t('Job report')} subtitle={record.job.clientName} report={report}>
      <Column style={styles.controls}>
        <NavigationRow
          icon={ListChecks}
          label={t('Sections and photos')}
          onPress={() => setIsSelecting(true)}
        />
        {volumes.length > 1 && (
          <Row isJustified>
            <IconButton
              icon={ChevronLeft}
              accessibilityLabel={t('Previous volume')}
              onPress={() => stepVolume(-1)}
            />
            <Text variant="bodyStrong">{formatVolumeLabel(volume, locale)}</Text>
            <IconButton
              icon={ChevronRight}
              accessibilityLabel={t('Next volume')}
              onPress={() => stepVolume(1)}
            />
          </Row>
        )}
      </Column>
      {isSelecting && (
        <ReportContentsScreen
          photos={record.photos}
          initialSelection={selection}
          onConfirm={applySelection}
        />
      )}
    </ReportScreen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg },
});
