import { expect, type Locator, type Page } from '@playwright/test';

import type { SceneName } from '../../../dev/scenes/drawScene';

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

  /** Gives the scanner the QR code in `file`, now or when it next opens. Fails if there is none. */
  async scanImage(file: InputFile): Promise<void> {
    const input = this.panel.getByLabel('QR image');
    await input.setInputFiles(file);
    // The input empties itself once the file has been processed.
    await expect(input).toHaveValue('');
    expect(await this.panel.getByRole('alert').allTextContents()).toEqual([]);
  }
}
