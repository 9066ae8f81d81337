import debounce from 'es-toolkit/compat/debounce';

const DEBOUNCE_MS = 500;
const MAX_WAIT_MS = 2000;

/** Decides when the changing values of one form are written. */
export class DraftWriter {
  private readonly debouncedWrite;
  private isStopped = false;

  constructor(writeValues: (values: unknown) => void) {
    this.debouncedWrite = debounce(writeValues, DEBOUNCE_MS, { maxWait: MAX_WAIT_MS });
  }

  /** Writes `values` after a pause in typing, and at least every `MAX_WAIT_MS` without one. */
  scheduleWrite(values: unknown): void {
    if (!this.isStopped) this.debouncedWrite(values);
  }

  /** Starts the scheduled write now, if there is one. */
  flushWrite(): void {
    this.debouncedWrite.flush();
  }

  /** Cancels the scheduled write and ignores all later ones. */
  stopWriting(): void {
    this.isStopped = true;
    this.debouncedWrite.cancel();
  }
}
