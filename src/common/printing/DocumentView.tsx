import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { getUserMessage } from '../../domain/errors';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useTranslator } from '../../ui/LocaleContext';
import { spacing } from '../../ui/theme';
import { TaskProgressBar } from '../async/TaskProgressBar';
import type { DocumentTask } from './useDocumentTask';

interface DocumentViewProps {
  task: DocumentTask<{ html: string }>;
  accessibilityLabel: string;
}

/** Fills its parent with a document's pages, or with the progress or failure of `task`. */
export function DocumentView({ task, accessibilityLabel }: DocumentViewProps): ReactNode {
  const t = useTranslator();
  const { HtmlPreview } = useServices().printer;
  if (task.status === 'loaded') {
    return <HtmlPreview html={task.value.html} accessibilityLabel={accessibilityLabel} />;
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {task.status === 'loading' ? (
        <TaskProgressBar label={t('Preparing the pages…')} fraction={task.fraction} />
      ) : (
        <>
          <EmptyState
            icon={FileX}
            title={t('The pages could not be prepared')}
            message={getUserMessage(task.error, t('Close other apps, then try again.'))}
          />
          <Button label={t('Try again')} onPress={task.retryLoad} />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
