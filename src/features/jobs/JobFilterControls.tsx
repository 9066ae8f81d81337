import { type ReactNode, useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { JOB_STATUS_LABELS } from '../../domain/job/job';
import {
  ATTENTION_LABELS,
  createJobPredicate,
  type JobCategory,
  type JobFilter,
} from '../../domain/job/jobSearch';
import type { JobSummary } from '../../domain/job/jobSummary';
import { defineMessage, type Message } from '../../domain/text/translation';
import { ChoiceGroup, listOptions } from '../../ui/ChoiceGroup';
import { useTranslator } from '../../ui/LocaleContext';
import { SearchField } from '../../ui/SearchField';
import { spacing } from '../../ui/theme';

const CATEGORY_LABELS: Record<JobCategory, Message> = {
  all: defineMessage('[jobs] All'),
  ...ATTENTION_LABELS,
  ...JOB_STATUS_LABELS,
  archived: defineMessage('Archived'),
};

interface JobFilterControlsProps {
  summaries: readonly JobSummary[];
  filter: JobFilter;
  onChange: (filter: JobFilter) => void;
}

/** The search field, the statuses, and each other category that has a job. */
export function JobFilterControls({
  summaries,
  filter,
  onChange,
}: JobFilterControlsProps): ReactNode {
  const t = useTranslator();
  const options = useMemo(
    () =>
      listOptions(CATEGORY_LABELS, t).filter(
        ({ value }) =>
          value === 'all' ||
          value in JOB_STATUS_LABELS ||
          value === filter.status ||
          summaries.some(createJobPredicate({ query: '', status: value })),
      ),
    [summaries, filter.status, t],
  );

  return (
    <>
      <SearchField
        label={t('Search jobs')}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.categories}
      >
        <ChoiceGroup
          accessibilityLabel={t('Filter')}
          options={options}
          value={filter.status}
          onChange={(status) => onChange({ ...filter, status })}
        />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  // The row runs to the screen's edges, where a cut-off option shows that it scrolls.
  scroller: { marginHorizontal: -spacing.lg },
  categories: { flexDirection: 'column', minWidth: '100%', paddingHorizontal: spacing.lg },
});
