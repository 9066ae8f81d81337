import { type ReactNode, useMemo } from 'react';
import { ScrollView } from 'react-native';
import { JOB_STATUS_LABELS } from '../../domain/job/job';
import {
  ATTENTION_LABELS,
  createJobPredicate,
  type JobCategory,
  type JobFilter,
} from '../../domain/job/jobSearch';
import type { JobSummary } from '../../domain/job/jobSummary';
import { defineMessage } from '../../domain/text/translation';
import { ChoiceGroup, listOptions } from '../../ui/ChoiceGroup';
import { useTranslator } from '../../ui/LocaleContext';
import { SearchField } from '../../ui/SearchField';
import { Column } from '../../ui/Stacks';

const STATUS_LABELS = { all: defineMessage('[jobs] All'), ...JOB_STATUS_LABELS };
const OTHER_CATEGORY_LABELS = { ...ATTENTION_LABELS, archived: defineMessage('Archived') };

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
  const otherOptions = useMemo(
    () =>
      listOptions(OTHER_CATEGORY_LABELS, t).filter(
        ({ value }) =>
          value === filter.status ||
          summaries.some(createJobPredicate({ query: '', status: value })),
      ),
    [summaries, filter.status, t],
  );
  const selectCategory = (status: JobCategory): void => onChange({ ...filter, status });

  return (
    <>
      <SearchField
        label={t('Search jobs')}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <Column gap="xs">
        <ChoiceGroup
          accessibilityLabel={t('Status')}
          options={listOptions(STATUS_LABELS, t)}
          value={filter.status}
          onChange={selectCategory}
        />
        {otherOptions.length > 0 && (
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
          >
            <ChoiceGroup
              accessibilityLabel={t('More filters')}
              options={otherOptions}
              value={filter.status}
              onChange={selectCategory}
            />
          </ScrollView>
        )}
      </Column>
    </>
  );
}
