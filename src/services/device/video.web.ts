import type { ImagePickerAsset } from 'expo-image-picker';
import { drawJpeg } from './photo.web';

const PATIENCE_MS = 15_000;
const unreadable = () => new Error('This browser cannot read that video. Use an MP4 (H.264) or WebM file.');

/** Loads a video out of sight and seeks to `seconds`, or to its end if that is sooner. */
async function atMoment<Result>(
  uri: string,
  seconds: number,
  read: (video: HTMLVideoElement) => Result | Promise<Result>,
): Promise<Result> {
  const video = Object.assign(document.createElement('video'), {
    muted: true,
    playsInline: true,
    preload: 'auto',
  });
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    await new Promise((resolve, reject) => {
      const giveUp = () => reject(unreadable());
      timer = setTimeout(giveUp, PATIENCE_MS);
      video.onerror = giveUp;
      video.onloadedmetadata = () => (video.currentTime = seconds);
      video.onseeked = resolve;
      video.src = uri;
    });
    return await read(video);
  } finally {
    clearTimeout(timer);
    video.removeAttribute('src');
    video.load();
  }
}

/** Browsers report seconds. A browser's own recording states no length until it is read to its end. */
export async function videoSeconds({ uri, duration }: ImagePickerAsset): Promise<number> {
  if (duration && Number.isFinite(duration)) return duration;
  return atMoment(uri, Number.MAX_SAFE_INTEGER, (video) => Math.min(video.duration, video.currentTime));
}

export const firstFrame = (uri: string, edge: number): Promise<string | undefined> =>
  atMoment(uri, 0.1, (video) => drawJpeg(video, video.videoWidth, video.videoHeight, edge));
