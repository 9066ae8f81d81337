import { type ReactNode, useState } from 'react';

import { PhotoViewer } from '../../../common/photo/PhotoViewer';
import type {
  ChangeOrderContent,
  ChangeOrderReview,
} from '../../../domain/changeOrder/changeOrderContent';
import type { Photo, PhotoSnapshot } from '../../../domain/photo/photo';
import { FullScreenModal } from '../../../ui/FullScreenModal';
import { List } from '../../../ui/List';
import { useTranslator } from '../../../ui/LocaleContext';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { ReviewParties } from './ReviewParties';
import { ReviewPhoto } from './ReviewPhoto';
import { ReviewSummary } from './ReviewSummary';
import { ReviewTerms } from './ReviewTerms';

type ReviewRow = { key: string } & (
  | { type: 'heading' | 'terms'; content: ChangeOrderContent }
  | { type: 'photo'; snapshot: PhotoSnapshot }
  | { type: 'summary' | 'footer' }
);

function listChangeOrderRows(content: ChangeOrderContent): ReviewRow[] {
  return [
    { type: 'heading', key: `${content.changeOrderId}/heading`, content },
    ...content.photos.map((snapshot, index): ReviewRow => ({
      type: 'photo',
      key: `${content.changeOrderId}/${index}`,
      snapshot,
    })),
    { type: 'terms', key: `${content.changeOrderId}/terms`, content },
  ];
}

interface ReviewListProps {
  review: ChangeOrderReview;
  /** Shown after the summary. */
  footer: ReactNode;
}

/** Shows a review in large type. Its photos open read-only, because the client holds the phone. */
export function ReviewList({
  review: { summary, changeOrderContents },
  footer,
}: ReviewListProps): ReactNode {
  const t = useTranslator();
  const [openPhoto, setOpenPhoto] = useState<Photo | null>(null);
  const rows: ReviewRow[] = [
    ...changeOrderContents.flatMap(listChangeOrderRows),
    { type: 'summary', key: 'summary' },
    { type: 'footer', key: 'footer' },
  ];

  function renderRow(row: ReviewRow): ReactNode {
    switch (row.type) {
      case 'heading':
        return (
          <Section title={t('Change order {number}', { number: row.content.number })} gap="md">
            <Text variant="heading">{row.content.terms.description}</Text>
          </Section>
        );
      case 'photo':
        return <ReviewPhoto snapshot={row.snapshot} onOpen={setOpenPhoto} />;
      case 'terms':
        return <ReviewTerms content={row.content} />;
      case 'summary':
        return <ReviewSummary summary={summary} />;
      case 'footer':
        return footer;
    }
  }

  return (
    <>
      <List
        items={rows}
        getKey={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        header={<ReviewParties summary={summary} />}
        gap="lg"
      />
      {openPhoto && (
        <FullScreenModal onClose={() => setOpenPhoto(null)}>
          <PhotoViewer photo={openPhoto} onBack={() => setOpenPhoto(null)} />
        </FullScreenModal>
      )}
    </>
  );
}
