import { type ComponentProps, type ReactNode, useEffect } from 'react';

import { useServices } from '../../services/ServicesContext';
import { ProgressBar } from '../../ui/ProgressBar';

/** Shows the progress of a long task, and keeps the screen awake so that the task is not suspended. */
export function TaskProgressBar(props: ComponentProps<typeof ProgressBar>): ReactNode {
  const { system } = useServices();
  useEffect(() => system.keepScreenAwake(), [system]);
  return <ProgressBar {...props} />;
}
