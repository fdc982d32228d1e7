import type { Page } from '@playwright/test';
import { createPngBytes } from '../../../dev/fakes/createPngBytes';
import { pressButtons } from './projects';

/** Presses the button that opens the file chooser, and chooses a generated PNG. */
export async function attachPicture(page: Page, buttonName: string) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButtons(page, buttonName),
  ]);
  await fileChooser.setFiles({
    name: 'picture.png',
    mimeType: 'image/png',
    buffer: Buffer.from(createPngBytes(0x8fa3ad)),
  });
}
