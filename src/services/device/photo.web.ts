// The manipulator's web build resizes in JavaScript on a full-size canvas, and turns transparency black.

const QUALITY = 0.8;

/** Draws a picture at most `edge` long, and resolves with the address of its JPEG. */
export async function drawJpeg(picture: CanvasImageSource, width: number, height: number, edge: number) {
  const scale = Math.min(1, edge / Math.max(width, height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(width * scale));
  canvas.height = Math.max(1, Math.round(height * scale));
  const pen = canvas.getContext('2d')!;
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(picture, 0, 0, canvas.width, canvas.height);
  const jpeg = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', QUALITY));
  if (!jpeg) throw new Error('This browser ran out of memory. Close other tabs and try again.');
  return URL.createObjectURL(jpeg);
}

/** A browser applies the EXIF rotation as it loads an image. */
export async function toJpeg(uri: string, edge: number): Promise<string> {
  const image = new Image();
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = () => reject(new Error('This browser cannot read that picture. Use a JPEG or PNG file.'));
    image.src = uri;
  });
  return drawJpeg(image, image.naturalWidth, image.naturalHeight, edge);
}
