import { useState } from 'react';
import type { UnsealedFile } from './attachmentSources';

interface AttachmentFiles {
  files: UnsealedFile[];
  onChange: (files: UnsealedFile[]) => void;
}

/**
 * Holds the files of an `AttachmentField`, and gives their form only the count: react-hook-form
 * copies and compares its values at each change, which is too slow for megabytes.
 */
export function useAttachmentFiles(onCountChange: (fileCount: number) => void): AttachmentFiles {
  const [files, setFiles] = useState<UnsealedFile[]>([]);

  function onChange(changedFiles: UnsealedFile[]): void {
    setFiles(changedFiles);
    onCountChange(changedFiles.length);
  }

  return { files, onChange };
}
