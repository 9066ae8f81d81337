import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  createTransferParts,
  restoreBackupBytes,
  restorePickedDirectory,
} from '../../../test/scenarios/backups';
import { interruptRestore } from '../../../test/scenarios/interruptRestore';
import { saveFirstJob } from '../../../test/scenarios/JobScenario';
import { checkUnfinishedRestore, dismissUnfinishedRestore } from './backupStatusThunks';

describe('an interrupted restore', () => {
  it('is finished once it has been repeated', async () => {
    const phone = await interruptRestore();

    await restorePickedDirectory(phone);

    expect(await phone.store.dispatch(checkUnfinishedRestore())).toBe(false);
  });

  it('stays unfinished when another job is received', async () => {
    const phone = await interruptRestore();
    const otherJob = await saveFirstJob(createFakeServices());

    await restoreBackupBytes(phone, ...(await createTransferParts(otherJob)));

    expect(await phone.store.dispatch(checkUnfinishedRestore())).toBe(true);
  });

  it('is no longer reported once dismissed', async () => {
    const { store } = await interruptRestore();

    await store.dispatch(dismissUnfinishedRestore());

    expect(await store.dispatch(checkUnfinishedRestore())).toBe(false);
  });
});
