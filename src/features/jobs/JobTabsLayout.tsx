import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';

import { useJobRecord } from '../../common/job/JobRecordContext';
import { getJobUrl, navigateBack } from '../../common/navigation/routes';
import { LatestReadingBar } from '../../common/reading/LatestReadingBar';
import { formatJobSubtitle } from '../../domain/job/job';
import { useAppSelector } from '../../store/hooks';
import { selectLoadedJob } from '../../store/loadedJobsSlice';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { Column } from '../../ui/Stacks';
import { JobTabBar } from './JobTabBar';

export function JobTabsLayout(): ReactNode {
  const t = useTranslator();
  const { job } = useJobRecord();
  const isFallback = useAppSelector((state) => selectLoadedJob(state, job.id)?.isFallback);
  return (
    <Column isFlexible>
      <Header
        title={job.clientName}
        maxTitleLineCount={1}
        subtitle={formatJobSubtitle(job)}
        onBack={navigateBack}
        actions={
          <IconButton
            icon={Ellipsis}
            color="textOnDark"
            accessibilityLabel={t('Job details')}
            onPress={() => router.navigate(getJobUrl(job.id, 'details'))}
          />
        }
      />
      {isFallback && (
        <Notice
          tone="danger"
          message={t(
            'The last change to this job could not be read. This is the version before it.',
          )}
        />
      )}
      <LatestReadingBar />
      <Tabs
        backBehavior="none"
        tabBar={(props) => <JobTabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      >
        <Tabs.Screen name="index" options={{ title: t('Photos') }} />
        <Tabs.Screen name="unexpected" options={{ title: t('[tab] Unexpected') }} />
        <Tabs.Screen name="completion" options={{ title: t('Certificate') }} />
      </Tabs>
    </Column>
  );
}
