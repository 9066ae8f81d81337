import { type ReactNode, useState } from 'react';

import { ContentsStep } from './ContentsStep';
import { ExportStep } from './ExportStep';

export function EvidenceScreen(): ReactNode {
  const [isStarted, setIsStarted] = useState(false);
  return isStarted ? (
    <ExportStep onClose={() => setIsStarted(false)} />
  ) : (
    <ContentsStep onCreate={() => setIsStarted(true)} />
  );
}
