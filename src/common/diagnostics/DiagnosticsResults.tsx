import type { ReactNode } from 'react';

import { useTranslator } from '../../ui/LocaleContext';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { Column, Row } from '../../ui/Stacks';
import { StatusChip } from '../../ui/StatusChip';
import { Text } from '../../ui/Text';
import { type CheckResult, CONTRACT_CHECKS } from './contractChecks';
import { type DiagnosticsReport, formatLogEntry } from './diagnosticsReport';

function CheckResultRow({
  result: { checkName, hasPassed, detail },
}: {
  result: CheckResult;
}): ReactNode {
  const t = useTranslator();
  return (
    <Column accessible>
      <Row isJustified>
        <Text variant="bodyStrong">{t(CONTRACT_CHECKS[checkName].label)}</Text>
        <StatusChip
          tone={hasPassed ? 'success' : 'danger'}
          label={hasPassed ? t('[check] Passed') : t('[check] Failed')}
        />
      </Row>
      {detail !== '' && (
        <Text variant="code" color={hasPassed ? 'textSecondary' : 'danger'}>
          {detail}
        </Text>
      )}
    </Column>
  );
}

export function DiagnosticsResults({ report }: { report: DiagnosticsReport }): ReactNode {
  const t = useTranslator();
  const { versionText, results, logEntries } = report;
  const failureCount = results.filter(({ hasPassed }) => !hasPassed).length;
  return (
    <>
      {failureCount === 0 ? (
        <Notice
          tone="success"
          title={t('Every check passed')}
          message={t('The results hold nothing from your jobs.')}
        />
      ) : (
        <Notice
          tone="danger"
          title={t('{count, plural, one {# check failed} other {# checks failed}}', {
            count: failureCount,
          })}
          message={t(
            'Share the results with whoever supports this app. They hold nothing from your jobs.',
          )}
        />
      )}
      <Section title={t('Checks')} gap="md">
        {results.map((result) => (
          <CheckResultRow key={result.checkName} result={result} />
        ))}
      </Section>
      <Section title={t('Error log')} gap="md">
        {logEntries === null && <Text color="danger">{t('The error log could not be read.')}</Text>}
        {logEntries?.length === 0 && <Text color="textSecondary">{t('No errors so far.')}</Text>}
        {logEntries?.map(formatLogEntry).map((text) => (
          <Text key={text} selectable variant="code">
            {text}
          </Text>
        ))}
      </Section>
      <Section title={t('App version')} gap="md">
        <Text selectable>{versionText}</Text>
      </Section>
    </>
  );
}
