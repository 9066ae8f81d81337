import { test as baseTest, type Locator } from '@playwright/test';

import { JobSteps } from './JobSteps';
import { PreviewControls } from './PreviewControls';

interface PreviewFixtures {
  /** The app without the control panel. Query within it, so that no control's label matches. */
  phone: Locator;
  controls: PreviewControls;
  job: JobSteps;
}

export const test = baseTest.extend<PreviewFixtures>({
  phone: ({ page }, provideFixture) =>
    provideFixture(page.getByRole('region', { name: 'Phone screen' }).or(page.getByRole('dialog'))),
  controls: ({ page }, provideFixture) => provideFixture(new PreviewControls(page)),
  job: ({ page, phone, controls }, provideFixture) =>
    provideFixture(new JobSteps(page, phone, controls)),
});
