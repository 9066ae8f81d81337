import type { Bytes } from '../../src/domain/bytes';
import type { FakeServices } from '../fakes/createFakeServices';
import { PASSPHRASE, writePickedFile } from '../scenarios/backups';
import { enterText, pressButton } from '../userActions';

export async function enterNewPassphrase(passphrase = PASSPHRASE) {
  await enterText('Passphrase', passphrase);
  await enterText('Passphrase again', passphrase);
}

/** Starts on the restore screen, and picks a file that holds `bytes`. */
export async function chooseBackupFile(services: FakeServices, bytes: Bytes) {
  services.filePicker.pickFiles.mockImplementationOnce(async () => [
    { uri: await writePickedFile(services, bytes), byteCount: bytes.length, isCopy: true },
  ]);
  await pressButton('Choose files');
}

/** The list of the backup's jobs is the next step. */
export async function submitBackupPassphrase(passphrase = PASSPHRASE) {
  await enterText('Passphrase', passphrase);
  await pressButton('Open backup');
}
