import { expect, type Locator, type Page } from '@playwright/test';

import { drawSignature } from './drawSignature';
import type { PreviewControls } from './PreviewControls';

const HOLD_DURATION_MS = 900;

/** The steps of one bathroom job, in order. Each starts on the screen where the previous one ends. */
export class JobSteps {
  /** Counts each press or hold of a control, and each tap that focuses a field. */
  tapCount = 0;

  constructor(
    private readonly page: Page,
    private readonly phone: Locator,
    private readonly controls: PreviewControls,
  ) {}

  private async tapControl(control: Locator, delay = 0) {
    this.tapCount += 1;
    await control.click({ delay });
  }

  async pressButton(name: string) {
    await this.tapControl(this.phone.getByRole('button', { name, exact: true }));
  }

  async holdButton(name: string) {
    await this.tapControl(this.phone.getByRole('button', { name, exact: true }), HOLD_DURATION_MS);
  }

  async openTab(name: string) {
    await this.tapControl(this.phone.getByRole('tab', { name }));
  }

  async fillFields(textByLabel: Record<string, string>) {
    for (const [name, text] of Object.entries(textByLabel)) {
      const field = this.phone.getByRole('textbox', { name, exact: true });
      const isFocused = await field.evaluate((element) => element === document.activeElement);
      if (!isFocused) await this.tapControl(field);
      await field.fill(text);
    }
  }

  async completeSetup() {
    await this.page.goto('/');
    await this.fillFields({ 'Business name': 'Ridgeline Remodeling' });
    await this.pressButton('Continue');
    await expect(this.phone.getByText('Two permissions')).toBeVisible();
    await this.pressButton('Continue');
  }

  async createJob() {
    await this.pressButton('New Job');
    await this.fillFields({
      'Client name': 'Dana Whitfield',
      'Job title': 'Bathroom remodel',
      'Site address': '418 Alder Street',
      'Client phone': '(303) 555-0142',
      'Client e-mail': 'dana@example.com',
      'Original price (USD)': '8,400',
    });
    await this.pressButton('Save');
  }

  async logReading() {
    await this.pressButton('Update reading');
    await this.fillFields({
      'Air temperature (°F)': '68',
      'Relative humidity (%)': '45',
      'Surface temperature (°F)': '66',
    });
    await this.pressButton('Save reading');
  }

  async keepPhoto() {
    await this.pressButton('Take photo');
    await this.pressButton('Keep');
  }

  async takeBeforePhoto() {
    await this.controls.selectScene('before');
    await this.pressButton('Add Before');
    await this.keepPhoto();
  }

  async enterChangeOrder() {
    await this.openTab('Unexpected');
    await this.pressButton('+ UNEXPECTED');
    await this.controls.selectScene('damaged');
    await this.pressButton('Add photo');
    await this.keepPhoto();
    await this.fillFields({
      Description: 'Replace rotten studs behind the tub',
      'Labor hours': '2',
      'Hourly rate (USD)': '85',
      'Material 1': '2×4 stud',
      Quantity: '3',
      'Unit cost (USD)': '12.50',
    });
    await this.pressButton('Get signature');
  }

  async signChangeOrder() {
    await this.pressButton('Sign');
    await drawSignature(this.page);
    await this.pressButton('Accept');
    await this.holdButton('Done');
  }

  async openAfterCamera() {
    await this.openTab('Photos');
    await this.controls.selectScene('finished');
    await this.pressButton('Shoot After');
  }

  async issueCertificate() {
    await this.openTab('Certificate');
    await this.pressButton('Generate certificate');
    await this.fillFields({ Warranty: 'Two years on workmanship.' });
    await this.pressButton('Sign as contractor');
    await this.fillFields({ "Signer's name": 'Sam Ortega' });
    await this.pressButton('Continue');
    await drawSignature(this.page, 'contractor');
    await this.pressButton('Accept');
    await this.pressButton('Hand to client');
    await this.pressButton('Sign');
    await drawSignature(this.page);
    await this.pressButton('Accept');
    await this.holdButton('Contractor: generate');
  }
}
