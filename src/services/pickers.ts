import type { ComponentType } from 'react';

import type { IsoDate } from '../domain/time';
import type { FileReader } from './fileSystem';
import type { Attachment } from './sharing';

export interface PickedDirectory {
  uri: string;
  /** Empty when the storage provider does not reveal it. */
  name: string;
}

/** A file outside the app. `uri` need not contain its name, and only `FilePicker` can open it. */
export interface PickedFile {
  uri: string;
  /** Null for a cloud file that is not downloaded. */
  byteCount: number | null;
  /** True when the picker made a local copy, which the caller must delete. */
  isCopy: boolean;
}

/** Files and directories outside the app, to which the user gives access. */
export interface FilePicker {
  /** Resolves the URI of a local copy that the caller must delete, or null on cancel. */
  pickFile: (mimeType: string) => Promise<string | null>;
  /** Picks files of any type. Resolves an empty array on cancel. */
  pickFiles: () => Promise<PickedFile[]>;
  /** Resolves null on cancel. */
  pickDirectory: (initialUri?: string) => Promise<PickedDirectory | null>;
  /** False once a drive is unplugged, and on iOS after a restart. Picking it again restores access. */
  isDirectoryAccessible: (directoryUri: string) => Promise<boolean>;
  /** Lists the direct children that are files. A failed Android provider query lists too few. */
  listFiles: (directoryUri: string) => Promise<PickedFile[]>;
  openReader: (fileUri: string) => Promise<FileReader>;
  /**
   * Copies `file` without replacing anything, and resolves once the copy's size is confirmed.
   * A failed copy is deleted.
   */
  copyToDirectory: (file: Attachment, directoryUri: string) => Promise<PickedFile>;
  /** `pickDirectory`, then `copyToDirectory`. */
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
