import type { ReactNode } from 'react';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useStampOptions } from '../../../common/photo/useStampOptions';
import { findClockWarning } from '../../../domain/photo/clockWarning';
import type { Photo } from '../../../domain/photo/photo';
import { listStampRows } from '../../../domain/photo/stampText';
import { formatShortHash } from '../../../domain/seal';
import { DetailList } from '../../../ui/DetailList';
import { useTranslator } from '../../../ui/LocaleContext';
import { Notice } from '../../../ui/Notice';

interface ReviewDetailsProps {
  photo: Photo;
  /** Shown between the clock warning and the stamp. */
  children: ReactNode;
}

export function ReviewDetails({ photo: { stamp, seal }, children }: ReviewDetailsProps): ReactNode {
  const t = useTranslator();
  const stampOptions = useStampOptions();
  const clockWarning = findClockWarning(
    useJobRecord(),
    {
      timeMs: Date.parse(stamp.capturedAtUtc),
      fixedAtMs: stamp.locationFixedAtUtc === null ? null : Date.parse(stamp.locationFixedAtUtc),
    },
    stampOptions.locale,
  );
  return (
    <>
      {clockWarning !== null && (
        <Notice
          tone="warning"
          title={t("Check the phone's clock")}
          message={`${clockWarning} ${t("A kept photo's time cannot be changed.")}`}
        />
      )}
      {children}
      <DetailList
        details={[
          ...listStampRows(stamp, stampOptions),
          { label: t('Seal'), value: formatShortHash(seal.sealHash), isCode: true },
        ]}
      />
    </>
  );
}
