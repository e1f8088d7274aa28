import { UPRIGHT } from '../../tests/support/mediaSamples';

/** About a second of WebM as a browser records it, which states no length. It shows the sample photo's quarters. */
export async function recordVideo(page) {
  const bytes = await page.evaluate(async (colours) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 320, height: 240 });
    const pen = canvas.getContext('2d');
    const paint = () =>
      colours.forEach((colour, at) => {
        pen.fillStyle = colour;
        pen.fillRect(at === 1 || at === 2 ? 160 : 0, at > 1 ? 120 : 0, 160, 120);
      });
    paint();
    const painting = setInterval(paint, 40);
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm;codecs=vp8' });
    const chunks = [];
    await new Promise((resolve) => {
      recorder.ondataavailable = ({ data }) => {
        if (data.size > 0 && chunks.push(data) === 6) recorder.stop();
      };
      recorder.onstop = resolve;
      recorder.start(200);
    });
    clearInterval(painting);
    return [...new Uint8Array(await new Blob(chunks).arrayBuffer())];
  }, UPRIGHT);
  return Buffer.from(bytes);
}

/** The same frames `times` further apart, by a longer tick in the WebM's Info element. */
export function slowedDown(webm, times) {
  const tick = webm.indexOf(Buffer.from('2ad7b1830f4240', 'hex'));
  const longer = Buffer.from(`2ad7b184${(1e6 * times).toString(16).padStart(8, '0')}`, 'hex');
  const slowed = Buffer.concat([webm.subarray(0, tick), longer, webm.subarray(tick + 7)]);
  // The byte before the tick is Info's length, which has grown by one.
  slowed[tick - 1]++;
  return slowed;
}
