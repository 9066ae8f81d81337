import type { Bytes } from '../../src/domain/bytes';
import type { FakeServices } from '../fakes/createFakeServices';
import { PASSPHRASE, writePickedFile } from '../scenarios/backups';
import { enterText, pressButton } from '../userActions';

/** Starts on the backup form. "Save to a folder" is the next step. */
export async function submitBackupForm(passphrase = PASSPHRASE) {
  await enterText('Passphrase', passphrase);
  await enterText('Passphrase again', passphrase);
  await pressButton('Make backup');
}

/** Starts on the restore screen, and picks a file that holds `bytes`. */
export async function chooseBackupFile(services: FakeServices, bytes: Bytes) {
  services.filePicker.pickFile.mockImplementationOnce(() => writePickedFile(services, bytes));
  await pressButton('Choose backup file');
}

export async function submitRestoreForm(passphrase = PASSPHRASE) {
  await enterText('Passphrase', passphrase);
  await pressButton('Restore');
}
