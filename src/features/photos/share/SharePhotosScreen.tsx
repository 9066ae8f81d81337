import { useLocalSearchParams } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useMemo, useState } from 'react';

import { TaskProgressBar } from '../../../common/async/TaskProgressBar';
import { useAsyncAction } from '../../../common/async/useAsyncAction';
import { useTaskMonitor } from '../../../common/async/useTaskMonitor';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useClientLocale } from '../../../common/locale/localeHooks';
import { navigateBack } from '../../../common/navigation/routes';
import { hasMarkup, type Photo } from '../../../domain/photo/photo';
import {
  DEFAULT_SHARE_CHOICES,
  type ShareChoices,
  type SharedPhotoOptions,
} from '../../../domain/photo/sharedPhoto';
import { collectInvalidReadingIds } from '../../../domain/reading/reading';
import { defineMessage, type Message } from '../../../domain/text/translation';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectProfile } from '../../../store/sessionSlice';
import { Button } from '../../../ui/Button';
import { Header } from '../../../ui/Header';
import { useTranslator } from '../../../ui/LocaleContext';
import { ErrorNotice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { SelectionRow } from '../../../ui/SelectionRow';
import { Column } from '../../../ui/Stacks';
import { sortForViewing } from '../list/photoRows';
import { PhotoNotFoundScreen } from '../PhotoNotFoundScreen';
import { SharedPhotoPreview } from './SharedPhotoPreview';
import { sharePhotos } from './shareThunks';

const CHOICE_ROWS: { name: keyof ShareChoices; label: Message; detail?: Message }[] = [
  {
    name: 'hasStamp',
    label: defineMessage('Show the stamp'),
    detail: defineMessage('Caption, time, readings and your business'),
  },
  {
    name: 'hasPosition',
    label: defineMessage('Include the GPS position'),
    detail: defineMessage('Anyone with the photo can find the site'),
  },
  { name: 'hasMarkup', label: defineMessage('Show markup') },
];

function ShareButton({
  photos,
  options,
}: {
  photos: Photo[];
  options: SharedPhotoOptions;
}): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { fraction, createMonitor } = useTaskMonitor();
  const { runAction, isPending, errorMessage } = useAsyncAction(
    () => dispatch(sharePhotos(photos, options, createMonitor())),
    t('Nothing was shared. Try again.'),
  );
  return (
    <>
      <ErrorNotice message={errorMessage} />
      {isPending && photos.length > 1 && (
        <TaskProgressBar label={t('Preparing the photos…')} fraction={fraction} />
      )}
      <Button
        variant="primary"
        icon={Share2}
        label={t('{count, plural, one {Share photo} other {Share # photos}}', {
          count: photos.length,
        })}
        isPending={isPending}
        onPress={runAction}
      />
    </>
  );
}

/** Shares the photos that the route's `ids` name. Their text is in the client's language. */
export function SharePhotosScreen(): ReactNode {
  const t = useTranslator();
  const { ids = '' } = useLocalSearchParams<{ ids?: string }>();
  const { job, readings, photos: jobPhotos } = useJobRecord();
  const { businessName, tempUnit } = useAppSelector(selectProfile);
  const locale = useClientLocale(job);
  const [choices, setChoices] = useState(DEFAULT_SHARE_CHOICES);
  const options = useMemo(
    () => ({
      ...choices,
      businessName,
      tempUnit,
      locale,
      invalidReadingIds: collectInvalidReadingIds(readings),
    }),
    [choices, businessName, tempUnit, locale, readings],
  );
  const photoIds = new Set(ids.split(','));
  const photos = sortForViewing(jobPhotos).filter(({ id }) => photoIds.has(id));
  const [firstPhoto] = photos;
  if (!firstPhoto) return <PhotoNotFoundScreen />;

  const isAnyMarkedUp = photos.some(hasMarkup);
  const choiceRows = CHOICE_ROWS.filter(({ name }) => name !== 'hasMarkup' || isAnyMarkedUp);
  return (
    <Screen
      header={<Header title={t('Share')} onBack={navigateBack} />}
      footer={<ShareButton photos={photos} options={options} />}
    >
      <SharedPhotoPreview photo={firstPhoto} options={options} />
      <Column gap="xs">
        {choiceRows.map(({ name, label, detail }) => (
          <SelectionRow
            key={name}
            role="checkbox"
            label={t(label)}
            detail={detail && t(detail)}
            isSelected={choices[name]}
            onPress={() => setChoices({ ...choices, [name]: !choices[name] })}
          />
        ))}
      </Column>
    </Screen>
  );
}
