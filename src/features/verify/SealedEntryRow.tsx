import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { CaptionedPhotoRow } from '../../common/certificate/CaptionedPhotoRow';
import type { Photo } from '../../domain/photo/photo';
import { listStampRows, type StampOptions } from '../../domain/photo/stampText';
import type { EnvReading } from '../../domain/reading/reading';
import { listReadingRows } from '../../domain/reading/readingText';
import { formatShortHash } from '../../domain/seal';
import { formatLocalTime } from '../../domain/time';
import { Card } from '../../ui/Card';
import { DetailList } from '../../ui/DetailList';
import { useTranslator } from '../../ui/LocaleContext';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SealedChangeOrderCard } from './SealedChangeOrderCard';
import type { SealedEntry } from './sealedEntries';

function PhotoCard({ photo, options }: { photo: Photo; options: StampOptions }): ReactNode {
  const t = useTranslator();
  const sealDetail = {
    label: t('Seal'),
    value: formatShortHash(photo.seal.sealHash),
    isCode: true,
  };

  return (
    <Card>
      <CaptionedPhotoRow photos={[photo]} />
      <DetailList details={[...listStampRows(photo.stamp, options), sealDetail]} />
    </Card>
  );
}

function ReadingCard({
  reading,
  options,
}: {
  reading: EnvReading;
  options: StampOptions;
}): ReactNode {
  const time = formatLocalTime(reading.takenAtUtc, reading.utcOffsetMinutes, options.locale);
  const isInvalid = options.invalidReadingIds.has(reading.id);

  return (
    <Card>
      <Text variant="bodyStrong">{compact([time, reading.label]).join(' · ')}</Text>
      <DetailList details={listReadingRows({ ...reading, isInvalid }, options)} />
    </Card>
  );
}

export function SealedEntryRow({
  entry,
  options,
}: {
  entry: SealedEntry;
  options: StampOptions;
}): ReactNode {
  const t = useTranslator();

  switch (entry.type) {
    case 'heading':
      return <Section title={t(entry.title)} />;
    case 'changeOrder':
      return <SealedChangeOrderCard {...entry.changeOrder} />;
    case 'photo':
      return <PhotoCard photo={entry.photo} options={options} />;
    case 'reading':
      return <ReadingCard reading={entry.reading} options={options} />;
  }
}
