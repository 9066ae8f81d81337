import { createTarPacker, type TarPackController } from 'modern-tar';

import type { Bytes } from '../../domain/bytes';
import type { FileSystem } from '../../services/fileSystem';

export interface TarEntry {
  name: string;
  bytes: Bytes;
}

/** Never rejects: a failure becomes the error of the packer's stream. */
async function packEntries(
  controller: TarPackController,
  entries: AsyncIterable<TarEntry>,
): Promise<void> {
  try {
    for await (const { name, bytes } of entries) {
      const body = controller.add({ name, size: bytes.length }).getWriter();
      // This waits while the packer holds 8 MiB that the file has not taken.
      await body.write(bytes);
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
  entries: AsyncIterable<TarEntry>,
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
