import { expect, test } from '@playwright/test';
import { createNodeServices } from '../../dev/node/createNodeServices';
import { loadSkia } from '../../dev/node/loadSkia';
import { printPdf } from '../../dev/node/printPdf';
import { CHECK_NAMES, runContractCheck } from '../../src/common/diagnostics/contractChecks';

/** The Node services load these two with `import()`, which Playwright does not compile. */
function createServices(rootDirectory: string) {
  const services = createNodeServices(rootDirectory);
  services.images.loadSkia = loadSkia;
  services.printer.printPdf = printPdf;
  return services;
}

for (const checkName of CHECK_NAMES) {
  test(`the Node services pass the ${checkName} check`, async () => {
    const services = createServices(test.info().outputPath());

    const result = await runContractCheck(services, checkName);

    expect(result.hasPassed, result.detail).toBe(true);
  });
}
