import type { Message } from '../../../domain/text/translation';
import type { Services } from '../../../services/Services';

/** Tests one promise of `Services`. It needs no input, and neither reads nor changes user data. */
export interface ContractCheck {
  label: Message;
  /** Throws when the contract is broken. It may return what it observed, as technical text. */
  runCheck: (services: Services) => Promise<string> | Promise<void> | string | undefined;
}

/** Compares two values as JSON. */
export function assertEqual(valueName: string, actual: unknown, expected: unknown): void {
  const [actualJson, expectedJson] = [JSON.stringify(actual), JSON.stringify(expected)];
  if (actualJson !== expectedJson) {
    throw new Error(`${valueName} is ${actualJson}, expected ${expectedJson}`);
  }
}

export async function assertRejection(callName: string, result: Promise<unknown>): Promise<void> {
  const [{ status }] = await Promise.allSettled([result]);
  assertEqual(callName, status, 'rejected');
}
