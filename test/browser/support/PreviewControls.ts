import { expect, type Locator, type Page } from '@playwright/test';

import type { Pose } from '../../../dev/preview/deviceRotation';
import type { DeviceState, LocationState } from '../../../dev/preview/deviceState';
import type { SceneName } from '../../../dev/scenes/drawScene';
import type { PermissionStatus } from '../../../src/services/permission';

/** A file's path, or its content. */
type InputFile = string | { name: string; mimeType: string; buffer: Buffer };

/** Operates the preview's control panel. Every method leaves the phone screen in view. */
export class PreviewControls {
  private readonly panel: Locator;

  constructor(page: Page) {
    this.panel = page.getByRole('complementary', { name: 'Preview controls' });
  }

  async selectScene(sceneName: SceneName): Promise<void> {
    await this.panel.getByLabel('Scene').selectOption(sceneName);
  }

  /** Points the camera at `file`. A landscape picture also turns the phone sideways. */
  async chooseJpeg(file: InputFile): Promise<void> {
    await this.chooseFile('Camera JPEG', file);
  }

  async setPose({ headingDeg, pitchDeg, rollDeg }: Pose): Promise<void> {
    await this.panel.getByLabel('Heading').fill(String(headingDeg));
    await this.panel.getByLabel('Pitch').fill(String(pitchDeg));
    await this.panel.getByLabel('Roll').fill(String(rollDeg));
    // `fill` focuses the slider, which scrolls a narrow window down to it.
    await this.panel.page().evaluate(() => window.scrollTo(0, 0));
  }

  async setLocationState(locationState: LocationState): Promise<void> {
    await this.panel.getByLabel('Location state').selectOption(locationState);
  }

  async setCameraPermission(status: PermissionStatus): Promise<void> {
    await this.panel.getByLabel('Camera permission').selectOption(status);
  }

  async setAppState(appState: DeviceState['appState']): Promise<void> {
    await this.panel.getByLabel('App state').selectOption(appState);
  }

  /** Gives the scanner the QR code in `file`, now or when it next opens. Fails if there is none. */
  async scanImage(file: InputFile): Promise<void> {
    await this.chooseFile('QR image', file);
  }

  private async chooseFile(label: string, file: InputFile): Promise<void> {
    const input = this.panel.getByLabel(label);
    await input.setInputFiles(file);
    // The input empties itself once the file has been processed.
    await expect(input).toHaveValue('');
    expect(await this.panel.getByRole('alert').allTextContents()).toEqual([]);
  }
}
