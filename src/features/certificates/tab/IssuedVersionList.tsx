import { router } from 'expo-router';
import FileBadge from 'lucide-react-native/icons/file-badge';
import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactNode } from 'react';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getCertificateUrl } from '../../../common/navigation/certificateUrls';
import { formatLocalTime } from '../../../domain/time';
import { useLocale } from '../../../ui/LocaleContext';
import { NavigationRow } from '../../../ui/NavigationRow';
import { Section } from '../../../ui/Section';

/** Newest first. */
export function IssuedVersionList(): ReactNode {
  const { job, certificates } = useJobRecord();
  const locale = useLocale();
  return (
    <Section title="Issued versions">
      {[...certificates].reverse().map(({ id, payload }, index) => (
        <NavigationRow
          key={id}
          icon={index === 0 ? FileBadge : FileClock}
          label={`Version ${payload.content.version}${index === 0 ? '' : ' (replaced)'}`}
          detail={formatLocalTime(payload.issuedAtUtc, payload.utcOffsetMinutes, locale)}
          onPress={() => router.navigate(getCertificateUrl(job.id, id))}
        />
      ))}
    </Section>
  );
}
