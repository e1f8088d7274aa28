import { samplePhoto } from '../../tests/support/mediaSamples';
import { button, expect } from './fixtures';

/** Presses a button that opens the file chooser, and gives it `file`. */
export async function feedChooser(page, name, file) {
  await expect(button(page, name)).not.toHaveAttribute('aria-busy', 'true');
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await chooser).setFiles(file);
}

export async function addPhoto(page) {
  await feedChooser(page, 'Add photo', {
    name: 'site.jpg',
    mimeType: 'image/jpeg',
    buffer: await samplePhoto(),
  });
  await expect(button(page, /^Photo/)).toBeVisible();
}
