/** Holds one file for each backed-up job, which lists what each part holds of it. */
export const LEDGER_DIRECTORY = 'ledger';

export function getLedgerPath(jobId: string): string {
  return `${LEDGER_DIRECTORY}/${jobId}`;
}
