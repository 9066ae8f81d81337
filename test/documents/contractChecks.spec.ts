import { expect, test } from '@playwright/test';
import { createNodeServices } from '../../dev/node/createNodeServices';
import { CHECK_NAMES, runContractCheck } from '../../src/common/diagnostics/contractChecks';

for (const checkName of CHECK_NAMES) {
  test(`the Node services pass the ${checkName} check`, async () => {
    const services = createNodeServices(test.info().outputPath());

    const result = await runContractCheck(services, checkName);

    expect(result.hasPassed, result.detail).toBe(true);
  });
}
