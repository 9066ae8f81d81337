import type { ReactNode } from 'react';
import { PHOTO_KIND_LABELS } from '../../domain/photo/photo';
import { AspectFitFrame } from '../../ui/AspectFitFrame';
import { useTranslator } from '../../ui/LocaleContext';
import { PhotoTag } from './PhotoTag';
import { SplitSlider } from './SplitSlider';

interface PairSliderProps {
  aspectRatio: number;
  /** Each image must fill its parent. */
  beforeImage: ReactNode;
  afterImage: ReactNode;
}

/** Fits two labeled images, one on each side of a divider, into its parent. */
export function PairSlider({ aspectRatio, beforeImage, afterImage }: PairSliderProps): ReactNode {
  const t = useTranslator();
  return (
    <AspectFitFrame aspectRatio={aspectRatio}>
      {(size) => (
        <SplitSlider
          size={size}
          before={
            <>
              {beforeImage}
              <PhotoTag label={t(PHOTO_KIND_LABELS.before)} />
            </>
          }
          after={
            <>
              {afterImage}
              <PhotoTag label={t(PHOTO_KIND_LABELS.after)} side="right" />
            </>
          }
        />
      )}
    </AspectFitFrame>
  );
}
