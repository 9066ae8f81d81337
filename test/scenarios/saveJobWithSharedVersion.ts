import { mergeJobRecords } from '../../src/domain/job/mergeJobRecords';
import { createFakeServices } from '../fakes/createFakeServices';
import { saveFirstJob } from './JobScenario';
import { replaceRecord } from './replaceRecord';

/** The merge of two copies of one job, each of which issued its own version 1. */
export async function saveJobWithSharedVersion() {
  const firstCopy = await saveFirstJob(createFakeServices());
  await firstCopy.addPhotoPair();
  const commonRecord = await firstCopy.loadRecord();
  const firstCertificate = await firstCopy.issueCertificate({ warranty: 'One year' });
  const firstRecord = await firstCopy.loadRecord();

  const secondCopy = await replaceRecord(firstCopy, commonRecord);
  const secondCertificate = await secondCopy.issueCertificate({ warranty: 'Two years' });

  const mergedRecord = mergeJobRecords(firstRecord, await secondCopy.loadRecord());
  return {
    job: await replaceRecord(secondCopy, mergedRecord),
    certificates: [firstCertificate, secondCertificate] as const,
  };
}
