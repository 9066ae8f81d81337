import { cloneDeep, isEqual } from 'es-toolkit';
import debounce from 'es-toolkit/compat/debounce';

const DEBOUNCE_MS = 500;
const MAX_WAIT_MS = 2000;

/** "failed" lasts until a later write succeeds. */
export type DraftStatus = 'saved' | 'pending' | 'failed';

interface DraftWriterOptions {
  initialValues: unknown;
  writeValues: (values: unknown) => Promise<void>;
  onStatusChange: (status: DraftStatus) => void;
}

/** Decides when the changing values of one form are written. */
export class DraftWriter {
  private status: DraftStatus = 'saved';
  private isStopped = false;
  private latestValues: unknown;
  private latestWrite = Promise.resolve();
  private readonly debouncedWrite = debounce(
    () => {
      this.latestWrite = this.writeLatestValues();
    },
    DEBOUNCE_MS,
    { maxWait: MAX_WAIT_MS },
  );

  constructor(private readonly options: DraftWriterOptions) {
    this.latestValues = cloneDeep(options.initialValues);
  }

  /** Writes changed `values` after a pause in typing, and at least every `MAX_WAIT_MS`. */
  scheduleWrite(values: unknown): void {
    if (this.isStopped || isEqual(values, this.latestValues)) return;
    // react-hook-form mutates nested values in place.
    this.latestValues = cloneDeep(values);
    if (this.status === 'saved') this.setStatus('pending');
    this.debouncedWrite();
  }

  /** Starts the scheduled write, if any, and resolves with the status after it. Never rejects. */
  async flushWrite(): Promise<DraftStatus> {
    this.debouncedWrite.flush();
    await this.latestWrite;
    return this.status;
  }

  /** Cancels the scheduled write and ignores all later changes. */
  stopWriting(): void {
    this.debouncedWrite.cancel();
    this.setStatus('saved');
    this.isStopped = true;
  }

  private async writeLatestValues(): Promise<void> {
    const values = this.latestValues;
    try {
      await this.options.writeValues(values);
      this.setStatus(values === this.latestValues ? 'saved' : 'pending');
    } catch {
      this.setStatus('failed');
    }
  }

  private setStatus(status: DraftStatus): void {
    if (this.isStopped) return;
    this.status = status;
    this.options.onStatusChange(status);
  }
}
