import { xor } from 'es-toolkit';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';
import { JobPhotoPicker } from '../../common/photo/JobPhotoPicker';
import type { Photo } from '../../domain/photo/photo';
import {
  REPORT_SECTION_LABELS,
  REPORT_SECTIONS,
  type ReportSelection,
} from '../../domain/report/reportSelection';
import { Button } from '../../ui/Button';
import { FullScreenModal } from '../../ui/FullScreenModal';
import { Header } from '../../ui/Header';
import { useTranslator } from '../../ui/LocaleContext';
import { NavigationRow } from '../../ui/NavigationRow';
import { Screen } from '../../ui/Screen';
import { SelectionRow } from '../../ui/SelectionRow';
import { Column } from '../../ui/Stacks';
import { Text } from '../../ui/Text';

interface ReportContentsScreenProps {
  photos: readonly Photo[];
  initialSelection: ReportSelection;
  onConfirm: (selection: ReportSelection) => void;
}

export function ReportContentsScreen({
  photos,
  initialSelection,
  onConfirm,
}: ReportContentsScreenProps): ReactNode {
  const t = useTranslator();
  const [sections, setSections] = useState(initialSelection.sections);
  const [photoIds, setPhotoIds] = useState(initialSelection.photoIds);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const confirmSelection = (): void => onConfirm({ sections, photoIds });
  return (
    <FullScreenModal onClose={confirmSelection}>
      <Screen
        header={<Header title={t('Sections and photos')} onBack={confirmSelection} />}
        footer={<Button variant="primary" label={t('Show report')} onPress={confirmSelection} />}
      >
        <Column>
          {REPORT_SECTIONS.map((section) => (
            <SelectionRow
              key={section}
              role="checkbox"
              label={t(REPORT_SECTION_LABELS[section])}
              isSelected={sections.includes(section)}
              onPress={() => setSections(xor(sections, [section]))}
            />
          ))}
        </Column>
        <NavigationRow
          icon={Images}
          label={t('Choose photos')}
          detail={t('Selected: {count} of {totalCount}', {
            count: photoIds.size,
            totalCount: photos.length,
          })}
          onPress={() => setIsPickerOpen(true)}
        />
        <Text color="textSecondary">
          {t(
            'Earlier Afters and photos removed from a change order are left out unless you choose them.',
          )}
        </Text>
        {isPickerOpen && (
          <JobPhotoPicker
            photos={photos}
            maxPhotoCount={Infinity}
            initialPhotoIds={[...photoIds]}
            onConfirm={(selectedIds) => {
              setPhotoIds(new Set(selectedIds));
              setIsPickerOpen(false);
            }}
            onClose={() => setIsPickerOpen(false)}
          />
        )}
      </Screen>
    </FullScreenModal>
  );
}
