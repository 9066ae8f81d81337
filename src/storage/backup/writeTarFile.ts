import { sumBy } from 'es-toolkit';
import { createTarPacker, type TarPackController } from 'modern-tar';

import type { Bytes } from '../../domain/bytes';
import type { FileSystem } from '../../services/fileSystem';

export interface TarEntry {
  name: string;
  bytes: Bytes;
}

/** An entry whose bytes come in parts, so that a ciphertext is not copied to join its header. */
export interface SplitTarEntry {
  name: string;
  parts: readonly Bytes[];
}

/** Never rejects: a failure becomes the error of the packer's stream. */
async function packEntries(
  controller: TarPackController,
  entries: AsyncIterable<SplitTarEntry>,
): Promise<void> {
  try {
    for await (const { name, parts } of entries) {
      const body = controller.add({ name, size: sumBy(parts, ({ length }) => length) }).getWriter();
      // This waits while the packer holds 8 MiB that the file has not taken.
      for (const part of parts) await body.write(part);
      await body.close();
    }
    controller.finalize();
  } catch (error) {
    controller.error(error);
  }
}

/** Streams `entries` into a tar file. After a failure, the partial file is the caller's to delete. */
export async function writeTarFile(
  fileSystem: FileSystem,
  uri: string,
  entries: AsyncIterable<SplitTarEntry>,
): Promise<void> {
  const file = await fileSystem.openWriter(uri);
  const { readable, controller } = createTarPacker();
  const packing = packEntries(controller, entries);
  try {
    // `for await` would cancel without a reason, for which modern-tar calls AbortSignal.abort.
    // React Native lacks that method.
    await readable.pipeTo(new WritableStream({ write: (chunk) => file.writeChunk(chunk) }));
  } finally {
    await packing;
    await file.close();
  }
}
