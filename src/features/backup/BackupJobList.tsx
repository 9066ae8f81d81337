import { compact, deburr, sum, xor } from 'es-toolkit';
import { type ReactNode, useMemo, useState } from 'react';
import { formatReportedJobName } from '../../domain/backup/backupReport';
import { formatByteCount } from '../../domain/text/byteCountText';
import { Button } from '../../ui/Button';
import { List } from '../../ui/List';
import { useLocale, useTranslator } from '../../ui/LocaleContext';
import { SearchField } from '../../ui/SearchField';
import { SelectionRow } from '../../ui/SelectionRow';
import { Text } from '../../ui/Text';
import type { RestorableBackup } from './applyBackup';

const MIN_SEARCHABLE_JOB_COUNT = 8;

interface BackupJobListProps {
  backup: RestorableBackup;
  selectedIds: ReadonlySet<string>;
  onChange: (selectedIds: ReadonlySet<string>) => void;
}

function normalizeName(name: string): string {
  return deburr(name).toLowerCase().trim();
}

export function BackupJobList({ backup, selectedIds, onChange }: BackupJobListProps): ReactNode {
  const t = useTranslator();
  const locale = useLocale();
  const [query, setQuery] = useState('');
  const rows = useMemo(
    () =>
      backup.jobs.map((job) => {
        const name = formatReportedJobName(job, locale);
        return { ...job, name, searchText: normalizeName(`${name} ${job.title}`) };
      }),
    [backup, locale],
  );
  const normalizedQuery = normalizeName(query);
  const header = (
    <>
      <Text>{t('Choose the jobs to restore.')}</Text>
      {rows.length >= MIN_SEARCHABLE_JOB_COUNT && (
        <SearchField label={t('Search jobs')} value={query} onChangeText={setQuery} />
      )}
      {rows.length > 1 && (
        <Button
          label={selectedIds.size > 0 ? t('Select none') : t('Select all')}
          onPress={() => onChange(new Set(selectedIds.size > 0 ? [] : rows.map(({ id }) => id)))}
        />
      )}
    </>
  );
  return (
    <List
      header={header}
      items={rows.filter(({ searchText }) => searchText.includes(normalizedQuery))}
      getKey={({ id }) => id}
      emptyState={<Text color="textSecondary">{t('No jobs found.')}</Text>}
      renderItem={({ id, name, title, fileSizes }) => (
        <SelectionRow
          role="checkbox"
          label={name}
          detail={compact([
            backup.deletedJobIds.has(id) && t('You deleted this job'),
            title,
            fileSizes.size > 0 && formatByteCount(sum([...fileSizes.values()])),
          ]).join(' · ')}
          isSelected={selectedIds.has(id)}
          onPress={() => onChange(new Set(xor([...selectedIds], [id])))}
        />
      )}
    />
  );
}
