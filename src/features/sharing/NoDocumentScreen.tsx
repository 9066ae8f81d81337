import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';

import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { useJobRecord } from '../jobs/JobRecordContext';
import { navigateBack } from '../navigation/routes';

interface NoDocumentScreenProps {
  title: string;
  /** Says what to do next. */
  message: string;
}

/** For a link to a document that the job does not have, or cannot have yet. */
export function NoDocumentScreen(props: NoDocumentScreenProps): ReactNode {
  const { job } = useJobRecord();
  return (
    <Screen header={<Header title={job.clientName} onBack={navigateBack} />}>
      <EmptyState icon={FileX} {...props} />
    </Screen>
  );
}
