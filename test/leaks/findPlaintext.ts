import type { FakeServices } from '../fakes/createFakeServices';

/** Text that tests put into user input, and that occurs nowhere else. */
export const MARKER = 'Zqxmarker';
export const PDF_HEADER = '%PDF-1.';

/** Decodes `bytes` as base64 at each of the four alignments that an embedded value could have. */
function listBase64Decodings(bytes: Buffer): Buffer[] {
  const runs = bytes.toString('latin1').match(/[A-Za-z0-9+/]{8,}/g) ?? [];
  return runs.flatMap((run) =>
    [0, 1, 2, 3].map((offset) => Buffer.from(run.slice(offset), 'base64')),
  );
}

/** Lists the files and values whose name or content contains `plaintext`, as is or in base64. */
export function findPlaintext(
  { fileSystem, keyValueStore, secureStore }: FakeServices,
  plaintext: Uint8Array | string,
): string[] {
  const entries = [...fileSystem.files, ...keyValueStore.values, ...secureStore.values];
  return entries
    .filter(([name, content]) => {
      const bytes = Buffer.concat([Buffer.from(`${name} `), Buffer.from(content)]);
      return [bytes, ...listBase64Decodings(bytes)].some((candidate) =>
        candidate.includes(Buffer.from(plaintext)),
      );
    })
    .map(([name]) => name);
}
