import { expect, test as baseTest, type Locator } from '@playwright/test';

import { JobSteps } from './JobSteps';
import { PreviewControls } from './PreviewControls';

interface PreviewFixtures {
  /** The app without the control panel. Query within it, so that no control's label matches. */
  phone: Locator;
  controls: PreviewControls;
  job: JobSteps;
}

/**
 * Runs in the page. Playwright's consecutive clicks are quick enough to count as a double tap, so
 * each is dated one second later than it occurred. The two clicks of `dblclick` stay together.
 */
function separateClickTimestamps() {
  let offsetMs = 0;
  window.addEventListener(
    'click',
    (event) => {
      if (event.detail < 2) offsetMs += 1000;
      Object.defineProperty(event, 'timeStamp', { value: event.timeStamp + offsetMs });
    },
    { capture: true },
  );
}

export const test = baseTest.extend<PreviewFixtures>({
  context: async ({ context }, provideFixture) => {
    await context.addInitScript(separateClickTimestamps);
    // A browser survives these, and a phone shows an error screen or ends the app.
    const errorMessages: string[] = [];
    context.on('weberror', (webError) => errorMessages.push(webError.error().message));
    context.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });
    await provideFixture(context);
    expect(errorMessages).toEqual([]);
  },
  phone: ({ page }, provideFixture) =>
    provideFixture(page.getByRole('region', { name: 'Phone screen' }).or(page.getByRole('dialog'))),
  controls: ({ page }, provideFixture) => provideFixture(new PreviewControls(page)),
  job: ({ page, phone, controls }, provideFixture) =>
    provideFixture(new JobSteps(page, phone, controls)),
});
