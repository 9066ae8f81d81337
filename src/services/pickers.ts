import type { ComponentType } from 'react';

import type { IsoDate } from '../domain/time';
import type { Attachment } from './sharing';

export interface FilePicker {
  /** Resolves the URI of a local copy that the caller must delete, or null on cancel. */
  pickFile: (mimeType: string) => Promise<string | null>;
  /**
   * Copies `file` into a directory that the user picks, without replacing anything there.
   * Resolves "copied" only after the copy's size has been confirmed.
   */
  copyToPickedDirectory: (file: Attachment) => Promise<'copied' | 'cancelled'>;
}

export interface DatePickerProps {
  value: IsoDate;
  maxDate: IsoDate;
  onSelect: (date: IsoDate) => void;
  /** Android's dialog has closed, with or without a selection. The inline iOS picker never closes itself. */
  onDismiss: () => void;
}

/** The platform's date picker, open while it is mounted: a dialog on Android, inline on iOS. */
export type DatePicker = ComponentType<DatePickerProps>;
