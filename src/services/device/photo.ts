import type { SharedRefType } from 'expo';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const QUALITY = 0.8;

/** Writes an upright JPEG to the cache, with its long edge at most `edge`. It is never enlarged. */
export async function toJpeg(source: string | SharedRefType<'image'>, edge: number): Promise<string> {
  const context = ImageManipulator.manipulate(source);
  // A full-size bitmap takes tens of megabytes, which cannot wait for the garbage collector.
  const held: { release(): void }[] = [context];
  try {
    // Measured once rendered: the picker's own sizes may ignore the rotation.
    let image = await context.renderAsync();
    held.push(image);
    if (Math.max(image.width, image.height) > edge) {
      image = await context
        .resize(image.width >= image.height ? { width: edge } : { height: edge })
        .renderAsync();
      held.push(image);
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY })).uri;
  } finally {
    for (const each of held) each.release();
  }
}
